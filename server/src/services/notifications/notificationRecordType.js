export default {
  entity: "notification",
  feedOrder: 91,
  firstPullCondition: "record.createdAt > :cutoff",
  getVisibility: (membership) => ({
    sql: "record.membershipId = :viewerId",
    parameters: { viewerId: membership.id },
  }),
};
