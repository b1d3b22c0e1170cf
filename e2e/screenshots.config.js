import { defineConfig } from "@playwright/test";
import testConfig from "./playwright.config.js";

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

export default defineConfig({
  ...testConfig,
  testDir: "./screens",
  timeout: 300_000,
  projects: VIEWPORTS.map((viewport) => ({
    name: String(viewport.width),
    use: { viewport, deviceScaleFactor: 1.5 },
  })),
});
