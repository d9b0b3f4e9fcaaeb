import { defineConfig } from "vitest/config";

const EXTERNAL_TESTS = "**/*.external.test.js";
const serverOptions = {
  globalSetup: "server/test/globalSetup.js",
  testTimeout: 60_000,
  hookTimeout: 120_000,
  expect: { poll: { timeout: 15_000 } },
};

export default defineConfig({
  test: {
    projects: [
      { test: { name: "domain", include: ["domain/*.test.js"] } },
      {
        test: {
          ...serverOptions,
          name: "server",
          include: ["{server,dev,bench}/**/*.test.js"],
          exclude: ["**/node_modules/**", EXTERNAL_TESTS],
        },
      },
      { test: { ...serverOptions, name: "external", include: [EXTERNAL_TESTS], hookTimeout: 600_000 } },
    ],
  },
});
