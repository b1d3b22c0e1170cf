import {
  createAccount,
  createMember,
  createOwner,
  createSite,
  scheduleInspection,
} from "../../server/test/support/factories.js";
import { expect, test } from "../support/fixtures.js";
import { inviteByEmail, pasteInviteLink, waitForEmailedUrl } from "../support/invites.js";
import { APP_ORIGIN } from "../support/Phone.js";

const DAY_MS = 86_400_000;

async function openTeam(phone) {
  await phone.openTab("More");
  await phone.tap("Team");
}

async function expectNoProjects(phone) {
  await phone.openTab("Projects");
  await phone.expectText("No projects yet");
}

async function addProject(phone, name) {
  await phone.openTab("Projects");
  await phone.tap("Add a project");
  await phone.fill("Project name", name);
  await phone.tap("Save project");
  await phone.expectText("Project saved");
}

test("acceptance 2: an invited inspector accepts the emailed link and appears under Team", async ({
  openPhone,
  server,
}) => {
  const { email, password } = createAccount();
  const ownerPhone = await openPhone(await createOwner(server));
  await openTeam(ownerPhone);
  await ownerPhone.tap("Invite by email");
  await ownerPhone.fill("Email", email);
  await ownerPhone.choose("Role", "Inspector");
  await ownerPhone.tap("Send invite");

  const phone = await openPhone();
  await phone.tap("Create an account");
  await pasteInviteLink(phone, await waitForEmailedUrl(server, email));
  await phone.fill("Your name", "Mei Chen");
  await phone.fill("Choose a password", password);
  await phone.tap("Create account and join");
  await phone.expectText("You joined Harbourline Certifiers");

  await ownerPhone.restart();
  await openTeam(ownerPhone);
  await expect(ownerPhone.getControl(/^Mei Chen/)).toContainText("Inspector");
});

test("a deep link adds a second organisation, and the first one's unsent work still syncs", async ({
  openPhone,
  server,
}) => {
  const plumber = await createOwner(server, { organisationName: "Flowrite Plumbing" });
  const { pathname, search } = new URL(
    await inviteByEmail(await createOwner(server), plumber.user.email),
  );
  const phone = await openPhone(plumber);
  await expectNoProjects(phone);
  await phone.page.goto(APP_ORIGIN + pathname + search);
  await phone.tap("Accept invite");
  await phone.expectText("You joined");
  await expectNoProjects(phone);

  await phone.setOffline(true);
  await phone.tap("Harbourline Certifiers, switch organisation");
  await phone.tap(/^Flowrite Plumbing/);
  await addProject(phone, "Bathroom refit");
  await phone.restart();
  await phone.tap("Flowrite Plumbing, switch organisation");
  await phone.tap(/^Harbourline Certifiers/);
  await expectNoProjects(phone);
  await phone.setOffline(false);

  await expect
    .poll(async () => (await plumber.pullRecords("project")).map(({ name }) => name))
    .toContain("Bathroom refit");
});

test("acceptance 12: past trialEndsAt creating is refused and viewing works, until a plan is bought", async ({
  openPhone,
  server,
}) => {
  const owner = await createOwner(server);
  await createSite(owner);
  server.clock.advance(31 * DAY_MS);
  const phone = await openPhone(owner);

  await phone.openTab("Projects");
  await phone.expectText("Wattle Rise");
  await expect(phone.getControl("Add a project")).toBeHidden();
  await owner
    .post("/projects", { id: crypto.randomUUID(), name: "Refused", reference: "" })
    .expect(402);

  await phone.tapText("Read-only. Your plan has ended.");
  await phone.tap(/^Subscribe for /);
  await phone.expectText("Your plan is active");
  await phone.tap("Back");
  await expect(phone.getControl("Add a project")).toBeVisible();
});

test("a 401 returns to Sign in", async ({ openPhone, server }) => {
  const owner = await createOwner(server);
  const phone = await openPhone(owner);
  await phone.waitUntilSynced();

  await owner
    .post("/me/password", { currentPassword: owner.password, newPassword: "true-to-the-string" })
    .expect(204);
  await phone.restart();

  await phone.expectText("You were signed out.");
  await expect(phone.getControl("Sign in")).toBeVisible();
});

test("removing a member reassigns their inspection, and their phone offers its unsent work", async ({
  openPhone,
  server,
}) => {
  const owner = await createOwner(server);
  const staff = await createMember(owner, "staff", { name: "Leo Marino" });
  const inspectionId = await scheduleInspection(owner, { inspectorId: staff.user.id });
  const phone = await openPhone(staff);
  await phone.openTab("Projects");
  await phone.expectText("Wattle Rise");
  await phone.setOffline(true);
  await addProject(phone, "Unsent project");

  const ownerPhone = await openPhone(owner);
  await openTeam(ownerPhone);
  await ownerPhone.tap(/^Leo Marino/);
  await ownerPhone.expectText("1 open inspection");
  await ownerPhone.tap("Remove from team");
  await ownerPhone.tapOption("Grace Holloway");
  await ownerPhone.tap("Remove");
  await ownerPhone.expectText("Leo Marino was removed");
  await phone.setOffline(false);

  expect((await owner.read(`/inspections/${inspectionId}`)).inspectorId).toBe(owner.user.id);
  await phone.expectText("You're no longer a member of Harbourline Certifiers");
  expect((await phone.receiveFile(() => phone.tap("Export unsent work"))).fileName).toMatch(
    /\.zip$/,
  );
});

test("a user resets a forgotten password, exports their data and deletes their account", async ({
  openPhone,
  server,
}) => {
  const owner = await createOwner(server);
  const password = "true-to-the-string";
  const phone = await openPhone();
  await phone.fill("Email", owner.user.email);
  await phone.tap("Forgot password?");
  await phone.tap("Email me a link");
  await phone.page.goto(await waitForEmailedUrl(server, owner.user.email));
  await phone.fill("New password", password);
  await phone.tap("Save password");
  await phone.expectText("Password changed");

  await phone.restart();
  await phone.signIn({ ...owner, password });
  await phone.openTab("More");
  await phone.tap("Account and privacy");
  expect((await phone.receiveFile(() => phone.tap(/^Export my data/))).fileName).toMatch(/\.zip$/);
  await phone.tap("Delete account");
  await phone.fill("Your password", password);
  await phone.tap("Delete my account");
  await phone.tap("Delete for good");

  await phone.expectText("Your account was deleted");
  await expect(phone.getControl("Sign in")).toBeVisible();
});

test("an existing user joins from Sign in, adds a licence and creates a further organisation", async ({
  openPhone,
  server,
}) => {
  const user = await createOwner(server, { organisationName: "Flowrite Plumbing" });
  const owner = await createOwner(server);
  const phone = await openPhone();
  await pasteInviteLink(phone, await inviteByEmail(owner, user.user.email));
  await phone.fill("Password", user.password);
  await phone.tap("Sign in and join");

  await phone.openTab("More");
  await phone.tap("Profile");
  await phone.tap("Add a licence");
  await phone.choose("Type", "Plumber");
  await phone.choose("State", "NSW");
  await phone.fill("Licence number", "123456C");
  await phone.tap("Save licence");
  await phone.expectText("NSW · 123456C");

  await phone.tap("Leave organisation");
  await phone.tap("Leave");
  await phone.tap(/^Create an organisation/);
  await phone.fill("Business name", "Flowrite Gas");
  await phone.tap("Start free trial");
  await expect(phone.getControl("Flowrite Gas, switch organisation")).toBeVisible();
});

test("the owner grants a permission, changes a role and transfers ownership", async ({
  openPhone,
  server,
}) => {
  const owner = await createOwner(server);
  const { membership } = await createMember(owner, "inspector", { name: "Mei Chen" });
  const phone = await openPhone(owner);
  await openTeam(phone);
  await phone.tap(/^Mei Chen/);

  await phone.choose("Role", "Staff");
  await phone.expectText("Role changed to Staff");
  await phone.tap("Edit templates", "switch");
  await phone.expectText("Permission saved");
  expect(await owner.read(`/memberships/${membership.id}`)).toMatchObject({
    role: "staff",
    perms: { editTemplates: true },
  });

  await phone.tap("Make owner");
  await phone.tap("Transfer ownership");
  await phone.expectText("Mei Chen is now the owner");
  await expect(phone.getControl("Remove from team")).toBeHidden();
});
