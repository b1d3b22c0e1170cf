import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { globSync, readFileSync } from "node:fs";
import { join } from "node:path";
import testAccounts from "../dev/testAccounts.json" with { type: "json" };

// Exports the release app for both platforms, and proves that neither bundle holds a dev/ file.

const APP_DIRECTORY = join(import.meta.dirname, "../app");
const DEV_SOURCE_PATTERN = /(^|\/)(dev|e2e|test)\/|@stringline\/dev|\.test\.js$/;

execFileSync(
  "npx",
  [
    "expo",
    "export",
    "--platform",
    "ios",
    "--platform",
    "android",
    "--source-maps",
    "--no-bytecode",
  ],
  {
    cwd: APP_DIRECTORY,
    env: { ...process.env, EXPO_PUBLIC_API_URL: "https://api.stringline.example" },
    stdio: ["ignore", "ignore", "inherit"],
  },
);

for (const platform of ["ios", "android"]) {
  const [mapPath] = globSync(join(APP_DIRECTORY, `dist/_expo/static/js/${platform}/*.map`));
  const { sections } = JSON.parse(readFileSync(mapPath, "utf8"));
  const sources = sections.flatMap(({ map }) => map.sources);
  const ownSources = sources.filter(
    (source) => !source.includes("node_modules/") || source.includes("@stringline/"),
  );
  assert(
    ownSources.some((source) => source.endsWith("gateways/deviceGateways.js")),
    `${platform} source map lacks deviceGateways.js`,
  );
  assert.deepEqual(
    ownSources.filter((source) => DEV_SOURCE_PATTERN.test(source)),
    [],
    `${platform} bundle holds development files`,
  );
  assert(
    !readFileSync(mapPath.replace(/\.map$/, ""), "utf8").includes(testAccounts.password),
    `${platform} bundle holds the test password`,
  );
  console.log(`${platform}: ${ownSources.length} of the app's own files, none from dev/`);
}
