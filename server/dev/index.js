import { join } from "node:path";
import { MailDev } from "maildev";
import testAccounts from "../../dev/testAccounts.json" with { type: "json" };
import { createDatabaseIfMissing, getDatabaseUrl, migrateDatabase } from "./databases.js";
import { seedDemoData } from "./seed/seedDemoData.js";
import { startDevServer } from "./startDevServer.js";

/** Starts the mail inbox, the seeded API and its job workers. Returns a function that stops them. */
export async function startDevBackend({ publicHost, apiPort, smtpPort, inboxPort }) {
  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);

  const inbox = new MailDev({
    smtp: smtpPort,
    web: inboxPort,
    ip: "127.0.0.1",
    webIp: "127.0.0.1",
    silent: true,
  });
  await inbox.start();
  const server = await startDevServer({
    databaseUrl,
    host: "0.0.0.0",
    publicHost,
    port: apiPort,
    smtpUrl: `smtp://127.0.0.1:${smtpPort}`,
    mediaDirectory: join(import.meta.dirname, "../.data/media"),
  });
  await server.dependencies.jobQueue.startWorkers(server.dependencies);
  const isSeeded = await server.dependencies.dataSource.manager.existsBy("user", {
    email: testAccounts.accounts.owner.email,
  });
  if (!isSeeded) await seedDemoData({ ...server, url: `http://127.0.0.1:${apiPort}` });

  return async function stopDevBackend() {
    await server.close();
    await inbox.stop();
  };
}
