import { column, defineRecordEntity } from "../database/columns.js";

export default defineRecordEntity({
  name: "document",
  tableName: "documents",
  columns: {
    projectId: column.uuid,
    title: column.text,
    kind: column.text,
    /** Append-only, oldest first. A plan's version has `rendering`: its status and page images. */
    versions: column.json,
  },
  references: { projectId: "project" },
  indices: [{ columns: ["orgId", "projectId"] }, { columns: ["orgId", "createdAt", "id"] }],
});
