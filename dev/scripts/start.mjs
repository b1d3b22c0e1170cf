import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { createRequire } from "node:module";
import { networkInterfaces } from "node:os";
import { join } from "node:path";
import testAccounts from "../testAccounts.json" with { type: "json" };

const DEV_DIRECTORY = join(import.meta.dirname, "..");
const PORTS = { api: Number(process.env.PORT ?? 3000), app: 8081, smtp: 1025, inbox: 1080 };

/** The address at which a phone on the same network reaches this computer. */
function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    process.env.DEV_HOST ??
    addresses.find(({ family, internal }) => family === "IPv4" && !internal)?.address ??
    "localhost"
  );
}

async function startBackend(publicHost) {
  if (!existsSync(join(DEV_DIRECTORY, "../server/node_modules")))
    throw new Error("Run npm ci --prefix server first.");
  const { startDevBackend } = await import("../../server/dev/index.js");
  return startDevBackend({
    publicHost,
    apiPort: PORTS.api,
    smtpPort: PORTS.smtp,
    inboxPort: PORTS.inbox,
  });
}

function startExpo(host) {
  const expoCli = createRequire(import.meta.url).resolve("expo/bin/cli");
  const env = {
    ...process.env,
    EXPO_PUBLIC_API_PORT: PORTS.api,
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
  };
  return spawn(process.execPath, [expoCli, "start", "--port", PORTS.app], {
    cwd: DEV_DIRECTORY,
    env,
    stdio: "inherit",
  });
}

function printAddresses(host) {
  const logins = Object.values(testAccounts.accounts).map(
    ({ email, role }) => `  ${role.padEnd(12)}${email}`,
  );
  console.log(`
Stringline is starting. Ctrl-C stops everything.

  Browser     http://localhost:${PORTS.app}
  Phone       exp://${host}:${PORTS.app} in Expo Go, on the same network
  API         http://${host}:${PORTS.api}
  Mail inbox  http://localhost:${PORTS.inbox}

Demo logins, all with the password ${testAccounts.password}:
${logins.join("\n")}
`);
}

try {
  const host = findLanAddress();
  const stopBackend = await startBackend(host);
  printAddresses(host);
  const expo = startExpo(host);
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => expo.kill("SIGINT"));
  const [exitCode] = await once(expo, "exit");
  await stopBackend();
  process.exit(exitCode ?? 0);
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
