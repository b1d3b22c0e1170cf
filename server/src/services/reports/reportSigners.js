import { indexBy } from "@stringline/domain/collections";
import { isDefectReport } from "@stringline/domain/reportRules";
import { findMembershipOfUser } from "../team/memberships.js";

/** Someone who has left cannot sign, so the acting member signs in their place. */
export function listRequiredSigners(recordSet, report, scope) {
  const userIds = isDefectReport(report)
    ? [report.createdByUserId]
    : scope.inspections.map(({ inspectorId }) => inspectorId);
  const signers = [...new Set(userIds)].map((userId) => {
    const membership = findMembershipOfUser(recordSet, userId);
    const { userId: signerId, name } = membership ?? recordSet.membership;
    return {
      userId: signerId,
      name,
      role: membership && !isDefectReport(report) ? "inspector" : "author",
    };
  });
  return [...indexBy(signers, ({ userId }) => userId).values()];
}

/** Returns the report's viewerUserIds, extended by `userIds`. */
export function addViewers(report, userIds) {
  return [...new Set([...report.viewerUserIds, ...userIds])];
}
