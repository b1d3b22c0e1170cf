import { randomUUID } from "node:crypto";
import { groupBy } from "@stringline/domain/collections";
import { ApiError } from "../../errors.js";
import { RecordSet } from "../records/RecordSet.js";
import { runWriteBatch } from "../records/runWriteBatch.js";
import { loadAppliedOps, saveAppliedOps } from "./appliedOps.js";
import { readFeedEntries } from "./feed.js";
import { parseOps } from "./parseOps.js";

const TEMPLATE_SOURCE = { entity: "inspection", property: "templateId" };

/** What nearly every batch from the field needs. */
function listLookups(ops) {
  const inspectionIds = new Set(
    ops
      .filter(({ entity }) => entity === "inspection" || entity === "itemResult")
      .map((op) => op.recordId),
  );
  return [
    { entity: "opReceipt", property: "recordId", values: ops.map((op) => op.recordId) },
    { entity: "inspection", property: "id", values: inspectionIds },
    { entity: "attachment", property: "parentId", values: inspectionIds },
    { entity: "template", property: "id", source: TEMPLATE_SOURCE, values: inspectionIds },
  ];
}

function applyOp(batch, op, appliedOps) {
  const pendingId = op.dependsOn?.find((dependencyId) => !appliedOps.has(dependencyId));
  if (pendingId)
    throw new ApiError("dependency_pending", `op ${pendingId} has not been applied`, {
      opId: pendingId,
    });
  op.hasConflict = false;
  const output = batch.applyAtomically(() => op.apply(batch, op, appliedOps));
  return { status: op.hasConflict ? "conflict" : "applied", output };
}

async function applyParsedOps(batch, ops, validOps) {
  const appliedOps = await loadAppliedOps(batch, validOps);
  for (const [handler, handlerOps] of groupBy(validOps, (op) => op.handler))
    await handler.load(batch, handlerOps, validOps);

  const finishedOps = [];
  const results = ops.map((op) => {
    try {
      if (op.error) throw op.error;
      if (!appliedOps.has(op.id)) {
        appliedOps.set(op.id, applyOp(batch, op, appliedOps));
        finishedOps.push(op);
      }
      return { id: op.id, status: appliedOps.get(op.id).status };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return { id: op.id, status: "rejected", error };
    }
  });
  saveAppliedOps(batch, finishedOps, appliedOps);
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
    async (batch) => ({ batch, results: await applyParsedOps(batch, ops, validOps) }),
    { lookups: listLookups(validOps), isRepeatable: true },
  );
  // Read after commit, so that the organisation's lock is not held meanwhile.
  const recordSet = new RecordSet(context, context.dataSource.manager, batch.cache);
  return { results, records: await readFeedEntries(recordSet, listTouchedRecords(batch, ops)) };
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
