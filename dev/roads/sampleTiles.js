import { createHash } from "node:crypto";
import { mkdir, mkdtemp, readFile, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { CONFIG_PATHS } from "@kawo/server/integrations/valhalla/createConfig.js";
import { buildRoadTiles, hasRoadTiles } from "@kawo/server/integrations/valhalla/roadTiles.js";
import { createSampleExtract } from "./createSampleExtract.js";

const DEFAULT_CACHE_DIRECTORY = path.join(import.meta.dirname, "tiles");
const SOURCE_FILE_NAMES = ["sampleNetwork.js", "generateSideStreets.js", "createSampleExtract.js", "formatOsmXml.js"];

async function hashSourceFiles() {
  const sourcePaths = SOURCE_FILE_NAMES.map((fileName) => path.join(import.meta.dirname, fileName));
  const contents = await Promise.all([...sourcePaths, ...CONFIG_PATHS].map((filePath) => readFile(filePath)));
  return createHash("sha256").update(Buffer.concat(contents)).digest("hex").slice(0, 12);
}

/** Returns the directory of the sample network's tiles, building them if its source files changed. */
export async function ensureSampleTiles({ cacheDirectory = DEFAULT_CACHE_DIRECTORY } = {}) {
  // Each version has its own directory, so a rebuild never changes the tiles under a running server.
  const tilesDirectory = path.join(cacheDirectory, await hashSourceFiles());
  if (hasRoadTiles(tilesDirectory)) return tilesDirectory;

  await mkdir(cacheDirectory, { recursive: true });
  const stagingDirectory = await mkdtemp(path.join(cacheDirectory, "staging-"));
  try {
    const extractPath = path.join(stagingDirectory, "sample.osm");
    await writeFile(extractPath, createSampleExtract());
    await buildRoadTiles({ extractPath, tilesDirectory: stagingDirectory });
    await rename(stagingDirectory, tilesDirectory);
  } catch (error) {
    // The rename fails when a concurrent process has already published the same tiles.
    if (!hasRoadTiles(tilesDirectory)) throw error;
  } finally {
    await rm(stagingDirectory, { recursive: true, force: true });
  }
  return tilesDirectory;
}
