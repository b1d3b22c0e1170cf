import { column, defineRecordEntity } from "../database/columns.js";

/** The content that a report's latest submission froze. It has the id of its report. */
export default defineRecordEntity({
  name: "reportSnapshot",
  tableName: "report_snapshots",
  columns: {
    /** JSON as text: jsonb reorders keys, which would change the SHA-256. */
    contentJson: column.text,
    defectIds: column.json,
  },
});
