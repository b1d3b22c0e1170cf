import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createThrowawayDatabase } from "../../dev/databases.js";
import { startDevServer } from "../../dev/startDevServer.js";
import { startSmtpInbox } from "./smtpInbox.js";

/** Runs queued jobs until none is left, without waiting for startAfter. A failing job throws. */
async function runQueuedJobs(dependencies) {
  const { boss, definitions } = dependencies.jobQueue;
  for (let hasRunJob = true; hasRunJob;) {
    hasRunJob = false;
    for (const { name, handle } of definitions) {
      const [job] = await boss.fetch(name, { ignoreStartAfter: true });
      if (!job) continue;
      hasRunJob = true;
      try {
        await handle(dependencies, job.data, job);
      } catch (error) {
        await boss.fail(name, job.id);
        throw error;
      }
      await boss.complete(name, job.id);
    }
  }
}

/** The dev server on a throwaway database and media directory, with an SMTP inbox. No worker runs. */
export async function startTestServer(settings) {
  const { databaseUrl, drop } = await createThrowawayDatabase();
  const mediaDirectory = await mkdtemp(join(tmpdir(), "stringline-media-"));
  const inbox = await startSmtpInbox();
  const server = await startDevServer({
    databaseUrl,
    mediaDirectory,
    smtpUrl: inbox.smtpUrl,
    ...settings,
  });
  return {
    ...server,
    inbox,
    runJobs: () => runQueuedJobs(server.dependencies),
    async close() {
      await server.close();
      await Promise.all([inbox.close(), drop(), rm(mediaDirectory, { recursive: true })]);
    },
  };
}
