import { randomUUID } from "node:crypto";
import { groupBy } from "@stringline/domain/collections";
import { ApiError } from "../../errors.js";
import { runWriteBatch } from "../records/runWriteBatch.js";
import { insertAppliedOps, loadAppliedOps } from "./appliedOps.js";
import { readFeedEntries } from "./feed.js";
import { parseOps } from "./parseOps.js";

/** Returns the applied ops, having also loaded what nearly every batch from the field needs. */
async function preloadBatch(batch, ops) {
  const inspectionIds = ops
    .filter(({ entity }) => entity === "inspection" || entity === "itemResult")
    .map((op) => op.recordId);
  const [appliedOps] = await Promise.all([
    loadAppliedOps(batch, ops),
    batch.load("inspection", inspectionIds),
    batch.loadBy("attachment", "parentId", inspectionIds),
  ]);
  return appliedOps;
}

function applyOp(batch, op, appliedOps) {
  const pendingId = op.dependsOn?.find((dependencyId) => !appliedOps.has(dependencyId));
  if (pendingId)
    throw new ApiError("dependency_pending", `op ${pendingId} has not been applied`, {
      opId: pendingId,
    });
  const output = batch.applyAtomically(() => op.apply(batch, op, appliedOps));
  return { id: op.id, status: op.hasConflict ? "conflict" : "applied", output };
}

async function applyParsedOps(batch, ops, validOps, appliedOps) {
  for (const [handler, handlerOps] of groupBy(validOps, (op) => op.handler))
    await handler.load(batch, handlerOps, validOps);

  const newAppliedOps = [];
  const results = ops.map((op) => {
    try {
      if (op.error) throw op.error;
      if (!appliedOps.has(op.id)) {
        const appliedOp = applyOp(batch, op, appliedOps);
        appliedOps.set(op.id, appliedOp);
        newAppliedOps.push(appliedOp);
      }
      return { id: op.id, status: appliedOps.get(op.id).status };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return { id: op.id, status: "rejected", error };
    }
  });
  if (newAppliedOps.length > 0) batch.addStatement(() => insertAppliedOps(batch, newAppliedOps));
  return results;
}

/** The target of each op, replayed or rejected ones included, and everything else that changed. */
function listTouchedRecords(batch, ops) {
  const targets = ops
    .filter((op) => !op.error)
    .map((op) => op.handler.getTarget?.(batch, op) ?? { entity: op.entity, id: op.recordId });
  return [
    ...targets,
    ...batch.listChanges().map(({ entity, after }) => ({ entity, id: after.id })),
  ];
}

/** Applies a batch of ops in order, in one transaction. Returns `{ results, records }`. */
export async function applyOps(context, request) {
  const ops = parseOps(context, request);
  const validOps = ops.filter((op) => !op.error);
  const { batch, results } = await runWriteBatch(
    context,
    async (batch, appliedOps) => ({
      batch,
      results: await applyParsedOps(batch, ops, validOps, appliedOps),
    }),
    { preload: (batch) => preloadBatch(batch, validOps) },
  );
  // Read after commit, so that the organisation's lock is not held meanwhile.
  batch.manager = context.dataSource.manager;
  return { results, records: await readFeedEntries(batch, listTouchedRecords(batch, ops)) };
}

/** Applies the write of a resource route as a batch of one op, and throws its rejection. */
export async function applySingleOp(
  context,
  { id = randomUUID(), entity, recordId, op = "upsert", payload, baseVersion },
) {
  const now = context.clock.now().toISOString();
  const ops = [{ id, entity, recordId, op, payload, baseVersion, updatedAt: now }];
  const { results } = await applyOps(context, { deviceId: "api", sentAt: now, ops });
  if (results[0].error) throw results[0].error;
}
