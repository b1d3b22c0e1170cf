import { getHeapStatistics } from "node:v8";
import { ApiError } from "../../src/errors.js";

const ACTIONS = {
  describeProcess: () => ({
    processId: process.pid,
    databaseUrl: process.env.DATABASE_URL ?? null,
  }),
  throwApiError() {
    throw new ApiError("invalid_input", "row 3 is empty", { row: 3 });
  },
  throwTypeError() {
    throw new TypeError("value is not a row");
  },
  blockThread: () => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0),
  getHeapLimit: () => getHeapStatistics().heap_size_limit,
  terminateProcess: () => new Promise(() => process.kill(process.pid, "SIGTERM")),
};

export default function runAction(name) {
  return ACTIONS[name]();
}
