import { canMaintainProjects } from "./permissions.js";

/** Any member may change the site that they added for a self-check. */
export function canChangeSite(membership, site, project) {
  return (
    canMaintainProjects(membership) ||
    (project.holdsSelfChecks && site.createdByUserId === membership.userId)
  );
}

/** Covers the topics and deletion, both only until the first signature. Any member may add attendees. */
export function canChangeInduction(membership, induction) {
  return canMaintainProjects(membership) || induction.createdByUserId === membership.userId;
}
