import { SEVERITY_LABELS } from "@stringline/domain/labels";
import { createSpreadsheetStream } from "../spreadsheets/createSpreadsheetStream.js";
import { CHECKLIST_COLUMNS } from "./import/columns.js";

/** Returns a stream of the file that importChecklist reads back. */
export function exportTemplate(template, format) {
  const rows = template.sections.flatMap((section) =>
    section.items.map((item) => {
      const values = { ...item, section: section.title, risk: SEVERITY_LABELS[item.risk] };
      return CHECKLIST_COLUMNS.map(({ field }) => values[field] || null);
    }),
  );
  return createSpreadsheetStream(format, {
    sheetName: "Checklist",
    columns: CHECKLIST_COLUMNS,
    rowPages: [rows],
  });
}
