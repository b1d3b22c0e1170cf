import { column, defineRecordEntity, nullable } from "../database/columns.js";

export default defineRecordEntity({
  name: "notification",
  tableName: "notifications",
  columns: {
    membershipId: column.uuid,
    type: column.text,
    title: column.text,
    body: column.text,
    /** `{ entity, id }` of the record that a tap opens. */
    target: nullable(column.json),
    read: column.boolean,
  },
  references: { membershipId: "membership" },
  indices: [{ columns: ["orgId", "membershipId", "createdAt"] }],
});
