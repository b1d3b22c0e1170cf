import { column, defineRecordEntity } from "../database/columns.js";

/** A record of its own, so that an item of a built-in template can have links. */
export default defineRecordEntity({
  name: "documentLink",
  tableName: "document_links",
  columns: { documentId: column.uuid, templateId: column.uuid, itemId: column.text },
  references: { documentId: "document" },
  indices: [{ columns: ["orgId", "documentId"] }, { columns: ["orgId", "templateId"] }],
});
