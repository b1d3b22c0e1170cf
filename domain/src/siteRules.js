import { canMaintainProjects } from "./permissions.js";

/** Any member may change the site that they added for a self-check. */
export function canChangeSite(membership, site, project) {
  return (
    canMaintainProjects(membership) ||
    (project.holdsSelfChecks && site.createdByUserId === membership.userId)
  );
}
