import { fork } from "node:child_process";
import { join } from "node:path";
import { MEGABYTE } from "@stringline/domain/limits";
import pLimit from "p-limit";
import { ApiError } from "../../errors.js";

const ENTRY_PATH = join(import.meta.dirname, "processEntry.js");
const YOUNG_GENERATION_OPTIONS = ["--min-semi-space-size=16", "--max-semi-space-size=16"];
/** Another signal, such as SIGTERM at shutdown, says nothing about the request. */
const LIMIT_SIGNALS = ["SIGKILL", "SIGABRT", "SIGSEGV"];
/** A process that has grown past this is not reused, which returns its memory. */
const MAX_IDLE_RESIDENT_BYTES = 320 * MEGABYTE;

/** A task passed its time or memory limit, or crashed its process. */
export class ResourceLimitError extends Error {}

function startProcess({ taskUrl, maxHeapBytes, maxResidentBytes }) {
  const heapOptions = maxHeapBytes ? [`--max-old-space-size=${maxHeapBytes / MEGABYTE}`] : [];
  const child = fork(ENTRY_PATH, [JSON.stringify({ taskUrl, maxResidentBytes })], {
    execArgv: [...heapOptions, ...YOUNG_GENERATION_OPTIONS],
    // A task may parse an untrusted file, so it gets none of the server's settings. This one limits
    // the fragmentation of glibc's allocator, as sharp advises.
    env: { MALLOC_ARENA_MAX: "2" },
    stdio: ["ignore", "ignore", "inherit", "ipc"],
  });
  // Only the timer of a task in progress keeps this process alive. The child exits when it does.
  child.unref();
  child.channel?.unref();
  return child;
}

async function exchangeMessage(child, request, { taskUrl, timeoutMs }) {
  const { promise, resolve, reject } = Promise.withResolvers();
  function handleExit(exitCode, signal) {
    const ExitError = LIMIT_SIGNALS.includes(signal) ? ResourceLimitError : Error;
    reject(new ExitError(`process of task ${taskUrl} ended with ${signal ?? exitCode}`));
  }
  const timer = setTimeout(() => child.kill("SIGKILL"), timeoutMs);
  child.on("message", resolve).on("error", reject).on("exit", handleExit);
  // A send fails when the child has ended, which handleExit reports with the cause.
  child.send({ request }, (error) => error && child.kill());
  try {
    return await promise;
  } finally {
    clearTimeout(timer);
    child.off("message", resolve).off("error", reject).off("exit", handleExit);
  }
}

/**
 * Returns `{ runTask, hasProcess }`. `runTask(request)` calls the default export of the module at `taskUrl` in a
 * child process, off the event loop, and returns its result. Both cross as JSON, and an ApiError
 * crosses as itself. It throws ResourceLimitError past `timeoutMs`, `maxHeapBytes` or
 * `maxResidentBytes`. A process is reused within `idleTimeoutMs`, or else serves one request.
 */
export function createProcessPool({ maxProcessCount = 2, idleTimeoutMs, ...options }) {
  const limitConcurrency = pLimit(maxProcessCount);
  const idleTimersByChild = new Map();

  function removeIdleProcess(child) {
    clearTimeout(idleTimersByChild.get(child));
    idleTimersByChild.delete(child);
    return child;
  }

  function acquireProcess() {
    // The most recently used process has the most compiled code, and the others can then expire.
    const idleChild = [...idleTimersByChild.keys()].at(-1);
    if (idleChild) return removeIdleProcess(idleChild);
    const child = startProcess(options);
    return child.once("exit", () => removeIdleProcess(child));
  }

  function releaseProcess(child) {
    const timer = setTimeout(() => removeIdleProcess(child).kill(), idleTimeoutMs);
    idleTimersByChild.set(child, timer.unref());
  }

  async function runInProcess(request) {
    const child = acquireProcess();
    const { result, apiError, errorStack, residentBytes } = await exchangeMessage(
      child,
      request,
      options,
    );
    if (idleTimeoutMs && !errorStack && residentBytes <= MAX_IDLE_RESIDENT_BYTES)
      releaseProcess(child);
    else child.kill();
    if (apiError) throw new ApiError(apiError.code, apiError.message, apiError.details);
    if (errorStack) throw new Error(`task ${options.taskUrl} failed: ${errorStack}`);
    return result;
  }

  return {
    runTask: (request) => limitConcurrency(runInProcess, request),
    hasProcess: () =>
      idleTimersByChild.size + limitConcurrency.activeCount + limitConcurrency.pendingCount > 0,
  };
}
