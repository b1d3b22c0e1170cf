import { readFile } from "node:fs/promises";
import { addMembership } from "../../server/dev/apiClient.js";
import { drawSitePhoto } from "../../server/dev/sitePhotos.js";
import {
  createDefect,
  createMember,
  createOwner,
  createSite,
} from "../../server/test/support/factories.js";
import { expect, test } from "../support/fixtures.js";
import { APP_ORIGIN } from "../support/Phone.js";

const TITLE = "Tie-down straps missing";

async function createTeam(server) {
  const owner = await createOwner(server);
  const contractor = await createMember(owner, "contractor", {
    name: "Dan Ruiz",
    company: "Apex Carpentry",
  });
  return { owner, contractor, ...(await createSite(owner)) };
}

async function providePhoto(phone, openPicker) {
  await phone.provideFiles(openPicker, [
    {
      name: "site.jpg",
      mimeType: "image/jpeg",
      buffer: await drawSitePhoto("frame", { width: 800, height: 600 }),
    },
  ]);
}

function countPushTokens(server, { user }) {
  return server.dependencies.dataSource
    .query("SELECT count(push_token)::int FROM sessions WHERE user_id = $1", [user.id])
    .then(([{ count }]) => count);
}

test("acceptance 7: review is refused without a photo, then succeeds and pushes to the assigner", async ({
  openPhone,
  server,
}) => {
  const { owner, contractor, siteId } = await createTeam(server);
  const defectId = await createDefect(owner, {
    siteId,
    contractorMembershipId: contractor.membership.id,
  });
  const ownerPhone = await openPhone(owner);
  const phone = await openPhone(contractor);

  await phone.tapText(TITLE);
  await phone.tap("Start work");
  await phone.expectText("Add a photo of the finished work first.");
  await expect(phone.getControl("Send for review")).toBeDisabled();
  await expect
    .poll(async () => (await owner.read(`/defects/${defectId}`)).status)
    .toBe("in_progress");
  const { error } = await contractor.sendOp("defectTransition", defectId, {
    from: "in_progress",
    to: "pending_review",
  });
  expect(error.code).toBe("evidence_required");
  await phone.tap("Add photo");
  await providePhoto(phone, () => phone.tapOption("Take a photo"));
  await phone.tap("Send for review");
  await phone.tap("Send");
  await phone.expectText("Pending review");

  await ownerPhone.expectText("D-0001 is ready for review");
  await ownerPhone.tap("Open");
  await ownerPhone.tap("Send back");
  await ownerPhone.fill("What still needs to be done", "One strap short");
  await ownerPhone.tap("Send back");
  await phone.expectText("One strap short");
});

test("acceptance 8: a defect raised offline and assigned emails the contractor with its photo", async ({
  openPhone,
  server,
}) => {
  const { owner, contractor } = await createTeam(server);
  const phone = await openPhone(owner);
  await phone.openTab("Defects");
  await phone.expectText("No open defects");
  await phone.setOffline(true);

  await phone.tap("Raise a defect");
  await providePhoto(phone, () => phone.tap("Take a photo"));
  await phone.fill("Title", TITLE);
  await phone.choose("Contractor", "Apex Carpentry");
  await expect(phone.getControl("Photo 1")).toBeVisible();
  await phone.tap("Save defect");
  await phone.expectText("New · Lot 14 · Apex Carpentry");
  await phone.setOffline(false);

  await phone.expectText("D-0001 · Lot 14");
  await expect
    .poll(
      () =>
        server.inbox
          .listMessagesTo(contractor.user.email)
          .map(({ subject, attachments }) => [subject, attachments.length]),
      { timeout: 30_000 },
    )
    .toEqual([[`Defect assigned: D-0001 ${TITLE}`, 1]]);
});

test("assigns and reschedules a selection, then exports the filtered register", async ({
  openPhone,
  server,
}) => {
  const { owner, siteId } = await createTeam(server);
  for (const severity of ["high", "high", "low"]) await createDefect(owner, { siteId, severity });
  const phone = await openPhone(owner);
  await phone.openTab("Defects");

  await phone.choose("Severity", "High");
  await phone.tap("Select");
  await phone.tap("Select all");
  await phone.tap("Assign");
  await phone.tapOption("Apex Carpentry");
  await phone.expectText("2 defects assigned to Apex Carpentry");
  await phone.tap("Select");
  await phone.tap("Select all");
  await phone.tap("Due date");
  await phone.page.getByLabel("Pick a date").fill("2099-03-15");
  await phone.tap("Done");
  await phone.expectText("Due 15 Mar");
  await phone.tap("Export");
  const { path } = await phone.receiveFile(() => phone.tapOption("CSV file"));

  const rows = (await readFile(path, "utf8")).trim().split("\r\n").slice(1);
  expect(rows.map((row) => /Apex Carpentry.*2099-03-15/.test(row))).toEqual([true, true]);
});

test("failure case 10: a due date reads the same in Perth and Los Angeles", async ({
  openPhone,
  server,
}) => {
  const { owner, siteId } = await createTeam(server);
  await createDefect(owner, { siteId, dueDate: "2099-03-15" });

  for (const timezoneId of ["Australia/Perth", "America/Los_Angeles"]) {
    const phone = await openPhone(owner, { timezoneId });
    await phone.openTab("Defects");
    await phone.tapText("Due 15 Mar");
    await phone.expectText("Sun 15 Mar");
  }
});

test("a link and a tapped push open a defect in the user's other organisation", async ({
  openPhone,
  server,
}) => {
  const { owner, siteId } = await createTeam(server);
  const plumber = await createOwner(server, { organisationName: "Flowrite Plumbing" });
  const ownDefectId = await createDefect(plumber, { title: "Own leaking trap" });
  const phone = await openPhone(plumber);
  const { membership } = await addMembership(server, owner.orgId, plumber, { role: "contractor" });
  const defectId = await createDefect(owner, { siteId, contractorMembershipId: membership.id });

  await phone.page.goto(`${APP_ORIGIN}/open/${owner.orgId}/defect/${defectId}`);
  await phone.expectText(TITLE);
  await phone.tap("Back");
  await phone.tap("Notifications, 1 unread");
  await phone.tap("Mark all as read");
  await phone.expectText("All read");

  const message = {
    wasOpened: true,
    orgId: plumber.orgId,
    target: { entity: "defect", id: ownDefectId },
  };
  await phone.page.evaluate((value) => globalThis.stringlinePush.fireMessage(value), message);
  await phone.expectText("Own leaking trap");
});

test("a failed push registration is retried at the next launch", async ({ openPhone, server }) => {
  const owner = await createOwner(server);
  const phone = await openPhone();
  await phone.page.evaluate(() => (globalThis.stringlinePush.failsRegistration = true));
  await phone.signIn(owner);
  await phone.tap("Notifications");
  await phone.expectText("Push notifications aren't available");
  expect(await countPushTokens(server, owner)).toBe(0);

  await phone.restart();

  await expect.poll(() => countPushTokens(server, owner)).toBe(1);
});

test("a first defect adds its project, site and contractor from the form", async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone(await createOwner(server));
  await phone.openTab("Defects");
  await phone.tap("Raise a defect");
  await phone.fill("Title", TITLE);

  await phone.choose("Site", "Add a site");
  await phone.fill("Project name", "Wattle Rise");
  await phone.tap("Save project");
  await phone.fill("Site name", "Lot 14");
  await phone.fill("Address", "8 Wattle St");
  await phone.tap("Save site");
  await phone.tap(/^Contractor: /);
  await phone.tapOption("Invite a contractor");
  await phone.fill("Email", "holly@flowrite.example");
  await phone.fill("Name", "Holly Tran");
  await phone.tap("Send invite");
  await phone.waitForSheetToClose();
  await phone.tap("Save and add another");
  await expect(phone.page.getByLabel("Title", { exact: true })).toHaveValue("");
  await phone.fill("Title", "Nogging missing");
  await phone.tap("Save defect");

  await phone.expectText("D-0001 · Lot 14 · Holly Tran");
  await phone.expectText("D-0002 · Lot 14 · Holly Tran");
});

test("Not my work reaches the assigner, who takes the defect over", async ({
  openPhone,
  server,
}) => {
  const { owner, contractor, siteId } = await createTeam(server);
  await createDefect(owner, { siteId, contractorMembershipId: contractor.membership.id });
  const phone = await openPhone(contractor);
  await phone.tapText(TITLE);
  await phone.tap("Not my work");
  await phone.fill("Whose work is it?", "Ask the roofer.");
  await phone.tap("Send");
  await phone.tap("Back");
  await phone.waitUntilSynced();

  const ownerPhone = await openPhone(owner);
  await ownerPhone.tap("Notifications, 1 unread");
  await ownerPhone.tapText("Not my work. Ask the roofer.");
  await ownerPhone.tap("More actions");
  await ownerPhone.tapOption("Take over from the contractor");
  await ownerPhone.tap("Take over");

  await phone.expectText("Nothing to fix");
  await phone.tap("More");
  await expect(phone.getControl(/^Sign out/)).toBeVisible();
});
