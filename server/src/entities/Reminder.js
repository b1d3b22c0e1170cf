import { column, defineRecordEntity } from "../database/columns.js";

export default defineRecordEntity({
  name: "reminder",
  tableName: "reminders",
  columns: {
    inspectionId: column.uuid,
    leadMinutes: column.integer,
    sendAt: column.instant,
    sent: column.boolean,
  },
  references: { inspectionId: "inspection" },
  indices: [
    { columns: ["orgId", "inspectionId"] },
    { columns: ["orgId", "sendAt", "id"] },
    { columns: ["sendAt"], where: "NOT sent AND NOT deleted" },
  ],
});
