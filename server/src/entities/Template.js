import { column, defineRecordEntity, nullable } from "../database/columns.js";

export const TEMPLATE_CONTENT_COLUMNS = {
  version: column.integer,
  name: column.text,
  inspectionType: column.text,
  discipline: column.text,
  selfCheck: column.boolean,
  hasOutcome: column.boolean,
  nccEdition: nullable(column.text),
  setupFields: column.json,
  sections: column.json,
  /** Identifies a version that was saved offline, before the server numbered it. */
  saveOpId: nullable(column.uuid),
  savedAt: nullable(column.instant),
  savedByUserId: nullable(column.uuid),
};

/** The current version of an organisation's own template. Built-in templates are data files. */
export default defineRecordEntity({
  name: "template",
  tableName: "templates",
  columns: { ...TEMPLATE_CONTENT_COLUMNS, archived: column.boolean },
});
