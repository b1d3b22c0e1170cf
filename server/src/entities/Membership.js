import { column, defineRecordEntity, nullable } from "../database/columns.js";

export default defineRecordEntity({
  name: "membership",
  tableName: "memberships",
  columns: {
    /** Null until an invited contractor accepts. */
    userId: nullable(column.uuid),
    /** Copied from the user, so that records keep the name of someone who has left. */
    name: column.text,
    email: column.text,
    role: column.text,
    perms: column.json,
    trade: nullable(column.text),
    company: nullable(column.text),
    disciplines: column.json,
    /** `{ state, type, number, expiry }` each. */
    licences: column.json,
    removedAt: nullable(column.instant),
  },
  // A user who rejoins gets a new membership.
  indices: [
    { columns: ["userId", "orgId"], unique: true, where: "removed_at IS NULL" },
    { columns: ["userId"] },
  ],
});
