import { spawn } from "node:child_process";
import { createRequire } from "node:module";

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve("expo/bin/cli");

/** Runs an Expo CLI command in the dev project. It needs no internet connection. */
export function startExpo(commandArguments, { stdio = "inherit" } = {}) {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...commandArguments], {
    cwd: import.meta.dirname,
    stdio,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_NO_TYPESCRIPT_SETUP: "1" },
  });
}
