// A worker thread of processEntry.js. Canvas and image memory is outside the V8 heap, where
// --max-old-space-size does not apply, and a task can block the main thread.
import { workerData } from "node:worker_threads";

const POLL_INTERVAL_MS = 25;

setInterval(() => {
  if (process.memoryUsage.rss() > workerData.maxResidentBytes) process.kill(process.pid, "SIGKILL");
}, POLL_INTERVAL_MS);
