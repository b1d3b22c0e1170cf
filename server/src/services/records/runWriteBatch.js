import { isLapsed } from "@stringline/domain/plan";
import pLimit from "p-limit";
import { ApiError } from "../../errors.js";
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
export async function writeInTransaction(context, manager, stageChanges, { preload, commit } = {}) {
  const batch = new WriteBatch(context, manager);
  const [, preloaded] = await Promise.all([batch.lockCounter(), preload?.(batch)]);
  const result = await stageChanges(batch, preloaded);
  await batch.flush(commit);
  return result;
}

async function writeInOwnTransaction(context, stageChanges, preload) {
  const queryRunner = context.dataSource.createQueryRunner();
  try {
    await queryRunner.startTransaction();
    return await writeInTransaction(context, queryRunner.manager, stageChanges, {
      preload,
      commit: () => queryRunner.commitTransaction(),
    });
  } catch (error) {
    // The rollback fails if the connection or the transaction has ended; `error` is the cause.
    await Promise.allSettled([queryRunner.rollbackTransaction()]);
    throw error;
  } finally {
    await queryRunner.release();
  }
}

/**
 * The one way to change an organisation's records. The counter row stays locked until commit, so
 * change sequences become visible in order. `stageChanges(batch, preloaded)` must do no file or
 * network I/O. The loads that `preload(batch)` starts share a round trip with the lock.
 */
export async function runWriteBatch(context, stageChanges, { allowLapsed = false, preload } = {}) {
  if (!allowLapsed) assertPlanActive(context);
  return limitByOrganisation(context.organisation.id, () =>
    writeInOwnTransaction(context, stageChanges, preload),
  );
}

/** Returns the context in which a job acts on an organisation, or null if it no longer exists. */
export async function createSystemContext(dependencies, orgId) {
  const organisation = await dependencies.dataSource.manager.findOneBy("organisation", {
    id: orgId,
  });
  return organisation && { ...dependencies, organisation };
}
