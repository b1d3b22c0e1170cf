import { PERMISSIONS, ROLES } from "./enums.js";
import {
  getDefaultPerms,
  hasPermission,
  hasRoleAtLeast,
  isContractor,
  isManager,
} from "./permissions.js";

export const PERMISSION_LABELS = {
  schedule: "Schedule inspections",
  viewReports: "View reports",
  editTemplates: "Edit templates",
  manageTeam: "Manage team",
};

export function isOwner(membership) {
  return membership.role === "owner";
}

/** The roles that `actor` may invite, assign and remove. Ownership changes only by transfer. */
export function listGrantableRoles(actor) {
  if (!hasPermission(actor, "manageTeam")) return isManager(actor) ? ["contractor"] : [];
  return ROLES.filter((role) => role !== "owner" && hasRoleAtLeast(actor, role));
}

export function canGrantRole(actor, role) {
  return listGrantableRoles(actor).includes(role);
}

/** Covers changing the role, permissions and details of `member`, and removing them. */
export function canManageMember(actor, member) {
  return actor.id !== member.id && canGrantRole(actor, member.role);
}

/** A contractor's membership holds defects and a member's holds inspections, so neither converts. */
export function listAssignableRoles(actor, member) {
  if (!canManageMember(actor, member) || isContractor(member)) return [];
  return listGrantableRoles(actor).filter((role) => role !== "contractor");
}

/** The owner and admins hold every permission and a contractor none, whatever is stored. */
export function hasAdjustablePerms(member) {
  return !hasRoleAtLeast(member, "admin") && !isContractor(member);
}

export function canSetPermission(actor, member, permission) {
  return (
    canManageMember(actor, member) && hasAdjustablePerms(member) && hasPermission(actor, permission)
  );
}

/** The defaults of `role`, without the permissions that `actor` lacks. */
export function getGrantablePerms(actor, role) {
  const defaultPerms = getDefaultPerms(role);
  return Object.fromEntries(
    PERMISSIONS.map((permission) => [
      permission,
      defaultPerms[permission] && hasPermission(actor, permission),
    ]),
  );
}

export function canTransferOwnership(actor, member) {
  return isOwner(actor) && actor.id !== member.id && !isContractor(member);
}
