import { MEGABYTE } from "@stringline/domain/limits";
import {
  createProcessPool,
  ResourceLimitError,
} from "../../../integrations/processPool/createProcessPool.js";
import { createImportError } from "./importErrors.js";

const MAX_HEAP_BYTES = 512 * MEGABYTE;
const TIMEOUT_MS = 20_000;

const pool = createProcessPool({
  taskUrl: new URL("./importTask.js", import.meta.url),
  timeoutMs: TIMEOUT_MS,
  maxHeapBytes: MAX_HEAP_BYTES,
});

/** Returns `{ sections, warnings }` from the CSV or XLSX file at `path`, parsed in a child process. */
export async function importChecklist(path) {
  try {
    return await pool.runTask({ path });
  } catch (error) {
    if (!(error instanceof ResourceLimitError)) throw error;
    throw createImportError(
      "resource_limit",
      `parsing exceeded MAX_HEAP_BYTES ${MAX_HEAP_BYTES} or TIMEOUT_MS ${TIMEOUT_MS}`,
    );
  }
}
