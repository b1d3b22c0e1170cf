import { indexBy } from "@stringline/domain/collections";
import { ROLE_LABELS } from "@stringline/domain/labels";
import { INVITE_EXPIRY_DAYS } from "@stringline/domain/limits";
import { canGrantRole, getGrantablePerms, listGrantableRoles } from "@stringline/domain/teamRules";
import { ApiError, assertAllowed } from "../../errors.js";
import { consumeRateLimit } from "../auth/rateLimits.js";
import { enqueueEmail } from "../email/emails.js";
import { createVisibleQuery } from "../records/readRecords.js";
import { RecordSet } from "../records/RecordSet.js";
import { runWriteBatch } from "../records/runWriteBatch.js";
import { issueInviteLink } from "./inviteLinks.js";
import { serializeInvite } from "./inviteRecordType.js";
import { createMembership, deleteOpenInvites, endMembership } from "./memberships.js";

const INVITE_EMAIL_LIMIT = { name: "invite-email", points: 200, durationSeconds: 86_400 };

function enqueueInviteEmail(batch, { email, role, invitedByName }, url) {
  const organisationName = batch.context.organisation.name;
  const purpose =
    role === "contractor"
      ? `${organisationName} uses Stringline to send you defects. See what needs fixing, add a photo of the finished work and mark it done. It is free for contractors.`
      : `${organisationName} uses Stringline for inspections, defects and reports.`;
  enqueueEmail(batch, {
    to: email,
    subject: `${invitedByName} invited you to ${organisationName}`,
    heading: "You're invited to join the team",
    blocks: [
      purpose,
      {
        details: [
          ["Invited by", invitedByName],
          ["Your role", ROLE_LABELS[role]],
          ["Your email", email],
        ],
      },
      `Open this email on your phone and tap the button, or copy its link into the app under “I have an invite”. The link works for ${INVITE_EXPIRY_DAYS} days.`,
    ],
    action: { label: "Accept invite", url },
  });
}

function assertMayManageInvites({ membership }) {
  assertAllowed(listGrantableRoles(membership).length > 0, "manage invites");
}

function assertMayInvite({ membership }, role) {
  assertAllowed(canGrantRole(membership, role), `manage invites for role ${role}`);
}

async function assertNotMember(batch, email) {
  await batch.loadBy("membership", "email", [email]);
  if (batch.listBy("membership", "email", email).some(({ removedAt }) => !removedAt))
    throw new ApiError("already_member", "email already belongs to a member");
}

/** A repeat with the same `id` returns the first invite. An open invite to `email` is replaced. */
export async function createInvite(context, { id, email, role, name, ...details }) {
  assertMayInvite(context, role);
  await consumeRateLimit(context, INVITE_EMAIL_LIMIT, context.organisation.id);
  const invite = await runWriteBatch(context, async (batch) => {
    const [existingInvite] = await batch.load("invite", [id]);
    if (existingInvite?.email === email && existingInvite.role === role)
      return batch.require("invite", id);
    if (existingInvite)
      throw new ApiError("immutable_field", `invite ${id} has another email or role`);
    await assertNotMember(batch, email);
    for (const replacedInvite of await deleteOpenInvites(batch, email))
      assertMayInvite(context, replacedInvite.role);

    const membershipProperties = { ...details, perms: getGrantablePerms(context.membership, role) };
    const contractor =
      role === "contractor"
        ? createMembership(batch, {
            ...membershipProperties,
            name: name || details.company || email,
            email,
            role,
          })
        : null;
    const { url, linkProperties } = issueInviteLink(batch, id);
    const created = batch.create("invite", {
      id,
      email,
      role,
      membershipProperties,
      membershipId: contractor?.id ?? null,
      invitedByName: context.membership.name,
      ...linkProperties,
    });
    enqueueInviteEmail(batch, created, url);
    return created;
  });
  return serializeInvite(invite, context.clock.now());
}

async function loadOpenInvite(batch, id) {
  await batch.load("invite", [id]);
  const invite = batch.require("invite", id);
  assertMayInvite(batch, invite.role);
  if (invite.acceptedAt) throw new ApiError("already_member", `invite ${id} has been accepted`);
  return invite;
}

/** Replaces the invite's link and restarts its expiry. */
export async function resendInvite(context, id) {
  assertMayManageInvites(context);
  await consumeRateLimit(context, INVITE_EMAIL_LIMIT, context.organisation.id);
  return runWriteBatch(context, async (batch) => {
    await loadOpenInvite(batch, id);
    const { url, linkProperties } = issueInviteLink(batch, id);
    const invite = batch.update("invite", id, {
      ...linkProperties,
      invitedByName: context.membership.name,
    });
    enqueueInviteEmail(batch, invite, url);
    return serializeInvite(invite, context.clock.now());
  });
}

/** Revoking a contractor's invite also ends the membership that it created. */
export function revokeInvite(context, id) {
  async function stageRevocation(batch) {
    const invite = await loadOpenInvite(batch, id);
    const [contractor] = await batch.load("membership", [invite.membershipId]);
    if (contractor) await endMembership(batch, contractor);
    else batch.delete("invite", id);
  }
  return runWriteBatch(context, stageRevocation, { allowLapsed: true });
}

/** Returns the latest unaccepted invite of each email, among those that the member may manage. */
export async function listOpenInvites(context) {
  assertMayManageInvites(context);
  const invites = await createVisibleQuery(new RecordSet(context), "invite")
    .andWhere("record.acceptedAt IS NULL")
    .orderBy("record.expiresAt")
    .getMany();
  return [...indexBy(invites, ({ email }) => email).values()].map((invite) =>
    serializeInvite(invite, context.clock.now()),
  );
}
