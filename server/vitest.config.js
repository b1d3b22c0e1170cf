import { availableParallelism } from "node:os";
import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["test/**/*.test.js"],
    testTimeout: 60_000,
    hookTimeout: 120_000,
    // Each worker has its own connection pools, and PostgreSQL allows 100 connections by default.
    maxWorkers: Math.min(4, availableParallelism()),
  },
});
