import { AppError } from "../utils/Errors/AppError";
import { createHttpError } from "./client";

/** Android's HTTP client has no timeout, so a transfer is aborted after this long without progress. */
const IDLE_TIMEOUT_MS = 60_000;

async function runTransfer(transfer, onProgress) {
  const controller = new AbortController();
  let timer;
  function restartTimer() {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), IDLE_TIMEOUT_MS);
  }
  function handleProgress(fraction) {
    restartTimer();
    onProgress?.(fraction);
  }
  restartTimer();
  try {
    return await transfer({ signal: controller.signal, onProgress: handleProgress });
  } catch (cause) {
    if (cause instanceof AppError) throw cause;
    throw new AppError(controller.signal.aborted ? "timeout" : "offline", cause.message, { cause });
  } finally {
    clearTimeout(timer);
  }
}

/** Returns null for a proxy's or captive portal's HTML, and for truncated JSON. */
function parseBody(body) {
  try {
    return JSON.parse(body);
  } catch {
    return null;
  }
}

/** Posts the local file at `path` to `route` as multipart, and returns the response body. */
export async function uploadFile(client, files, { route, path, fields, onProgress }) {
  const request = { url: client.baseUrl + route, headers: client.headers, fields };
  const { status, body } = await runTransfer(
    (options) => files.uploadFile(path, { ...request, ...options }),
    onProgress,
  );
  const data = parseBody(body);
  if (status >= 300 || !data) throw createHttpError(status, data);
  return data;
}

/** Saves the response of `route` at the local `path`. */
export async function downloadFile(client, files, { route, path, onProgress }) {
  const request = { url: client.baseUrl + route, headers: client.headers };
  const { status } = await runTransfer(
    (options) => files.downloadFile(path, { ...request, ...options }),
    onProgress,
  );
  if (status >= 300)
    throw createHttpError(status, status === 404 ? { error: { code: "not_found" } } : null);
}
