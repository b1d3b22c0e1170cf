import { fork } from "node:child_process";
import { join } from "node:path";
import { MEGABYTE, MINUTE_MS } from "@stringline/domain/limits";
import pLimit from "p-limit";

// Layout runs in child processes, off the API's event loop. A process is reused, because loading
// and compiling pdfmake costs more than a typical render.

const ENTRY_PATH = join(import.meta.dirname, "renderProcess.js");
const NODE_OPTIONS = ["--max-old-space-size=1536", "--max-semi-space-size=16"];
const MAX_CONCURRENT_RENDERS = 2;
const RENDER_TIMEOUT_MS = 10 * MINUTE_MS;
const IDLE_TIMEOUT_MS = 30 * MINUTE_MS;
/** A process that has grown past this is ended, which returns its memory. */
const MAX_IDLE_RESIDENT_BYTES = 256 * MEGABYTE;

const limitRenders = pLimit(MAX_CONCURRENT_RENDERS);
const idleTimersByChild = new Map();

function removeIdleProcess(child) {
  clearTimeout(idleTimersByChild.get(child));
  idleTimersByChild.delete(child);
}

function acquireProcess() {
  const [idleChild] = idleTimersByChild.keys();
  if (idleChild) {
    removeIdleProcess(idleChild);
    return idleChild;
  }
  const child = fork(ENTRY_PATH, {
    execArgv: NODE_OPTIONS,
    stdio: ["ignore", "ignore", "inherit", "ipc"],
  });
  child.once("exit", () => removeIdleProcess(child));
  // Only the timer of a render in progress keeps this process alive. The child exits when it does.
  child.unref();
  child.channel?.unref();
  return child;
}

function releaseProcess(child) {
  const endProcess = () => {
    removeIdleProcess(child);
    child.kill();
  };
  idleTimersByChild.set(child, setTimeout(endProcess, IDLE_TIMEOUT_MS).unref());
}

async function exchangeMessage(child, request) {
  const { promise, resolve, reject } = Promise.withResolvers();
  const handleExit = (exitCode, signal) =>
    reject(new Error(`render process ended with ${signal ?? exitCode}`));
  const timer = setTimeout(() => child.kill("SIGKILL"), RENDER_TIMEOUT_MS);
  child.on("message", resolve).on("error", reject).on("exit", handleExit);
  child.send(request, (error) => error && reject(error));
  try {
    return await promise;
  } finally {
    clearTimeout(timer);
    child.off("message", resolve).off("error", reject).off("exit", handleExit);
  }
}

/** Renders `{ layout, data, imageSources, mediaDirectory }` to a temporary file of the media store. */
export function renderInPool(request) {
  return limitRenders(async () => {
    const child = acquireProcess();
    const { file, errorStack, residentBytes } = await exchangeMessage(child, request);
    if (errorStack || residentBytes > MAX_IDLE_RESIDENT_BYTES) child.kill();
    else releaseProcess(child);
    if (errorStack) throw new Error(`layout ${request.layout} failed to render: ${errorStack}`);
    return file;
  });
}
