import { hasPermission, isContractor } from "@stringline/domain/permissions";

export default {
  entity: "report",
  feedOrder: 70,
  firstPullCondition: "record.state <> 'issued' OR record.updatedAt > :cutoff",
  getVisibility(membership) {
    if (isContractor(membership)) return false;
    return (
      hasPermission(membership, "viewReports") || {
        sql: `record.viewerUserIds @> :viewerUserIds OR EXISTS (
          SELECT FROM inspections WHERE inspections.org_id = record.orgId
            AND inspections.id = record.inspectionId AND inspections.inspector_id = :viewerUserId
        )`,
        parameters: {
          viewerUserIds: JSON.stringify([membership.userId]),
          viewerUserId: membership.userId,
        },
      }
    );
  },
  serialize: (recordSet, reports) =>
    reports.map(({ viewerUserIds, verificationToken, ...report }) => report),
};
