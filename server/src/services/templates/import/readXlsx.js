import { MAX_SPREADSHEET_UNZIPPED_BYTES } from "@stringline/domain/limits";
import readExcelFile from "read-excel-file/node";
import { Parse } from "unzipper-esm";
import { ApiError } from "../../../errors.js";
import { createImportError } from "./importErrors.js";

/** Counts the inflated bytes too, because an entry's declared size may be absent or wrong. */
function assertUnzippedSize(bytes) {
  const { promise, resolve, reject } = Promise.withResolvers();
  const parser = Parse().on("error", reject).on("close", resolve);
  let declaredBytes = 0;
  let inflatedBytes = 0;

  function checkSize(entry) {
    if (Math.max(declaredBytes, inflatedBytes) <= MAX_SPREADSHEET_UNZIPPED_BYTES) return;
    entry.pause();
    reject(
      createImportError(
        "unzipped_too_large",
        `unzipped size exceeds MAX_SPREADSHEET_UNZIPPED_BYTES ${MAX_SPREADSHEET_UNZIPPED_BYTES}`,
      ),
    );
  }

  parser.on("entry", (entry) => {
    declaredBytes += entry.vars.uncompressedSize;
    entry.on("error", reject).on("data", (chunk) => {
      inflatedBytes += chunk.length;
      checkSize(entry);
    });
    checkSize(entry);
  });
  parser.end(bytes);
  return promise;
}

function formatCell(value) {
  return value instanceof Date ? value.toISOString().slice(0, 10) : String(value ?? "");
}

/** Returns `{ name, rows }` for each sheet; a row is an array of strings. */
export async function readXlsx(bytes) {
  try {
    await assertUnzippedSize(bytes);
    const sheets = await readExcelFile(bytes);
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((row) => row.map(formatCell)),
    }));
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw createImportError("damaged_workbook", `workbook cannot be parsed: ${error.message}`);
  }
}
