import { randomUUID } from "node:crypto";
import { groupBy } from "@stringline/domain/collections";

// An op's outcome is `{ status, output }`. `output` is what its handler returned for later ops, such
// as the version of a saved template.

const DEFAULT_OUTCOME = { status: "applied" };

function addOutcomes(outcomesById, receipts) {
  for (const { opIds, outcomes } of receipts)
    for (const id of opIds) outcomesById.set(id, outcomes[id] ?? DEFAULT_OUTCOME);
}

function listDependencyIds({ dependsOn = [], payload: { templateSaveOpId } }) {
  return templateSaveOpId ? [...dependsOn, templateSaveOpId] : dependsOn;
}

/** Returns, by id, the outcomes of the finished ops among `ops` and those that they depend on. */
export async function loadAppliedOps(batch, ops) {
  const recordIds = new Set(ops.map((op) => op.recordId));
  await batch.loadBy("opReceipt", "recordId", recordIds);
  const outcomesById = new Map();
  addOutcomes(
    outcomesById,
    batch.listAll("opReceipt").filter(({ recordId }) => recordIds.has(recordId)),
  );

  // What remains are dependencies on other records' ops from earlier batches.
  const missingIds = new Set();
  for (const op of ops)
    for (const id of listDependencyIds(op)) if (!outcomesById.has(id)) missingIds.add(id);
  for (const op of ops) missingIds.delete(op.id);
  if (missingIds.size > 0) {
    addOutcomes(
      outcomesById,
      await batch
        .createQuery("opReceipt")
        .andWhere("record.opIds && :missingIds", { missingIds: [...missingIds] })
        .getMany(),
    );
  }
  return outcomesById;
}

/** Stages the receipts of `ops`, which this batch finished. */
export function saveAppliedOps(batch, ops, outcomesById) {
  for (const [recordId, recordOps] of groupBy(ops, (op) => op.recordId)) {
    const opIds = recordOps.map((op) => op.id);
    const outcomes = {};
    for (const id of opIds) {
      const outcome = outcomesById.get(id);
      if (outcome.status !== DEFAULT_OUTCOME.status || outcome.output) outcomes[id] = outcome;
    }
    batch.create("opReceipt", { id: randomUUID(), recordId, opIds, outcomes });
  }
}
