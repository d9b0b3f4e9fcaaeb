import { readFileSync, statSync } from "node:fs";
import path from "node:path";

const MEGABYTE = 1_000_000;
const MAX_BYTECODE_BYTES = 6.6 * MEGABYTE;
const MAX_ASSET_BYTES = 3.5 * MEGABYTE;
// A source map's paths start at the repository root.
const ENTRY_SOURCE_PATH = "/mobile/index.js";
const DEV_SOURCE_PREFIX = "/dev/";

/** Reads one platform's sizes and source paths from the output of `expo export --source-maps`. */
export function inspectBundle(outputDirectory, platform) {
  const readJson = (filePath) => JSON.parse(readFileSync(path.join(outputDirectory, filePath), "utf8"));
  const getSizeBytes = (filePath) => statSync(path.join(outputDirectory, filePath)).size;
  const { bundle, assets } = readJson("metadata.json").fileMetadata[platform];
  const assetPaths = [...new Set(assets.map((asset) => asset.path))];

  return {
    bytecodeBytes: getSizeBytes(bundle),
    assetBytes: assetPaths.reduce((totalBytes, assetPath) => totalBytes + getSizeBytes(assetPath), 0),
    sourcePaths: readJson(`${bundle}.map`).sources,
  };
}

/** Returns a message for each rule that the bundle breaks. */
export function findViolations({ bytecodeBytes, assetBytes, sourcePaths }) {
  const violations = sourcePaths
    .filter((sourcePath) => sourcePath.startsWith(DEV_SOURCE_PREFIX))
    .map((sourcePath) => `the bundle contains ${sourcePath}`);

  if (!sourcePaths.includes(ENTRY_SOURCE_PATH)) {
    violations.push(`the source map lacks ${ENTRY_SOURCE_PATH}, so its paths cannot be checked for dev/`);
  }
  if (bytecodeBytes > MAX_BYTECODE_BYTES) violations.push(`bytecode exceeds ${formatMegabytes(MAX_BYTECODE_BYTES)}`);
  if (assetBytes > MAX_ASSET_BYTES) violations.push(`assets exceed ${formatMegabytes(MAX_ASSET_BYTES)}`);
  return violations;
}

export function formatMegabytes(byteCount) {
  return `${(byteCount / MEGABYTE).toFixed(2)} MB`;
}
