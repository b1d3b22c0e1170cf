import { column, defineRecordEntity, nullable } from "../database/columns.js";

export default defineRecordEntity({
  name: "site",
  tableName: "sites",
  columns: {
    projectId: column.uuid,
    name: column.text,
    address: column.text,
    timeZone: column.text,
    accessNotes: nullable(column.text),
    lat: nullable(column.double),
    lng: nullable(column.double),
    archived: column.boolean,
  },
  references: { projectId: "project" },
  indices: [{ columns: ["orgId", "projectId"] }, { columns: ["orgId", "createdAt", "id"] }],
});
