import { defineConfig } from "@playwright/test";
import { findChromium } from "./support/findChromium.js";

export default defineConfig({
  testDir: "./specs",
  outputDir: "../test-results",
  globalSetup: "./support/buildWebApp.js",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    locale: "en-AU",
    timezoneId: "Australia/Sydney",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium(), args: ["--use-fake-device-for-media-stream"] },
  },
});
