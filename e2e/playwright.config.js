import { execFileSync } from "node:child_process";
import { defineConfig } from "@playwright/test";

function findChromium() {
  return process.env.CHROMIUM_PATH ?? execFileSync("which", ["chromium"], { encoding: "utf8" }).trim();
}

export default defineConfig({
  globalSetup: ["../server/test/globalSetup.js", "./test/exportApp.js"],
  outputDir: "test-results",
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: "tests", testMatch: "*.test.js" },
    { name: "screenshots", testMatch: "*.screenshots.js" },
  ],
});
