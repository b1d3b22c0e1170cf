import { Readable } from "node:stream";
import { stringify } from "csv-stringify/sync";
import { createXlsxStream } from "./createXlsxStream.js";

export const SPREADSHEET_FORMATS = ["csv", "xlsx"];

const FORMULA_PREFIX = /^\s*[=+\-@＝＋－＠]/;
const CSV_OPTIONS = {
  record_delimiter: "windows",
  quoted_string: true,
  // A leading tab, which Excel does not show, keeps a formula as text.
  cast: { string: (text) => (FORMULA_PREFIX.test(text) ? `\t${text}` : text) },
};

async function* generateCsv({ columns, rowPages }) {
  // Excel needs the BOM to read UTF-8.
  yield stringify([columns.map(({ header }) => header)], { ...CSV_OPTIONS, bom: true });
  for await (const rows of rowPages) yield stringify(rows, CSV_OPTIONS);
}

/**
 * Returns the file of `table`, `{ sheetName, columns, rowPages }`, as a readable stream. A column is
 * `{ header, width, isDate? }`. `rowPages` is an (async) iterable of arrays of rows; a row holds a
 * string or null per column, and a date is a calendar date.
 */
export function createSpreadsheetStream(format, table) {
  return format === "csv"
    ? Readable.from(generateCsv(table), { objectMode: false })
    : createXlsxStream(table);
}
