import { isContractor } from "@stringline/domain/permissions";

export default {
  entity: "conflict",
  feedOrder: 90,
  getVisibility: ({ userId }) => ({
    sql: "record.userIds @> :viewerIds",
    parameters: { viewerIds: JSON.stringify([userId]) },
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
