import { pickProperties } from "@stringline/domain/collections";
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

/** Returns the due ops whose pending dependencies precede them in the same batch. */
function selectBatch({ opQueue, clock }, skippedIds, batchSize) {
  const nowMs = clock.now().getTime();
  const selectedOps = new Map();
  for (const op of opQueue.list()) {
    if (selectedOps.size === batchSize) break;
    const isUnblocked = op.dependsOn.every((id) => selectedOps.has(id) || !opQueue.get(id));
    if (isUnblocked && isDue(op, nowMs) && !skippedIds.has(op.id)) selectedOps.set(op.id, op);
  }
  return [...selectedOps.values()];
}

function shouldHalveBatch(error) {
  return error.code === "timeout" || error.status === 413 || error.status === 500;
}

/** Ops are immutable, so one that is no longer in the queue was corrected or discarded in flight. */
function listUnchangedOps(opQueue, ops) {
  return ops.filter((op) => opQueue.get(op.id) === op);
}

async function storeResponse({ opQueue, cache }, ops, { results, records }) {
  await cache.store(records);
  const resultsById = new Map(results.map((result) => [result.id, result]));
  const getError = (op) => resultsById.get(op.id).error;
  await opQueue.remove(ops.filter((op) => !getError(op)));

  const isWaiting = (op) => getError(op).code === "dependency_pending";
  const failedOps = listUnchangedOps(opQueue, ops);
  await opQueue.put(
    failedOps.filter((op) => !isWaiting(op)).map((op) => markRejected(op, getError(op))),
  );
  // A dependency that has left the queue unapplied was discarded, and must not block forever.
  const orphanedOps = listUnchangedOps(opQueue, failedOps).filter(
    (op) =>
      isWaiting(op) &&
      !opQueue.get(getError(op).details.opId) &&
      op.dependsOn.includes(getError(op).details.opId),
  );
  await opQueue.put(
    orphanedOps.map((op) => ({
      ...op,
      dependsOn: op.dependsOn.filter((id) => id !== getError(op).details.opId),
    })),
  );
  return listUnchangedOps(opQueue, failedOps);
}

/** Sends every op that is due. Throws an error that concerns the whole queue. */
export async function pushOps(workspace) {
  const { client, opQueue, clock, deviceId } = workspace;
  const skippedIds = new Set();
  let batchSize = MAX_BATCH_OPS;
  for (;;) {
    await workspace.waitForWrites();
    const ops = selectBatch(workspace, skippedIds, batchSize);
    if (ops.length === 0) return;
    let response;
    try {
      response = await postOps(client, {
        deviceId,
        sentAt: clock.now().toISOString(),
        ops: ops.map((op) => pickProperties(op, WIRE_FIELDS)),
      });
    } catch (error) {
      if (isQueueWideError(error)) throw error;
      if (ops.length > 1 && shouldHalveBatch(error)) {
        batchSize = Math.ceil(ops.length / 2);
        continue;
      }
      const markOp = error.status === 413 ? markRejected : markFailed;
      await opQueue.put(
        listUnchangedOps(opQueue, ops).map((op) => markOp(op, error, clock.now().getTime())),
      );
      if (!shouldHalveBatch(error) || error.code === "timeout") throw error;
      continue;
    }
    for (const waitingOp of await storeResponse(workspace, ops, response))
      skippedIds.add(waitingOp.id);
    batchSize = Math.min(batchSize * 2, MAX_BATCH_OPS);
  }
}
