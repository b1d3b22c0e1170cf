import { execFile } from "node:child_process";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { MEGABYTE, MINUTE_MS } from "@stringline/domain/limits";

const RENDERER_PATH = join(import.meta.dirname, "renderPlan.js");
const DEFAULT_LIMITS = { timeoutMs: 5 * MINUTE_MS, maxMemoryBytes: 1024 * MEGABYTE };
const SUPPORTED_CONTENT_TYPES = [
  "application/pdf",
  "image/jpeg",
  "image/png",
  "image/webp",
  "image/tiff",
];

/**
 * Renders the pages of `inputPath` into `outputDirectory`, in a child process that is killed at
 * either limit. Returns `{ pageCount, pages }`, each page `{ path, thumbnailPath, width, height }`,
 * or `{ errorCode }`: unsupported, password_protected, damaged or too_complex.
 */
export async function runPlanRenderer({ inputPath, contentType, outputDirectory }, limits) {
  if (!SUPPORTED_CONTENT_TYPES.includes(contentType)) return { errorCode: "unsupported" };
  const { timeoutMs, maxMemoryBytes } = { ...DEFAULT_LIMITS, ...limits };
  const resultPath = join(outputDirectory, "result.json");
  const request = JSON.stringify({
    inputPath,
    contentType,
    outputDirectory,
    resultPath,
    maxMemoryBytes,
  });
  try {
    // The child parses an untrusted file, so it gets none of the server's environment.
    await promisify(execFile)(process.execPath, [RENDERER_PATH, request], {
      timeout: timeoutMs,
      killSignal: "SIGKILL",
      env: {},
    });
  } catch (error) {
    // Another signal, such as SIGTERM at shutdown, says nothing about the file, so the job retries.
    if (["SIGKILL", "SIGABRT", "SIGSEGV"].includes(error.signal))
      return { errorCode: "too_complex" };
    throw error;
  }
  return JSON.parse(await readFile(resultPath, "utf8"));
}
