import { column, defineRecordEntity, nullable } from "../database/columns.js";

/** A revoked invite is a deleted record. */
export default defineRecordEntity({
  name: "invite",
  tableName: "invites",
  columns: {
    email: column.text,
    role: column.text,
    /** The perms, disciplines, trade and company of the membership that acceptance creates. */
    membershipProperties: column.json,
    /** A contractor's membership, which exists before acceptance. */
    membershipId: nullable(column.uuid),
    invitedByName: nullable(column.text),
    tokenHash: column.text,
    expiresAt: column.instant,
    acceptedAt: nullable(column.instant),
  },
  references: { membershipId: "membership" },
  indices: [{ columns: ["tokenHash"], unique: true }, { columns: ["orgId", "email"] }],
});
