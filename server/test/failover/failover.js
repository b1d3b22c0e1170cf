import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { formatDefectNumber } from "@stringline/domain/labels";
import pLimit from "p-limit";
import { expect, onTestFinished, test, vi } from "vitest";
import { migrateDatabase } from "../../dev/databases.js";
import { startDevServer } from "../../dev/startDevServer.js";
import { createUsers, createWorld } from "../simulation/createWorld.js";
import { Schedule } from "../simulation/Schedule.js";
import { sendOverHttp } from "../simulation/transport.js";
import { startSmtpInbox } from "../support/smtpInbox.js";
import { startPrivateCluster, startServerProcess } from "./processes.js";

const SCHEDULE_COUNT = Number(process.env.SIMULATION_SCHEDULES ?? 100);
const CONCURRENT_SCHEDULE_COUNT = 4;
const FAULT_INTERVAL_MS = 3000;
/** A job that a killed process held is run again once its heartbeat has expired. */
const JOB_RECOVERY_TIMEOUT_MS = 300_000;

/** Returns the two processes, and the worlds, which are created before either starts. */
async function startDeployment() {
  const cluster = await startPrivateCluster();
  onTestFinished(cluster.remove);
  const inbox = await startSmtpInbox();
  onTestFinished(inbox.close);
  const mediaDirectory = await mkdtemp(join(tmpdir(), "stringline-media-"));
  onTestFinished(() => rm(mediaDirectory, { recursive: true }));
  await migrateDatabase(cluster.databaseUrl);

  const server = await startDevServer({
    databaseUrl: cluster.databaseUrl,
    mediaDirectory,
    smtpUrl: inbox.smtpUrl,
  });
  const users = await createUsers(server);
  const worlds = [];
  while (worlds.length < SCHEDULE_COUNT) worlds.push(await createWorld(server, users));
  await server.close();

  const environment = {
    DATABASE_URL: cluster.databaseUrl,
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: server.dependencies.config.mailFrom,
    MEDIA_DIRECTORY: mediaDirectory,
    ENCRYPTION_KEY: server.dependencies.config.encryptionKey.toString("hex"),
  };
  const processes = [];
  while (processes.length < 2) {
    const serverProcess = await startServerProcess(environment);
    onTestFinished(serverProcess.kill);
    processes.push(serverProcess);
  }
  server.url = processes[1].url;
  return { cluster, inbox, worlds, processes };
}

/** Returns a transport that alternates between `processes`, up or not, and counts into `counts`. */
function createLoadBalancer(processes, counts) {
  return async (request) => {
    const { pathname, search } = new URL(request.url);
    const { url } = processes[counts.requests++ % processes.length];
    const response = await sendOverHttp({ ...request, url: url + pathname + search }).catch(
      (error) => {
        counts.brokenConnections += 1;
        throw error;
      },
    );
    if (response.status >= 500) counts.serverErrors += 1;
    return response;
  };
}

/** Kills the first process and crashes PostgreSQL in turn, until `signal` aborts. */
async function injectFaults({ cluster, processes }, counts, signal) {
  while (!signal.aborted) {
    await sleep(FAULT_INTERVAL_MS);
    await processes[0].kill();
    counts.processKills += 1;
    await processes[0].start();
    await sleep(FAULT_INTERVAL_MS);
    await cluster.crashAndRestart();
    counts.databaseRestarts += 1;
    for (const serverProcess of processes) await serverProcess.waitUntilHealthy();
  }
}

/** Resolves with the number of assigned defects once an email has named each of them. */
async function waitForAssignmentEmails(inbox, { members: { owner, contractor } }) {
  const numbers = (await contractor.pullRecords("defect")).map(({ sequenceNumber }) =>
    formatDefectNumber(sequenceNumber),
  );
  function assertAllEmailed() {
    const texts = inbox
      .listMessagesTo(contractor.user.email)
      .map(({ text }) => text)
      .filter((text) => text.includes(owner.orgId));
    expect(
      numbers.filter((number) => !texts.some((text) => text.includes(number))),
      "defects without an email",
    ).toEqual([]);
  }
  await vi.waitFor(assertAllEmailed, { timeout: JOB_RECOVERY_TIMEOUT_MS, interval: 500 });
  return numbers.length;
}

test("two processes lose no write and no job while one is killed and PostgreSQL restarts", async () => {
  const deployment = await startDeployment();
  const counts = {
    requests: 0,
    brokenConnections: 0,
    serverErrors: 0,
    processKills: 0,
    databaseRestarts: 0,
    edits: 0,
    emailedDefects: 0,
  };
  const send = createLoadBalancer(deployment.processes, counts);
  const schedules = deployment.worlds.map(
    (world, index) => new Schedule(index + 1, world, { send, isRealTime: true }),
  );
  for (const schedule of schedules) await schedule.openDevices();

  const faults = new AbortController();
  const runs = pLimit(CONCURRENT_SCHEDULE_COUNT).map(schedules, (schedule) => schedule.runSteps());
  await Promise.all([
    runs.finally(() => faults.abort()),
    injectFaults(deployment, counts, faults.signal),
  ]);

  for (const schedule of schedules) await schedule.settle();
  for (const schedule of schedules) {
    counts.emailedDefects += await waitForAssignmentEmails(deployment.inbox, schedule.world);
    // The email job changes the defects that it covers.
    await schedule.settle();
    await schedule.verify();
    counts.edits += schedule.edits.length;
  }
  console.log(counts);
});
