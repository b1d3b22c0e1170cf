import { MEGABYTE, MINUTE_MS } from "@stringline/domain/limits";
import { createProcessPool, ResourceLimitError } from "../processPool/createProcessPool.js";

const DEFAULT_LIMITS = { timeoutMs: 5 * MINUTE_MS, maxResidentBytes: 1024 * MEGABYTE };
const SUPPORTED_CONTENT_TYPES = [
  "application/pdf",
  "image/jpeg",
  "image/png",
  "image/webp",
  "image/tiff",
];

/**
 * Renders the pages of `{ inputPath, contentType }` into `outputDirectory`, in a child process that
 * is killed at either limit. Returns `{ pageCount, pages }`, each page `{ path, thumbnailPath, width,
 * height }`, or `{ errorCode }`: unsupported, password_protected, damaged or too_complex.
 */
export async function runPlanRenderer(request, limits) {
  if (!SUPPORTED_CONTENT_TYPES.includes(request.contentType)) return { errorCode: "unsupported" };
  const taskUrl = new URL("./renderPlan.js", import.meta.url);
  try {
    return await createProcessPool({ taskUrl, ...DEFAULT_LIMITS, ...limits }).runTask(request);
  } catch (error) {
    if (error instanceof ResourceLimitError) return { errorCode: "too_complex" };
    throw error;
  }
}
