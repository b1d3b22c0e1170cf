import { PERMISSIONS, ROLES } from "./enums.js";

const DEFAULT_PERMISSIONS = {
  owner: PERMISSIONS,
  admin: PERMISSIONS,
  manager: ["schedule", "viewReports"],
  staff: ["schedule"],
  inspector: [],
  contractor: [],
};

export function getDefaultPerms(role) {
  return Object.fromEntries(
    PERMISSIONS.map((permission) => [permission, DEFAULT_PERMISSIONS[role].includes(permission)]),
  );
}

export function hasRoleAtLeast(membership, role) {
  return ROLES.indexOf(membership.role) <= ROLES.indexOf(role);
}

export function isManager(membership) {
  return hasRoleAtLeast(membership, "manager");
}

export function isContractor(membership) {
  return membership.role === "contractor";
}

export function hasPermission(membership, permission) {
  if (hasRoleAtLeast(membership, "admin")) return true;
  return !isContractor(membership) && membership.perms[permission] === true;
}

/** Covers projects, sites and documents. */
export function canMaintainProjects(membership) {
  return hasRoleAtLeast(membership, "staff");
}

export function canEditOrganisation(membership) {
  return hasRoleAtLeast(membership, "admin");
}

export function isAssignedInspector(membership, inspection) {
  return inspection.inspectorId === membership.userId;
}

export function canRecordResults(membership, inspection) {
  return isAssignedInspector(membership, inspection) || isManager(membership);
}

/** Covers rescheduling, reassigning and cancelling. */
export function canChangeBooking(membership, inspection) {
  if (isManager(membership) || hasPermission(membership, "schedule")) return true;
  return inspection.selfCheck && isAssignedInspector(membership, inspection);
}

/** An inspector may book a self-check, or the follow-up of their own inspection, for themselves. */
export function canBookInspection(membership, { inspectorId, selfCheck, parentInspection }) {
  if (hasPermission(membership, "schedule")) return true;
  if (isContractor(membership) || inspectorId !== membership.userId) return false;
  return Boolean(
    selfCheck || (parentInspection && isAssignedInspector(membership, parentInspection)),
  );
}
