import { isContractor } from "@stringline/domain/permissions";

export default {
  entity: "conflict",
  feedOrder: 90,
  // A contractor may have been on the team before; the notices of that membership stay with the team.
  getVisibility: (membership) => ({
    sql: `record.userIds @> :viewerIds ${isContractor(membership) ? "AND record.createdAt >= :joinedAt" : ""}`,
    parameters: { viewerIds: JSON.stringify([membership.userId]), joinedAt: membership.createdAt },
  }),
  getFormerVisibility: ({ userId }) => ({
    sql: "record.dismissedUserIds @> :viewerIds",
    parameters: { viewerIds: JSON.stringify([userId]) },
  }),
  serialize: ({ membership }, conflicts) =>
    conflicts.map(({ dismissedUserIds, userIds, ...conflict }) =>
      isContractor(membership) ? conflict : { ...conflict, userIds },
    ),
};
