import { createInvitePath } from "@stringline/domain/invites";
import { DAY_MS } from "@stringline/domain/limits";
import { beforeEach, describe, expect, test } from "vitest";
import { signUp } from "../../dev/apiClient.js";
import { createAccount, createDefect, createMember, createOwner } from "../support/factories.js";
import { setUpTestServer } from "../support/setUpTestServer.js";
import {
  getRefusal,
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

    expect(await getRefusal(requestAnonymously(server, "post", "/auth/signup").send(account))).toBe(
      "409 invite_email_mismatch",
    );
    await requestSignIn(server, { user: account, password: account.password }).expect(401);
  });

  test("rejects acceptance with a wrong token", async () => {
    const { user, link } = await inviteUser();

    expect(await getRefusal(requestAcceptance(user, { ...link, token: "wrong" }))).toBe(
      "404 not_found",
    );
  });

  test("an invite expires after 7 days, and a resend replaces its link", async () => {
    const { user, invite, link } = await inviteUser();
    server.clock.advance(7 * DAY_MS);
    expect(await getRefusal(requestAcceptance(user, link))).toBe("409 invite_expired");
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
    expect(await getRefusal(requestInvite(owner, { email: owner.user.email.toUpperCase() }))).toBe(
      "409 already_member",
    );
  });

  test("rejects a malformed email", async () => {
    expect(await getRefusal(requestInvite(owner, { email: "a@example.com, b@example.com" }))).toBe(
      "400 invalid_input",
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
