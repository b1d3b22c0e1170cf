import { addMembership, signUp } from "../../server/dev/apiClient.js";
import { createAccount, createOwner, createSite } from "../../server/test/support/factories.js";
import { expect, test } from "../support/fixtures.js";
import { inviteByEmail, pasteInviteLink } from "../support/invites.js";

async function capturePage(phone, controlName, captureName) {
  await phone.tap(controlName);
  await phone.capture(captureName);
}

test("team", async ({ openPhone, demo }) => {
  const phone = await openPhone(demo.members.owner);
  await phone.openTab("More");
  await phone.expectText("7 members");
  await phone.capture("team-more");
  await phone.tap("Team");
  await phone.expectText("Resend");
  await phone.capture("team-list");
  await capturePage(phone, "Invite by email", "team-invite");
  await capturePage(phone, /^Role: /, "team-invite-role");
  await phone.tap("Close");
  await phone.tap("Back");
  await phone.fill("Search team", "mei");
  await capturePage(phone, /^Mei Chen/, "team-member");
  await capturePage(phone, "Remove from team", "team-remove");
  await phone.tap("Close");
  await phone.tap("Back");
  await phone.fill("Search team", "contractor");
  await phone.capture("team-contractors");
  await capturePage(phone, /^Marco Bellini/, "team-contractor-invited");
});

test("account", async ({ openPhone, demo }) => {
  const phone = await openPhone(demo.members.owner);
  await phone.openTab("More");
  await capturePage(phone, "Profile", "account-profile");
  await capturePage(phone, "Edit details", "account-details");
  await phone.tap("Back");
  await capturePage(phone, /^Registered certifier/, "account-licence");
  await phone.tap("Back");
  await phone.tap("Back");
  await capturePage(phone, "Plan", "account-plan");
  await phone.tap("Back");
  await capturePage(phone, "Account and privacy", "account-privacy");
  await capturePage(phone, "Change password", "account-password");
  await phone.tap("Back");
  await capturePage(phone, "Delete account", "account-delete");
});

test("joining", async ({ openPhone, server }) => {
  const email = "noah.bennett@example.com";
  const url = await inviteByEmail(await createOwner(server), email);
  const phone = await openPhone();
  await phone.expectText("Stringline");
  await phone.capture("join-sign-in");
  await capturePage(phone, "Create an account", "join-sign-up");
  await pasteInviteLink(phone, url);
  await phone.expectText("Join Harbourline");
  await phone.capture("join-accept");
  await phone.page.setContent(server.inbox.listMessagesTo(email)[0].html);
  await phone.capture("join-email");
  await phone.page.goto(url);
  await phone.capture("join-web-invite");
  await phone.page.goto(`${server.url}/account/delete`);
  await phone.capture("join-web-delete");
});

test("organisations", async ({ openPhone, server }) => {
  const owner = await createOwner(server);
  const user = await signUp(
    server,
    createAccount({ name: "Leo Marino", email: "leo@example.com" }),
  );
  const staff = await addMembership(server, owner.orgId, user, { role: "staff" });
  const otherOwner = await createOwner(server, {
    organisationName: "Northern Beaches Fire Protection and Compliance Services",
  });
  await addMembership(server, otherOwner.orgId, staff, { role: "inspector" });
  const phone = await openPhone(staff);
  await phone.capture("organisation-picker");
  await phone.tap(/^Harbourline/);
  await phone.openTab("Projects");
  await phone.expectText("No projects yet");
  await phone.setOffline(true);
  await phone.tap("Add a project");
  await phone.fill("Project name", "Wattle Rise");
  await phone.tap("Save project");
  await phone.expectText("Project saved");
  await phone.restart();
  await phone.openTab("More");
  await capturePage(phone, "Sign out", "organisation-sign-out");
  await owner.delete(`/memberships/${staff.membership.id}`).expect(204);
  await phone.setOffline(false);
  await phone.expectText("no longer a member");
  await phone.capture("organisation-removed");

  server.clock.advance(31 * 86_400_000);
  const ownerPhone = await openPhone(owner);
  await ownerPhone.tapText("Read-only. Your plan has ended.");
  await ownerPhone.capture("organisation-lapsed");
});

test("contractor invite sheet", async ({ openPhone, server }) => {
  const owner = await createOwner(server);
  await createSite(owner);
  const phone = await openPhone(owner);
  await phone.openTab("Defects");
  await phone.tap("Raise a defect");
  await phone.tap(/^Contractor: /);
  await phone.tapOption("Invite a contractor");
  await phone.fill("Email", "dan@apexcarpentry.example");
  await phone.fill("Company", "Apex Carpentry");
  await phone.tap(/^Trade: /);
  await phone.tapOption("Carpenter");
  await phone.capture("team-contractor-sheet");
  await phone.tap("Send invite");
  await expect(phone.getControl("Contractor: Apex Carpentry")).toBeVisible();
});
