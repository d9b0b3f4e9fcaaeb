// Exports the production entry for Android and iOS into mobile/dist/, then checks each bundle's contents and size.
import { spawnSync } from "node:child_process";
import path from "node:path";
import { findViolations, formatMegabytes, inspectBundle } from "./inspectBundle.mjs";

const PLATFORMS = ["android", "ios"];
const projectDirectory = path.resolve(import.meta.dirname, "..");
const outputDirectory = path.join(projectDirectory, "dist");

function exportBundles() {
  const platformArguments = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  const { status, error } = spawnSync(
    "npx",
    ["expo", "export", ...platformArguments, "--source-maps", "--output-dir", outputDirectory],
    {
      cwd: projectDirectory,
      stdio: "inherit",
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_NO_TYPESCRIPT_SETUP: "1" },
    },
  );
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

exportBundles();

for (const platform of PLATFORMS) {
  const bundle = inspectBundle(outputDirectory, platform);
  console.log(
    `${platform}: ${formatMegabytes(bundle.bytecodeBytes)} of bytecode, ${formatMegabytes(bundle.assetBytes)} of assets`,
  );
  for (const violation of findViolations(bundle)) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
