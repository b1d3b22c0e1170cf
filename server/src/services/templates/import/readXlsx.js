import { MAX_SPREADSHEET_UNZIPPED_BYTES } from "@stringline/domain/limits";
import readExcelFile from "read-excel-file/node";
import { Parse } from "unzipper-esm";
import { ApiError } from "../../../errors.js";
import { createImportError } from "./importErrors.js";
import { createSheetSizeCheck } from "./sheetSize.js";

function assertUnzippedSize(sizeBytes) {
  if (sizeBytes > MAX_SPREADSHEET_UNZIPPED_BYTES)
    throw createImportError(
      "unzipped_too_large",
      `unzipped size exceeds MAX_SPREADSHEET_UNZIPPED_BYTES ${MAX_SPREADSHEET_UNZIPPED_BYTES}`,
    );
}

/** Counts the inflated bytes too, because an entry's declared size may be absent or wrong. */
function assertWorkbookSize(bytes) {
  const { promise, resolve, reject } = Promise.withResolvers();
  const parser = Parse().on("error", reject).on("close", resolve);
  let declaredBytes = 0;
  let inflatedBytes = 0;

  async function checkEntry(entry) {
    declaredBytes += entry.vars.uncompressedSize;
    assertUnzippedSize(declaredBytes);
    const checkSheetSize = entry.path.includes("worksheets/") ? createSheetSizeCheck() : null;
    for await (const chunk of entry.iterator({ destroyOnReturn: false })) {
      inflatedBytes += chunk.length;
      assertUnzippedSize(inflatedBytes);
      checkSheetSize?.(chunk);
    }
  }

  const entryChecks = [];
  parser.on("entry", (entry) => {
    const entryCheck = checkEntry(entry.on("error", reject));
    entryChecks.push(entryCheck);
    entryCheck.catch(reject);
  });
  parser.end(bytes);
  return promise.then(() => Promise.all(entryChecks));
}

function formatCell(value) {
  return value instanceof Date ? value.toISOString().slice(0, 10) : String(value ?? "");
}

/** Returns `{ name, rows }` for each sheet; a row is an array of strings. */
export async function readXlsx(bytes) {
  try {
    await assertWorkbookSize(bytes);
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
