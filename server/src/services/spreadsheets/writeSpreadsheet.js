import { stringify } from "csv-stringify/sync";
import writeExcelFile from "write-excel-file/node";

export const SPREADSHEET_FORMATS = ["csv", "xlsx"];

const FORMULA_PREFIX = /^\s*[=+\-@＝＋－＠]/;

/** Excel needs the BOM to read UTF-8. A leading tab, which it does not show, keeps a formula as text. */
function writeCsv({ columns, rows }) {
  return stringify([columns.map(({ header }) => header), ...rows], {
    bom: true,
    record_delimiter: "windows",
    quoted_string: true,
    cast: { string: (text) => (FORMULA_PREFIX.test(text) ? `\t${text}` : text) },
  });
}

function createCell(value, column) {
  if (!value) return null;
  return column.isDate
    ? { type: Date, value: new Date(value), format: "d mmm yyyy", align: "left" }
    : { type: String, value };
}

function writeXlsx({ sheetName, columns, rows }) {
  const headerRow = columns.map(({ header }) => ({ value: header, fontWeight: "bold" }));
  const cellRows = rows.map((row) => row.map((value, index) => createCell(value, columns[index])));
  return writeExcelFile([headerRow, ...cellRows], {
    sheet: sheetName,
    stickyRowsCount: 1,
    columns: columns.map(({ width }) => ({ width })),
  }).toBuffer();
}

/**
 * Returns the file content of `table`, `{ sheetName, columns, rows }`. A column is `{ header, width,
 * isDate? }`; a row holds a string or null per column, and a date is a calendar date.
 */
export async function writeSpreadsheet(format, table) {
  return format === "csv" ? writeCsv(table) : writeXlsx(table);
}
