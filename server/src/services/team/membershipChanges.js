import { getDefaultPerms } from "@stringline/domain/permissions";
import {
  canManageMember,
  canSetPermission,
  canTransferOwnership,
  getGrantablePerms,
  isOwner,
  listAssignableRoles,
} from "@stringline/domain/teamRules";
import { ApiError, assertAllowed, createNotFoundError } from "../../errors.js";
import { enqueueEmail } from "../email/emails.js";
import { omitBookkeeping } from "../records/readRecords.js";
import { runWriteBatch } from "../records/runWriteBatch.js";
import { endMembership } from "./memberships.js";

/**
 * Runs `stageChanges(batch, actor, member)`. Both memberships are read under the organisation's lock,
 * so that concurrent requests cannot leave it with two owners or none.
 */
function changeTeam(context, memberId, stageChanges, options) {
  async function loadAndStage(batch) {
    const ids = [context.membership.id, memberId];
    await batch.load("membership", ids);
    const [actor, member] = ids.map((id) => {
      const membership = batch.require("membership", id);
      if (membership.removedAt) throw createNotFoundError("membership", id);
      return membership;
    });
    return stageChanges(batch, actor, member);
  }
  return runWriteBatch(context, loadAndStage, options);
}

/** A new role starts from its default permissions; `perms` then sets some of them. */
function getAccessChanges(actor, member, { role = member.role, perms = {} }) {
  const isRoleChanged = role !== member.role;
  if (isRoleChanged)
    assertAllowed(
      listAssignableRoles(actor, member).includes(role),
      `change role ${member.role} to ${role}`,
    );
  const basePerms = isRoleChanged ? getGrantablePerms(actor, role) : member.perms;
  for (const [permission, isGranted] of Object.entries(perms)) {
    if (isGranted !== basePerms[permission])
      assertAllowed(
        canSetPermission(actor, { ...member, role }, permission),
        `set permission ${permission}`,
      );
  }
  return { role, perms: { ...basePerms, ...perms } };
}

export function updateMembership(context, id, { role, perms, ...details }) {
  return changeTeam(context, id, (batch, actor, member) => {
    assertAllowed(actor.id === id || canManageMember(actor, member), "change this member");
    const changes = { ...details, ...getAccessChanges(actor, member, { role, perms }) };
    return omitBookkeeping(batch.update("membership", id, changes));
  });
}

/** Removes another member, or leaves when `id` is the caller's own membership. */
export function removeMembership(context, id) {
  function stageRemoval(batch, actor, member) {
    assertAllowed(actor.id === id || canManageMember(actor, member), "remove this member");
    if (isOwner(member))
      throw new ApiError("owner_required", "owner must transfer ownership before leaving");
    return endMembership(batch, member);
  }
  return changeTeam(context, id, stageRemoval, { allowLapsed: true });
}

/** The former owner becomes an admin. */
export function transferOwnership(context, id) {
  function stageTransfer(batch, actor, member) {
    assertAllowed(canTransferOwnership(actor, member), "transfer ownership to this member");
    const title = `You now own ${context.organisation.name}`;
    enqueueEmail(batch, {
      to: member.email,
      subject: title,
      heading: title,
      blocks: [
        `${actor.name} made you the owner in Stringline. You now look after the plan and can export the organisation's records, both under More.`,
      ],
    });
    batch.update("membership", actor.id, { role: "admin" });
    return omitBookkeeping(
      batch.update("membership", id, { role: "owner", perms: getDefaultPerms("owner") }),
    );
  }
  return changeTeam(context, id, stageTransfer, { allowLapsed: true });
}
