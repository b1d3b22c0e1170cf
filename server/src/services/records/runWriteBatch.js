import { isLapsed } from "@stringline/domain/plan";
import { ApiError } from "../../errors.js";
import { enqueueWrite } from "./writeQueue.js";
import { WriteTransaction } from "./WriteTransaction.js";

export function assertPlanActive({ organisation, clock }) {
  if (isLapsed(organisation, clock.now()))
    throw new ApiError("plan_lapsed", `plan of organisation ${organisation.id} has lapsed`);
}

/** Runs `stageChanges(batch)` within the open transaction of `manager`, and saves the batch. */
export async function writeInTransaction(context, manager, stageChanges) {
  const transaction = new WriteTransaction(context, manager);
  await transaction.lockCounter();
  const result = await transaction.runBatch(context, stageChanges);
  await transaction.save();
  return result;
}

/**
 * The one way to change an organisation's records. The counter row stays locked until commit, so
 * change sequences become visible in order. `stageChanges(batch)` must do no file or network I/O.
 *
 *   lookups       what to load in the lock's round trip; see recordLookups.js
 *   isRepeatable  lets the batch share a transaction. `stageChanges` must then reach records only
 *                 through the batch, and have no second effect if it runs again after a commit
 */
export async function runWriteBatch(
  context,
  stageChanges,
  { allowLapsed = false, lookups = [], isRepeatable = false } = {},
) {
  if (!allowLapsed) assertPlanActive(context);
  return enqueueWrite({ context, stageChanges, lookups, isRepeatable });
}

/** Returns the context in which a job acts on an organisation, or null if it no longer exists. */
export async function createSystemContext(dependencies, orgId) {
  const organisation = await dependencies.dataSource.manager.findOneBy("organisation", {
    id: orgId,
  });
  return organisation && { ...dependencies, organisation };
}
