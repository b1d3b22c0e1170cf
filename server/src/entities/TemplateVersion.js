import { column, defineRecordEntity } from "../database/columns.js";
import { TEMPLATE_CONTENT_COLUMNS } from "./Template.js";

/** A superseded, immutable version of a template. */
export default defineRecordEntity({
  name: "templateVersion",
  tableName: "template_versions",
  columns: { templateId: column.uuid, ...TEMPLATE_CONTENT_COLUMNS },
  references: { templateId: "template" },
  indices: [{ columns: ["orgId", "templateId", "version"], unique: true }],
});
