import { column, defineRecordEntity } from "../database/columns.js";

export default defineRecordEntity({
  name: "induction",
  tableName: "inductions",
  columns: {
    projectId: column.uuid,
    siteId: column.uuid,
    heldAt: column.instant,
    inductorName: column.text,
    topics: column.json,
    /** Append-only: each entry is signed. */
    attendees: column.json,
  },
  references: { projectId: "project", siteId: "site" },
  indices: [{ columns: ["orgId", "siteId"] }, { columns: ["orgId", "heldAt", "id"] }],
});
