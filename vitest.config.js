import { availableParallelism } from "node:os";
import { defineConfig } from "vitest/config";

const EXTERNAL_TESTS = "**/*.external.test.js";
const FAULT_TESTS = "server/test/faults/*.test.js";
const serverOptions = {
  globalSetup: "server/test/globalSetup.js",
  testTimeout: 60_000,
  hookTimeout: 120_000,
  expect: { poll: { timeout: 15_000 } },
};

export default defineConfig({
  test: {
    // Each worker holds up to 12 connections, and a stock PostgreSQL allows 100.
    maxWorkers: Math.min(availableParallelism(), 6),
    projects: [
      { test: { name: "domain", include: ["domain/*.test.js"] } },
      {
        test: {
          ...serverOptions,
          name: "server",
          include: ["{server,dev,bench}/**/*.test.js"],
          exclude: ["**/node_modules/**", EXTERNAL_TESTS, FAULT_TESTS],
        },
      },
      { test: { ...serverOptions, name: "external", include: [EXTERNAL_TESTS], hookTimeout: 600_000 } },
      { test: { ...serverOptions, name: "faults", include: [FAULT_TESTS], hookTimeout: 1_200_000 } },
    ],
  },
});
