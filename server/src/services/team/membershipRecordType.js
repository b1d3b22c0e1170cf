import { isContractor } from "@stringline/domain/permissions";

export default {
  entity: "membership",
  feedOrder: 11,
  getVisibility: (membership) =>
    !isContractor(membership) || {
      sql: "record.id = :viewerId",
      parameters: { viewerId: membership.id },
    },
};
