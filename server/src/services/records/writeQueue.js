import { getStatement, runPreparedStatement } from "../../database/statements.js";
import { WriteTransaction } from "./WriteTransaction.js";

// An organisation's writes run one at a time, under the lock on its counter row. Those that wait do
// so here, without a connection, and repeatable ones then share a transaction and its commit.

const MAX_GROUP_SIZE = 32;

const queuesByOrgId = new Map();

/** TypeORM's transaction methods would each cost a round trip. */
function runCommand({ manager }, command) {
  return runPreparedStatement(
    manager,
    getStatement(command, () => command),
  );
}

/** Removes and returns the first write of `queue`, with the repeatable ones that may join it. */
function takeGroup(queue) {
  let groupSize = 1;
  while (groupSize < MAX_GROUP_SIZE && queue[0].isRepeatable && queue[groupSize]?.isRepeatable)
    groupSize += 1;
  return queue.splice(0, groupSize);
}

/** Commits `writes` in the open transaction of `queryRunner`, and leaves a new one open. */
async function commitGroup(queryRunner, writes) {
  const transaction = new WriteTransaction(writes[0].context, queryRunner.manager);
  await transaction.lockCounter(writes.flatMap((write) => write.lookups));
  const results = [];
  for (const { context, stageChanges } of writes)
    results.push(await transaction.runBatch(context, stageChanges));
  // The commit follows the writes without a round trip. It acts as a rollback if one of them fails.
  await Promise.all([transaction.save(), runCommand(queryRunner, "COMMIT AND CHAIN")]);
  writes.forEach((write, index) => write.resolve(results[index]));
}

/** Commits groups on one connection, until `queue` is empty or a group fails. */
async function commitGroups(queue) {
  let writes = takeGroup(queue);
  const queryRunner = writes[0].context.dataSource.createQueryRunner();
  try {
    await queryRunner.connect();
    await Promise.all([runCommand(queryRunner, "BEGIN"), commitGroup(queryRunner, writes)]);
    while (queue.length > 0) {
      writes = takeGroup(queue);
      await commitGroup(queryRunner, writes);
    }
  } catch (error) {
    // The writes of a failed group run again one by one, so that only the faulty one fails.
    if (writes.length === 1) writes[0].reject(error);
    else queue.unshift(...writes.map((write) => ({ ...write, isRepeatable: false })));
  }
  // Ends the failed or the empty transaction. It fails if the connection has ended.
  await Promise.allSettled([runCommand(queryRunner, "ROLLBACK")]);
  await queryRunner.release();
}

async function drainQueue(orgId, queue) {
  queuesByOrgId.set(orgId, queue);
  while (queue.length > 0) await commitGroups(queue);
  queuesByOrgId.delete(orgId);
}

/** `write` is `{ context, stageChanges, lookups, isRepeatable }`. Resolves after its commit. */
export function enqueueWrite(write) {
  const orgId = write.context.organisation.id;
  return new Promise((resolve, reject) => {
    const entry = { ...write, resolve, reject };
    if (queuesByOrgId.has(orgId)) queuesByOrgId.get(orgId).push(entry);
    else drainQueue(orgId, [entry]);
  });
}
