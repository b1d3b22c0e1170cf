import { defineConfig } from "vitest/config";

// Not part of `npm test`: it takes minutes, and needs PostgreSQL's server programs.
export default defineConfig({
  test: { include: ["test/failover/failover.js"], testTimeout: 1_200_000, hookTimeout: 120_000 },
});
