import { pickProperties } from "@stringline/domain/collections";
import { getInviteStatus } from "@stringline/domain/invites";
import { listGrantableRoles } from "@stringline/domain/teamRules";

const PUBLIC_PROPERTIES = [
  "id",
  "orgId",
  "email",
  "role",
  "membershipId",
  "invitedByName",
  "expiresAt",
  "createdAt",
];

export function serializeInvite(invite, now) {
  return { ...pickProperties(invite, PUBLIC_PROPERTIES), status: getInviteStatus(invite, now) };
}

/** Has no feedOrder: invites are read and changed online. */
export default {
  entity: "invite",
  getVisibility: (membership) => ({
    sql: "record.role = ANY(:grantableRoles)",
    parameters: { grantableRoles: listGrantableRoles(membership) },
  }),
};
