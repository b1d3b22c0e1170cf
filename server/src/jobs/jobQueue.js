import { groupBy } from "@stringline/domain/collections";
import { PgBoss } from "pg-boss";
import { importModules } from "../importModules.js";

const DEFAULT_QUEUE_OPTIONS = {
  retryLimit: 10,
  retryDelay: 5,
  retryBackoff: true,
  retryDelayMax: 3600,
  heartbeatSeconds: 30,
  deleteAfterSeconds: 86_400,
};
const DEFAULT_WORK_OPTIONS = { pollingIntervalSeconds: 0.5, burstWhenBatchFull: true };

/**
 * Each jobs/*Job.js module default-exports `{ name, handle(dependencies, data, job) }`, optionally
 * with `cron`, `queueOptions` and `workOptions`. A job may run twice, so `handle` is idempotent.
 */
export async function createJobQueue({ databaseUrl, logger }) {
  const definitions = (await importModules("jobs/*Job.js")).map((module) => module.default);
  const boss = new PgBoss({ connectionString: databaseUrl, max: 4 });
  boss.on("error", (error) => logger.error({ err: error }, "job queue error"));
  await boss.start();
  for (const { name, queueOptions } of definitions)
    await boss.createQueue(name, { ...DEFAULT_QUEUE_OPTIONS, ...queueOptions });

  return {
    boss,
    definitions,

    /** Inserts `jobs`, each `{ name, data, ...options }`, in the transaction of `manager`. */
    async enqueue(manager, jobs) {
      const db = {
        executeSql: async (sql, parameters) => ({ rows: await manager.query(sql, parameters) }),
      };
      for (const [name, queueJobs] of groupBy(jobs, (job) => job.name))
        await boss.insert(name, queueJobs, { db });
    },

    async startWorkers(dependencies) {
      for (const { name, handle, cron, workOptions } of definitions) {
        if (cron) await boss.schedule(name, cron);
        await boss.work(name, { ...DEFAULT_WORK_OPTIONS, ...workOptions }, async ([job]) => {
          try {
            await handle(dependencies, job.data, job);
          } catch (error) {
            logger.error({ err: error, jobName: name, jobId: job.id }, "job failed");
            throw error;
          }
        });
      }
    },

    stop: () => boss.stop(),
  };
}
