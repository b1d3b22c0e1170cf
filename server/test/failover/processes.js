import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { globSync } from "node:fs";
import { createServer } from "node:net";
import { join } from "node:path";
import { promisify } from "node:util";
import { expect, vi } from "vitest";

const SERVER_DIRECTORY = join(import.meta.dirname, "../..");
const POSTGRES_BIN =
  process.env.POSTGRES_BIN ?? globSync("/usr/lib/postgresql/*/bin").sort().at(-1);

async function findFreePort() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address();
  await once(server.close(), "close");
  return port;
}

/** PostgreSQL refuses to run as root. */
async function runAsDatabaseUser(...command) {
  const [program, ...parameters] =
    process.getuid() === 0 ? ["runuser", "-u", "postgres", "--", ...command] : command;
  return (await promisify(execFile)(program, parameters, { cwd: "/" })).stdout.trim();
}

/** Creates a PostgreSQL cluster of its own in a temporary directory, on a free loopback port. */
export async function startPrivateCluster() {
  if (!POSTGRES_BIN) throw new Error("set POSTGRES_BIN to the directory of initdb and pg_ctl");
  const port = await findFreePort();
  const directory = await runAsDatabaseUser("mktemp", "-d");
  await runAsDatabaseUser(
    join(POSTGRES_BIN, "initdb"),
    "-D",
    directory,
    "-U",
    "postgres",
    "--auth=trust",
    "--encoding=UTF8",
  );
  const control = (...parameters) =>
    runAsDatabaseUser(join(POSTGRES_BIN, "pg_ctl"), "-D", directory, "-w", ...parameters);
  const start = () =>
    control(
      "-l",
      join(directory, "log"),
      "-o",
      `-p ${port} -k ${directory} -c listen_addresses=127.0.0.1`,
      "start",
    );
  // An immediate stop takes no checkpoint, so the next start is a crash recovery.
  const stop = () => control("-m", "immediate", "stop");
  await start();
  return {
    databaseUrl: `postgres://postgres@127.0.0.1:${port}/postgres`,
    crashAndRestart: () => stop().then(start),
    remove: () => stop().then(() => runAsDatabaseUser("rm", "-r", directory)),
  };
}

/** Runs src/index.js, as `npm start` does. `stderr` collects what explains an unexpected exit. */
export async function startServerProcess(environment) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  let child;
  const serverProcess = {
    url,
    stderr: "",
    isRunning: () => child.exitCode === null && child.signalCode === null,
    async start() {
      child = spawn(process.execPath, ["src/index.js"], {
        cwd: SERVER_DIRECTORY,
        env: { ...environment, HOST: "127.0.0.1", PORT: port, PUBLIC_URL: url },
        stdio: ["ignore", "ignore", "pipe"],
      });
      child.stderr.on("data", (chunk) => (serverProcess.stderr += chunk));
      await serverProcess.waitUntilHealthy();
    },
    async waitUntilHealthy() {
      const isHealthy = () =>
        fetch(`${url}/health`).then(
          ({ ok }) => ok,
          () => false,
        );
      await vi.waitUntil(async () => !serverProcess.isRunning() || (await isHealthy()), {
        timeout: 120_000,
        interval: 250,
      });
      expect(serverProcess.isRunning(), `server process exited: ${serverProcess.stderr}`).toBe(
        true,
      );
    },
    async kill() {
      if (serverProcess.isRunning() && child.kill("SIGKILL")) await once(child, "exit");
    },
  };
  await serverProcess.start();
  return serverProcess;
}
