import { indexBy, pickProperties } from "@stringline/domain/collections";
import { MAX_BATCH_OPS } from "@stringline/domain/limits";
import { postOps } from "../api/sync";
import { isDue, isQueueWideError, markFailed, markRejected } from "./opStates";

const WIRE_FIELDS = [
  "id",
  "entity",
  "recordId",
  "op",
  "payload",
  "updatedAt",
  "baseVersion",
  "dependsOn",
];
/** In characters of payload JSON: what a weak signal carries within the request's timeout. */
const MAX_BATCH_LENGTH = 500_000;
/** When this many single ops fail in a row, the fault is the server's and the push ends. */
const MAX_CONSECUTIVE_FAILURES = 5;

/** Returns the due ops whose pending dependencies precede them, and which share one `clockShiftMs`. */
function selectBatch({ opQueue, clock }, skippedIds, batchSize) {
  const nowMs = clock.now().getTime();
  const selectedOps = new Map();
  let batchLength = 0;
  for (const op of opQueue.list()) {
    const isUnblocked = op.dependsOn.every((id) => selectedOps.has(id) || !opQueue.get(id));
    if (!isUnblocked || !isDue(op, nowMs) || skippedIds.has(op.id)) continue;
    batchLength += JSON.stringify(op.payload).length;
    const [firstOp] = selectedOps.values();
    if (firstOp && (batchLength > MAX_BATCH_LENGTH || op.clockShiftMs !== firstOp.clockShiftMs))
      break;
    selectedOps.set(op.id, op);
    if (selectedOps.size === batchSize) break;
  }
  return [...selectedOps.values()];
}

function shouldHalveBatch(error) {
  return error.code === "timeout" || error.status === 413 || error.status === 500;
}

/** Ops are immutable, so one that is no longer in the queue was changed or discarded in flight. */
function markUnchangedOps(opQueue, ops, markOp) {
  return opQueue.put(ops.filter((op) => opQueue.get(op.id) === op).map(markOp));
}

/** Returns the ops that wait for a dependency which is still in the queue. */
async function storeResponse({ opQueue, cache, unsentWork }, ops, { results, records }) {
  // Records first: a crash before the ops are removed causes only a replay.
  await cache.store(records);
  const resultsById = indexBy(results);
  const getError = (op) => resultsById.get(op.id).error;
  await opQueue.remove(ops.filter((op) => !getError(op)));

  const isWaiting = (op) => getError(op)?.code === "dependency_pending";
  const getMissingId = (op) => getError(op).details.opId;
  // A dependency that left the queue unapplied was discarded, or its write was interrupted.
  const isOrphan = (op) => isWaiting(op) && !opQueue.get(getMissingId(op));
  const isReleasable = (op) => isOrphan(op) && op.dependsOn.includes(getMissingId(op));
  const isRefused = (op) => getError(op) && (!isWaiting(op) || (isOrphan(op) && !isReleasable(op)));
  await markUnchangedOps(opQueue, ops.filter(isRefused), (op) => markRejected(op, getError(op)));
  const missingIds = ops.filter(isReleasable).map(getMissingId);
  await unsentWork.releaseDependents(missingIds);
  return missingIds.length > 0 ? [] : ops.filter(isWaiting);
}

/** `sentAt` reads the clock as it was set when `ops` were made, so that the server's shift suits them. */
function sendBatch({ client, clock, deviceId }, ops) {
  return postOps(client, {
    deviceId,
    sentAt: new Date(clock.now().getTime() - (ops[0].clockShiftMs ?? 0)).toISOString(),
    ops: ops.map((op) => pickProperties(op, WIRE_FIELDS)),
  });
}

/** Sends every op that is due. Throws an error that concerns the whole queue. */
export async function pushOps(workspace) {
  const { opQueue, clock, engine, pendingWrites } = workspace;
  const skippedIds = new Set();
  let batchSize = MAX_BATCH_OPS;
  let failureCount = 0;
  while (!engine.isStopped) {
    engine.recordClockAdjustment();
    const ops = await pendingWrites.runWhenIdle(() =>
      selectBatch(workspace, skippedIds, batchSize),
    );
    if (ops.length === 0) return;
    let response;
    try {
      response = await sendBatch(workspace, ops);
    } catch (error) {
      if (isQueueWideError(error)) throw error;
      if (ops.length > 1 && shouldHalveBatch(error)) {
        batchSize = Math.ceil(ops.length / 2);
        continue;
      }
      const markOp = error.status === 413 ? markRejected : markFailed;
      await markUnchangedOps(opQueue, ops, (op) => markOp(op, error, clock.now().getTime()));
      failureCount += 1;
      const mayBeOpFault = error.status === 413 || error.status === 500;
      if (!mayBeOpFault || failureCount === MAX_CONSECUTIVE_FAILURES) throw error;
      skippedIds.add(ops[0].id);
      continue;
    }
    for (const waitingOp of await storeResponse(workspace, ops, response))
      skippedIds.add(waitingOp.id);
    failureCount = 0;
    batchSize = Math.min(batchSize * 2, MAX_BATCH_OPS);
  }
}
