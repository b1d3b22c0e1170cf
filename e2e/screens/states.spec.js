import { DAY_MS } from "@stringline/domain/limits";
import {
  createDefect,
  createMember,
  createOwner,
  createSite,
  scheduleInspection,
  startInspection,
} from "../../server/test/support/factories.js";
import { expect, test } from "../support/fixtures.js";
import { APP_ORIGIN } from "../support/Phone.js";

const FEED_URL_PATTERN = /\/sync(\?|$)/;

/** Leaves each request that matches `urlPattern` unanswered. */
function stallRequests(phone, urlPattern) {
  return phone.page.route(urlPattern, () => undefined);
}

test("first load and error with retry", async ({ openPhone, server }) => {
  const phone = await openPhone();
  await stallRequests(phone, FEED_URL_PATTERN);
  await phone.signIn(await createOwner(server));
  await phone.capture("state-skeleton-schedule");
  await phone.openTab("Defects");
  await phone.capture("state-skeleton-defects");

  await phone.page.route(FEED_URL_PATTERN, (route) => route.fulfill({ status: 500 }));
  await phone.restart();
  await phone.expectText("This didn't load");
  await phone.capture("state-error");
  await phone.page.unrouteAll();
  await phone.tap("Try again");
  await phone.expectText("No inspections yet");
});

test("no permission", async ({ openPhone, server }) => {
  const owner = await createOwner(server);
  const site = await createSite(owner);
  const inspectionId = await scheduleInspection(owner, {
    ...site,
    scheduledStart: server.clock.now().toISOString(),
  });
  const phone = await openPhone(await createMember(owner, "inspector"));
  await phone.tapText(/^Frame$/);
  await phone.expectText("can start this inspection");
  await phone.capture("state-no-permission-visit");
  await startInspection(owner, inspectionId);
  await phone.restart();
  await phone.expectText("In progress");
  await phone.tapText(/^Frame$/);
  await phone.tap("View results");
  await phone.capture("state-no-permission-run");

  const defectId = await createDefect(owner, { siteId: site.siteId });
  const contractorPhone = await openPhone(await createMember(owner, "contractor"));
  await contractorPhone.waitUntilSynced();
  await contractorPhone.page.goto(`${APP_ORIGIN}/open/${owner.orgId}/defect/${defectId}`);
  await contractorPhone.expectText(/^(No access|Not found)$/);
  await contractorPhone.capture("state-no-permission-link");
});

test("read-only after the plan lapses", async ({ openPhone, server }) => {
  const owner = await createOwner(server);
  const site = await createSite(owner);
  await createDefect(owner, { siteId: site.siteId });
  await startInspection(
    owner,
    await scheduleInspection(owner, { ...site, scheduledStart: server.clock.now().toISOString() }),
  );
  server.clock.advance(31 * DAY_MS);
  const phone = await openPhone(owner);
  await phone.expectText("Read-only. Your plan has ended.");
  await phone.capture("state-read-only-schedule");
  await phone.tapText(/^Frame$/);
  await phone.capture("state-read-only-run");
  await phone.tap("Back");
  await phone.openTab("Defects");
  await phone.tapText(/^D-0001/);
  await phone.capture("state-read-only-defect");
});

test("a refused submit scrolls to the field", async ({ openPhone, server }) => {
  const phone = await openPhone(await createOwner(server));
  await phone.openTab("Defects");
  await phone.tap("Raise a defect");
  await phone.fill("Code reference", "AS 1684.2");
  await phone.tap("Save defect");
  await expect(phone.getControl(/^Site: /)).toBeInViewport();
  await phone.capture("state-invalid");
});

test("saving", async ({ openPhone, server }) => {
  const phone = await openPhone(await createOwner(server));
  await phone.openTab("More");
  await phone.tap("Team");
  await phone.tap("Invite by email");
  await phone.fill("Email", "mei@harbourline.example");
  await phone.choose("Role", "Inspector");
  await stallRequests(phone, /\/invites$/);
  await phone.tap("Send invite");
  await phone.capture("state-saving");
});

test("notifications denied", async ({ openPhone, server }) => {
  const owner = await createOwner(server);
  const scheduledStart = new Date(server.clock.now().getTime() + 2 * DAY_MS).toISOString();
  await scheduleInspection(owner, { scheduledStart });
  const phone = await openPhone();
  await phone.page.evaluate(() => (globalThis.isNotificationPermissionDenied = true));
  await phone.signIn(owner);
  await phone.tap("Notifications");
  await phone.capture("state-notifications-denied-inbox");
  await phone.tap("Back");
  await phone.tapText(/^Frame$/);
  await phone.getText("1 hour before").scrollIntoViewIfNeeded();
  await phone.capture("state-notifications-denied-visit");
});

test("closing a sheet with typed text", async ({ openPhone, server }) => {
  const owner = await createOwner(server);
  await scheduleInspection(owner, { scheduledStart: server.clock.now().toISOString() });
  const phone = await openPhone(owner);
  await phone.tapText(/^Frame$/);
  await phone.tap(/^Cancel/);
  await phone.fill("Reason", "The frame is not ready");
  await phone.tap("Close");
  await phone.capture("state-discard-sheet");
  await phone.tap("Keep editing");
  await expect(phone.getControl("Reason", "textbox")).toHaveValue("The frame is not ready");
  await expect(phone.page.getByRole("dialog")).toHaveCount(1);
  await phone.tap("Close");
  await phone.tap("Discard");
  await phone.waitForSheetToClose();
});
