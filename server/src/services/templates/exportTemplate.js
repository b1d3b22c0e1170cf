import { SEVERITY_LABELS } from "@stringline/domain/labels";
import { writeSpreadsheet } from "../spreadsheets/writeSpreadsheet.js";
import { CHECKLIST_COLUMNS } from "./import/columns.js";

/** Returns the content of a file that importChecklist reads back. */
export function exportTemplate(template, format) {
  const rows = template.sections.flatMap((section) =>
    section.items.map((item) => {
      const values = { ...item, section: section.title, risk: SEVERITY_LABELS[item.risk] };
      return CHECKLIST_COLUMNS.map(({ field }) => values[field] || null);
    }),
  );
  return writeSpreadsheet(format, { sheetName: "Checklist", columns: CHECKLIST_COLUMNS, rows });
}
