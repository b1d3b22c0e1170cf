import { once } from "node:events";
import { Worker } from "node:worker_threads";
import pLimit from "p-limit";
import { ApiError } from "../../../errors.js";
import { createImportError } from "./importErrors.js";

const MAX_HEAP_MB = 512;
const TIMEOUT_MS = 20_000;
const RESOURCE_ERROR_CODES = ["ERR_WORKER_OUT_OF_MEMORY", "ABORT_ERR"];

const limitConcurrency = pLimit(2);

async function runWorker(path) {
  const worker = new Worker(new URL("importWorker.js", import.meta.url), {
    workerData: { path },
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
  });
  try {
    const [outcome] = await once(worker, "message", { signal: AbortSignal.timeout(TIMEOUT_MS) });
    return outcome;
  } catch (error) {
    if (!RESOURCE_ERROR_CODES.includes(error.code)) throw error;
    throw createImportError(
      "resource_limit",
      `parsing exceeded MAX_HEAP_MB ${MAX_HEAP_MB} or TIMEOUT_MS ${TIMEOUT_MS}`,
    );
  } finally {
    await worker.terminate();
  }
}

/**
 * Returns `{ sections, warnings }` from the CSV or XLSX file at `path`. Parsing runs in a worker
 * thread, which keeps it off the event loop and bounds its memory and time.
 */
export async function importChecklist(path) {
  const { checklist, error } = await limitConcurrency(runWorker, path);
  if (error) throw new ApiError(error.code, error.message, error.details);
  return checklist;
}
