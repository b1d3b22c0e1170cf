import { createInvitePath } from "@stringline/domain/invites";
import { DAY_MS } from "@stringline/domain/limits";
import { beforeEach, describe, expect, test } from "vitest";
import { signUp } from "../../dev/apiClient.js";
import { createAccount, createDefect, createMember, createOwner } from "../support/factories.js";
import { setUpTestServer } from "../support/setUpTestServer.js";
import {
  expectError,
  receiveEmail,
  receiveInviteLink,
  requestAcceptance,
  requestAnonymously,
  requestInvite,
  requestSignIn,
  sendInvite,
} from "./support.js";

const server = setUpTestServer();
let owner;
beforeEach(async () => {
  owner = await createOwner(server);
});

async function inviteUser(overrides) {
  const user = await signUp(server, createAccount({ name: "Mei Chen" }));
  return { user, ...(await sendInvite(owner, { email: user.user.email, ...overrides })) };
}

describe("invites", () => {
  test("acceptance creates a membership with the invited role and disciplines", async () => {
    const { user, link } = await inviteUser({ role: "staff", disciplines: ["fire"] });

    await requestAcceptance(user, link).expect(200);

    expect(await owner.pullRecords("membership")).toContainEqual(
      expect.objectContaining({
        name: "Mei Chen",
        role: "staff",
        disciplines: ["fire"],
        perms: expect.objectContaining({ schedule: true }),
      }),
    );
    expect((await owner.read("/invites")).items).toEqual([]);
  });

  test("the email has the link in both its HTML and text parts", async () => {
    const { invite, link } = await sendInvite(owner);
    const url = `${server.url}/${createInvitePath(link)}`;

    expect(await receiveEmail(server, invite.email)).toMatchObject({
      html: expect.stringContaining(url),
      text: expect.stringContaining(url),
    });
  });

  test("the landing page links to the app and escapes the organisation's name", async () => {
    await owner.patch("/organisation", { name: "Smith & <Sons>" }).expect(200);
    const path = createInvitePath((await sendInvite(owner)).link);

    const { text } = await requestAnonymously(server, "get", `/${path}`).expect(200);

    expect(text).toContain(`stringline://${path}`);
    expect(text).toContain("Join Smith &amp; &lt;Sons&gt;");
  });

  test("sign-up with an invite joins without creating an organisation", async () => {
    const { invite, link } = await sendInvite(owner);

    const member = await signUp(server, createAccount({ email: invite.email, invite: link }));

    expect((await member.read("/me/memberships")).items).toMatchObject([
      { orgId: owner.orgId, role: "inspector" },
    ]);
  });

  test("sign-up with a refused invite creates no account", async () => {
    const account = createAccount({ invite: (await sendInvite(owner)).link });

    await expectError(
      requestAnonymously(server, "post", "/auth/signup").send(account),
      409,
      "invite_email_mismatch",
    );
    await requestSignIn(server, { user: account, password: account.password }).expect(401);
  });

  test("rejects acceptance with a wrong token", async () => {
    const { user, link } = await inviteUser();

    await expectError(requestAcceptance(user, { ...link, token: "wrong" }), 404, "not_found");
  });

  test("an invite expires after 7 days, and a resend replaces its link", async () => {
    const { user, invite, link } = await inviteUser();
    server.clock.advance(7 * DAY_MS);
    await expectError(requestAcceptance(user, link), 409, "invite_expired");
    expect((await owner.read("/invites")).items).toMatchObject([{ status: "expired" }]);

    await owner.post(`/invites/${invite.id}/resend`).expect(200);

    await requestAcceptance(user, link).expect(404);
    await requestAcceptance(user, await receiveInviteLink(server, invite.email)).expect(200);
  });

  test("a revoked invite cannot be accepted", async () => {
    const { user, invite, link } = await inviteUser();

    await owner.delete(`/invites/${invite.id}`).expect(204);

    await requestAcceptance(user, link).expect(404);
    await requestAnonymously(server, "get", `/${createInvitePath(link)}`).expect(404);
  });

  test("a second invite to an email replaces the first", async () => {
    const { user, invite, link } = await inviteUser({ role: "admin" });

    await sendInvite(owner, { email: invite.email, role: "staff" });

    await requestAcceptance(user, link).expect(404);
  });

  test("a repeated request sends one email", async () => {
    const { invite } = await sendInvite(owner);

    await sendInvite(owner, { id: invite.id, email: invite.email });

    expect(server.inbox.listMessagesTo(invite.email)).toHaveLength(1);
  });

  test("rejects an invite to a member's email in upper case", async () => {
    await expectError(
      requestInvite(owner, { email: owner.user.email.toUpperCase() }),
      409,
      "already_member",
    );
  });

  test("rejects a malformed email", async () => {
    await expectError(
      requestInvite(owner, { email: "a@example.com, b@example.com" }),
      400,
      "invalid_input",
    );
  });

  test("a removed member needs a new invite to rejoin", async () => {
    const { user, invite, link } = await inviteUser();
    const { body: membership } = await requestAcceptance(user, link).expect(200);
    await owner.delete(`/memberships/${membership.id}`).expect(204);

    await requestAcceptance(user, link).expect(409);
    await requestAcceptance(user, (await sendInvite(owner, { email: invite.email })).link).expect(
      200,
    );
  });

  test("an invite omits the default permissions that the inviter lacks", async () => {
    const manager = await createMember(owner, "manager", {
      perms: { manageTeam: true, schedule: true, viewReports: false },
    });
    const { invite, link } = await sendInvite(manager, { role: "manager" });

    const { membership } = await signUp(
      server,
      createAccount({ email: invite.email, invite: link }),
    );

    expect(membership.perms).toMatchObject({ schedule: true, viewReports: false });
  });
});

describe("contractor invites", () => {
  test("a manager's invite is assignable at once, and the defect's email leads to an account", async () => {
    const manager = await createMember(owner, "manager");
    const { invite } = await sendInvite(manager, { role: "contractor", company: "Apex Carpentry" });
    server.clock.advance(10 * DAY_MS);
    const defectId = await createDefect(manager, { contractorMembershipId: invite.membershipId });

    const link = await receiveInviteLink(server, invite.email);
    const contractor = await signUp(server, createAccount({ email: invite.email, invite: link }));

    expect(contractor.membership).toMatchObject({
      id: invite.membershipId,
      company: "Apex Carpentry",
    });
    expect(await contractor.pullRecords("defect")).toMatchObject([{ id: defectId }]);
    expect((await manager.read("/invites")).items).toEqual([]);
  });

  test("revoking the invite ends the membership", async () => {
    const { invite } = await sendInvite(owner, { role: "contractor" });

    await owner.delete(`/invites/${invite.id}`).expect(204);

    expect((await owner.read(`/memberships/${invite.membershipId}`)).removedAt).not.toBeNull();
  });

  test("removing the contractor invalidates the link", async () => {
    const { user, invite, link } = await inviteUser({ role: "contractor" });

    await owner.delete(`/memberships/${invite.membershipId}`).expect(204);

    await requestAcceptance(user, link).expect(404);
  });
});

describe("an invite to an organisation whose plan has lapsed since", () => {
  let user, link;
  beforeEach(async () => {
    server.clock.advance(29 * DAY_MS);
    ({ user, link } = await inviteUser());
    server.clock.advance(2 * DAY_MS);
  });

  test("is refused until the plan is renewed", async () => {
    await expectError(requestAcceptance(user, link), 402, "plan_lapsed");

    const purchaseToken = server.fakes.billing.createPurchase({
      productId: "stringline.starter.monthly",
      orgId: owner.orgId,
    });
    await owner.post("/organisation/purchases", { purchaseToken }).expect(200);
    await requestAcceptance(user, link).expect(200);
  });

  test("says so in its preview and on its page", async () => {
    const { body } = await user.post(`/invites/${link.id}/preview`, link).expect(200);
    expect(body).toMatchObject({ status: "pending", isPlanLapsed: true });
    await requestAnonymously(server, "get", `/${createInvitePath(link)}`).expect(200, /has ended/);
  });
});
