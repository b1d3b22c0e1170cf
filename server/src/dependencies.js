import { createDataSource } from "./database/dataSource.js";
import { readCalendarProviders } from "./integrations/calendar/calendarProviders.js";
import { createLogger } from "./integrations/logger.js";
import { createMailer } from "./integrations/mailer.js";
import { createMediaStore } from "./integrations/mediaStore.js";
import { createJobQueue } from "./jobs/jobQueue.js";
import { loadRegistry } from "./services/records/registry.js";

/** Connects what createApp and the jobs need. `overrides` replaces or adds any dependency. */
export async function createDependencies(config, overrides = {}) {
  await loadRegistry();
  const logger = overrides.logger ?? createLogger(config.logLevel);
  const dataSource = await (await createDataSource(config.databaseUrl)).initialize();
  if (await dataSource.showMigrations()) {
    await dataSource.destroy();
    throw new Error("database has pending migrations; run npm run migrate");
  }
  return {
    config,
    logger,
    dataSource,
    jobQueue: await createJobQueue({ databaseUrl: config.databaseUrl, logger }),
    clock: { now: () => new Date() },
    mailer: createMailer(config),
    mediaStore: createMediaStore(config.mediaDirectory),
    calendarProviders: readCalendarProviders(process.env),
    ...overrides,
  };
}

export async function closeDependencies({ jobQueue, dataSource }) {
  await jobQueue.stop();
  await dataSource.destroy();
}
