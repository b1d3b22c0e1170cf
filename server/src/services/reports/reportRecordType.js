import { hasPermission, isContractor } from "@stringline/domain/permissions";

export default {
  entity: "report",
  feedOrder: 70,
  firstPullCondition: "record.state <> 'issued' OR record.updatedAt > :cutoff",
  getVisibility(membership) {
    if (isContractor(membership)) return false;
    return (
      hasPermission(membership, "viewReports") || {
        sql: `record.requiredSigners @> :viewerSigners OR EXISTS (
          SELECT FROM inspections WHERE inspections.org_id = record.orgId
            AND inspections.id = record.inspectionId AND inspections.inspector_id = :viewerUserId
        )`,
        parameters: {
          viewerSigners: JSON.stringify([{ userId: membership.userId }]),
          viewerUserId: membership.userId,
        },
      }
    );
  },
  /** `viewerUserIds` lists everyone who has ever seen the report without viewReports. */
  getFormerVisibility: (membership) =>
    !isContractor(membership) &&
    !hasPermission(membership, "viewReports") && {
      sql: "record.viewerUserIds @> :viewerUserIds",
      parameters: { viewerUserIds: JSON.stringify([membership.userId]) },
    },
  serialize: (recordSet, reports) =>
    reports.map(({ viewerUserIds, verificationToken, ...report }) => report),
};
