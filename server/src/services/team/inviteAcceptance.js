import { getInviteStatus } from "@stringline/domain/invites";
import { isLapsed } from "@stringline/domain/plan";
import { ApiError, createNotFoundError } from "../../errors.js";
import { hashToken } from "../auth/tokens.js";
import { omitBookkeeping } from "../records/readRecords.js";
import { assertPlanActive, writeInTransaction } from "../records/runWriteBatch.js";
import { createMembership, findMembershipOfUser, loadOpenInvites } from "./memberships.js";

async function findInvite(manager, { id, token }) {
  const invite = await manager.findOneBy("invite", {
    id,
    tokenHash: hashToken(token),
    deleted: false,
  });
  if (!invite) throw createNotFoundError("invite", id);
  return { invite, organisation: await manager.findOneBy("organisation", { id: invite.orgId }) };
}

/** What the holder of an invite's link may know before they sign in. */
export async function previewInvite({ dataSource: { manager }, clock }, link) {
  const { invite, organisation } = await findInvite(manager, link);
  return {
    organisationName: organisation.name,
    email: invite.email,
    role: invite.role,
    invitedByName: invite.invitedByName,
    status: getInviteStatus(invite, clock.now()),
    isPlanLapsed: isLapsed(organisation, clock.now()),
    hasAccount: await manager.existsBy("user", { email: invite.email }),
  };
}

async function stageAcceptance(batch, link, user) {
  // Read again under the organisation's lock, which a revocation or a resend also takes.
  const { invite } = await findInvite(batch.manager, link);
  if (invite.email !== user.email)
    throw new ApiError("invite_email_mismatch", `invite ${invite.id} is for another email`);
  await batch.loadBy("membership", "userId", [user.id]);
  const currentMembership = findMembershipOfUser(batch, user.id);
  if (currentMembership) return currentMembership;
  const status = getInviteStatus(invite, new Date(batch.now));
  if (status !== "pending")
    throw new ApiError("invite_expired", `status of invite ${invite.id} is ${status}`);
  assertPlanActive(batch.context);

  for (const { id } of await loadOpenInvites(batch, invite.email))
    batch.update("invite", id, { acceptedAt: batch.now });
  const identity = { userId: user.id, name: user.name, email: user.email };
  const [contractor] = await batch.load("membership", [invite.membershipId]);
  return contractor
    ? batch.update("membership", contractor.id, identity)
    : createMembership(batch, { ...invite.membershipProperties, ...identity, role: invite.role });
}

/** `link` is `{ id, token }`, and `manager` a transaction. A repeat returns the same membership. */
export async function acceptInvite(dependencies, manager, link, user) {
  const { organisation } = await findInvite(manager, link);
  return omitBookkeeping(
    await writeInTransaction({ ...dependencies, organisation }, manager, (batch) =>
      stageAcceptance(batch, link, user),
    ),
  );
}
