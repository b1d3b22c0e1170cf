import { devNull } from "node:os";
import { MEGABYTE, MINUTE_MS } from "@stringline/domain/limits";
import { createProcessPool } from "../integrations/processPool/createProcessPool.js";

/** A process is reused, because loading and compiling pdfmake costs more than a typical render. */
export const renderPool = createProcessPool({
  taskUrl: new URL("./renderTask.js", import.meta.url),
  timeoutMs: 10 * MINUTE_MS,
  maxHeapBytes: 1536 * MEGABYTE,
  idleTimeoutMs: 30 * MINUTE_MS,
});

/** Starts and warms a render process unless one is running, so that the next PDF does not wait for it. */
export async function warmUpRenderPool() {
  if (!renderPool.hasProcess())
    await renderPool.runTask({ layout: "warmUp", imageSources: [], outputPath: devNull });
}
