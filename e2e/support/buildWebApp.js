import { execFileSync } from "node:child_process";
import { join } from "node:path";

const DEV_DIRECTORY = join(import.meta.dirname, "../../dev");

export const WEB_BUILD_DIRECTORY = join(DEV_DIRECTORY, "dist");

/** Exports the dev entry for the browser, unless REUSE_WEB_BUILD is set. */
export default function buildWebApp() {
  if (process.env.REUSE_WEB_BUILD) return;
  execFileSync("npx", ["expo", "export", "--platform", "web", "--no-minify"], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: ["ignore", "pipe", "inherit"],
  });
}
