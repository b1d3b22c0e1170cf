import { MEGABYTE, MINUTE_MS } from "@stringline/domain/limits";
import { expect, test } from "vitest";
import { ApiError } from "../../src/errors.js";
import {
  createProcessPool,
  ResourceLimitError,
} from "../../src/integrations/processPool/createProcessPool.js";

function createPool(options) {
  const taskUrl = new URL("./sampleTask.js", import.meta.url);
  return createProcessPool({ taskUrl, timeoutMs: MINUTE_MS, ...options });
}

async function countProcesses(pool, taskCount) {
  const results = await Promise.all(
    Array.from({ length: taskCount }, () => pool.runTask("describeProcess")),
  );
  return new Set(results.map(({ processId }) => processId)).size;
}

test("gives a task none of the server's environment", async () => {
  expect(await createPool().runTask("describeProcess")).toMatchObject({ databaseUrl: null });
});

test("starts a process per request without idleTimeoutMs", async () => {
  expect(await countProcesses(createPool(), 3)).toBe(3);
});

test("reuses at most maxProcessCount processes with idleTimeoutMs", async () => {
  expect(await countProcesses(createPool({ idleTimeoutMs: MINUTE_MS }), 5)).toBe(2);
});

test("rethrows an ApiError with its code and details", async () => {
  const error = await createPool()
    .runTask("throwApiError")
    .catch((reason) => reason);

  expect(error).toBeInstanceOf(ApiError);
  expect(error).toMatchObject({ code: "invalid_input", details: { row: 3 } });
});

test("reports another error with its stack", async () => {
  await expect(createPool().runTask("throwTypeError")).rejects.toThrow(
    /TypeError: value is not a row\n\s+at /,
  );
});

test.each([{ timeoutMs: 200 }, { maxResidentBytes: MEGABYTE }])(
  "throws ResourceLimitError at %o",
  async (limits) => {
    await expect(createPool(limits).runTask("blockThread")).rejects.toThrow(ResourceLimitError);
  },
);

test("limits the heap to maxHeapBytes and the young generation", async () => {
  const pool = createPool({ maxHeapBytes: 64 * MEGABYTE });

  expect(await pool.runTask("getHeapLimit")).toBeLessThanOrEqual(128 * MEGABYTE);
});

test("serves the next request after a process is terminated", async () => {
  const pool = createPool({ idleTimeoutMs: MINUTE_MS, maxProcessCount: 1 });

  await expect(pool.runTask("terminateProcess")).rejects.not.toBeInstanceOf(ResourceLimitError);

  expect(await countProcesses(pool, 1)).toBe(1);
});
