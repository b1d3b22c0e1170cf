import { column, defineRecordEntity, nullable } from "../database/columns.js";

export default defineRecordEntity({
  name: "project",
  tableName: "projects",
  columns: {
    name: column.text,
    reference: column.text,
    client: nullable(column.text),
    approvalNumbers: column.json,
    nccEdition: nullable(column.text),
    archived: column.boolean,
    /** True for the organisation's one "Self-checks" project. */
    holdsSelfChecks: column.boolean,
  },
  indices: [{ columns: ["orgId", "createdAt", "id"] }],
});
