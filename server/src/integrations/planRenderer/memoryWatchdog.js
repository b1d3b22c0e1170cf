// A worker thread of renderPlan.js. Canvas and image memory is outside the V8 heap, where
// --max-old-space-size does not apply, and the main thread is blocked while it draws.
import { workerData } from "node:worker_threads";

const POLL_INTERVAL_MS = 25;

setInterval(() => {
  if (process.memoryUsage.rss() > workerData.maxMemoryBytes) process.kill(process.pid, "SIGKILL");
}, POLL_INTERVAL_MS);
