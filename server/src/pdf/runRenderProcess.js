import { spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { text } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";
import pLimit from "p-limit";

const ENTRY_PATH = join(import.meta.dirname, "renderProcess.js");
const MAX_CONCURRENT_RENDERS = 2;
const MAX_HEAP_MEGABYTES = 1536;
const TIMEOUT_MS = 10 * 60_000;

const limitRenders = pLimit(MAX_CONCURRENT_RENDERS);

/**
 * Renders `request` in a child process, which keeps layout off the API's event loop and returns its
 * memory on exit. `consumePdf` receives the output stream; the output is whole only if this resolves.
 */
export function runRenderProcess(request, consumePdf) {
  return limitRenders(async () => {
    const child = spawn(
      process.execPath,
      [`--max-old-space-size=${MAX_HEAP_MEGABYTES}`, "--max-semi-space-size=16", ENTRY_PATH],
      { timeout: TIMEOUT_MS, killSignal: "SIGKILL" },
    );
    const results = await Promise.allSettled([
      once(child, "close"),
      text(child.stderr),
      consumePdf(child.stdout),
      pipeline([JSON.stringify(request)], child.stdin),
    ]);
    const [, errorOutput, consumption] = results;
    if (consumption.status === "rejected") throw consumption.reason;
    if (child.exitCode !== 0)
      throw new Error(
        `render process ended with ${child.signalCode ?? child.exitCode}: ${errorOutput.value}`,
      );
  });
}
