import { isLapsed } from "@stringline/domain/plan";
import pLimit from "p-limit";
import { ApiError, createNotFoundError } from "../../errors.js";
import { WriteBatch } from "./WriteBatch.js";

/** One transaction holds the counter's lock and one waits for it; the rest hold no connection. */
const MAX_CONNECTIONS_PER_ORGANISATION = 2;

const limitersByOrgId = new Map();

async function limitByOrganisation(orgId, task) {
  if (!limitersByOrgId.has(orgId))
    limitersByOrgId.set(orgId, { limit: pLimit(MAX_CONNECTIONS_PER_ORGANISATION), taskCount: 0 });
  const limiter = limitersByOrgId.get(orgId);
  limiter.taskCount += 1;
  try {
    return await limiter.limit(task);
  } finally {
    limiter.taskCount -= 1;
    if (limiter.taskCount === 0) limitersByOrgId.delete(orgId);
  }
}

export function assertPlanActive({ organisation, clock }) {
  if (isLapsed(organisation, clock.now()))
    throw new ApiError("plan_lapsed", `plan of organisation ${organisation.id} has lapsed`);
}

/** Runs `stageChanges(batch)` within the open transaction of `manager`, and saves the batch. */
export async function writeInTransaction(context, manager, stageChanges) {
  const [[counter]] = await manager.query(
    `UPDATE sync_counters SET change_sequence = change_sequence + 1 WHERE org_id = $1
     RETURNING change_sequence::float8 AS "changeSequence", sequence_numbers AS "sequenceNumbers"`,
    [context.organisation.id],
  );
  if (!counter) throw createNotFoundError("organisation", context.organisation.id);
  const batch = new WriteBatch(context, manager, counter);
  const result = await stageChanges(batch);
  await batch.flush();
  return result;
}

/**
 * The one way to change an organisation's records. The counter row stays locked until commit, so
 * change sequences become visible in order. `stageChanges` must do no file or network I/O.
 */
export async function runWriteBatch(context, stageChanges, { allowLapsed = false } = {}) {
  if (!allowLapsed) assertPlanActive(context);
  return limitByOrganisation(context.organisation.id, () =>
    context.dataSource.transaction((manager) => writeInTransaction(context, manager, stageChanges)),
  );
}

/** Returns the context in which a job acts on an organisation, or null if it no longer exists. */
export async function createSystemContext(dependencies, orgId) {
  const organisation = await dependencies.dataSource.manager.findOneBy("organisation", {
    id: orgId,
  });
  return organisation && { ...dependencies, organisation };
}
