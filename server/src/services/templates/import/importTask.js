import { readFile } from "node:fs/promises";
import { fileTypeFromBuffer } from "file-type";
import { createImportError } from "./importErrors.js";
import { parseChecklist } from "./parseChecklist.js";
import { readCsv } from "./readCsv.js";
import { readXlsx } from "./readXlsx.js";

const ZIP_SIGNATURE = "PK\x03\x04";

/** The format follows the content, because a phone uploads the file without its name. */
async function readSheets(bytes) {
  if (bytes.toString("latin1", 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE) return readXlsx(bytes);
  try {
    return readCsv(bytes);
  } catch (error) {
    const fileType = await fileTypeFromBuffer(bytes);
    throw fileType
      ? createImportError("unsupported_format", `file type ${fileType.mime} is not CSV or XLSX`)
      : error;
  }
}

export default async function parseChecklistFile({ path }) {
  return parseChecklist(await readSheets(await readFile(path)));
}
