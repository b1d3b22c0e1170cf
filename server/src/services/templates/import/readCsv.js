import { CsvError, parse } from "csv-parse/sync";
import { findHeader, MAX_HEADER_ROW_NUMBER } from "./columns.js";
import { createImportError } from "./importErrors.js";
import { assertSheetSize, MAX_ROW_COUNT } from "./sheetSize.js";

const DELIMITERS = [",", ";", "\t", "|"];
const PARSE_OPTIONS = {
  bom: true,
  relax_column_count: true,
  relax_quotes: true,
  record_delimiter: ["\r\n", "\n", "\r"],
};
const UNDECODABLE_PATTERN = /[\0\uFFFD]/;

/** An upper bound of the cell count, whichever delimiter applies. */
function countDelimiters(bytes) {
  const codes = DELIMITERS.map((delimiter) => delimiter.charCodeAt(0));
  return bytes.reduce((count, byte) => count + Number(codes.includes(byte)), 0);
}

/** Returns the delimiter with which the header names the most known columns. */
function chooseDelimiter(bytes) {
  const columnCounts = DELIMITERS.map((delimiter) => {
    const rows = parse(bytes, {
      ...PARSE_OPTIONS,
      delimiter,
      to: MAX_HEADER_ROW_NUMBER,
      skip_records_with_error: true,
    });
    return findHeader(rows)?.columnCount ?? 0;
  });
  return DELIMITERS[columnCounts.indexOf(Math.max(...columnCounts))];
}

function parseRows(bytes, delimiter) {
  try {
    return parse(bytes, { ...PARSE_OPTIONS, delimiter, to: MAX_ROW_COUNT + 1 });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw createImportError("unclosed_quote", error.message, { row: error.records + 1 });
  }
}

/** Returns the file as one sheet, `{ rows, delimiter }`; a row is an array of strings. */
export function readCsv(bytes) {
  assertSheetSize({ cellCount: countDelimiters(bytes) });
  const delimiter = chooseDelimiter(bytes);
  const rows = parseRows(bytes, delimiter);
  assertSheetSize({ rowCount: rows.length });
  const row = rows.findIndex((cells) => cells.some((cell) => UNDECODABLE_PATTERN.test(cell))) + 1;
  if (row > 0)
    throw createImportError("invalid_encoding", `row ${row} is not valid UTF-8`, { row });
  return [{ rows, delimiter }];
}
