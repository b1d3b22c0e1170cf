// The entry of a process of createProcessPool, which sends it one request at a time.
import { Worker } from "node:worker_threads";
import { ApiError } from "../../errors.js";

const { taskUrl, maxResidentBytes } = JSON.parse(process.argv[2]);

if (maxResidentBytes)
  new Worker(new URL("./memoryWatchdog.js", import.meta.url), {
    workerData: { maxResidentBytes },
  }).unref();

async function runTask(request) {
  try {
    const { default: handleRequest } = await import(taskUrl);
    return { result: await handleRequest(request) };
  } catch (error) {
    return error instanceof ApiError
      ? { apiError: error.toJSON() }
      : { errorStack: error.stack ?? String(error) };
  }
}

process.on("disconnect", () => process.exit());
process.on("message", async ({ request }) => {
  const outcome = await runTask(request);
  // The send fails only if the server has ended.
  process.send(
    { ...outcome, residentBytes: process.memoryUsage.rss() },
    (error) => error && process.exit(),
  );
});
