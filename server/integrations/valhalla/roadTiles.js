import { execFile } from "node:child_process";
import { existsSync, readdirSync } from "node:fs";
import { mkdir, mkdtemp, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import { createConfig } from "./createConfig.js";

export const DEFAULT_ROAD_TILES_DIRECTORY = path.resolve(import.meta.dirname, "../../data/road-tiles");

// Valhalla writes one subdirectory per hierarchy level: highways, arterial roads and local roads.
const HIERARCHY_LEVELS = ["0", "1", "2"];

const executeFile = promisify(execFile);

export function hasRoadTiles(directory) {
  return HIERARCHY_LEVELS.map((level) => path.join(directory, level))
    .filter((levelDirectory) => existsSync(levelDirectory))
    .flatMap((levelDirectory) => readdirSync(levelDirectory, { recursive: true }))
    .some((fileName) => fileName.endsWith(".gph"));
}

// `valhalla build_tiles` exits with 0 when a signal ends the builder, so the builder's executable is run directly.
async function findTileBuilder() {
  const { stdout } = await executeFile("npx", ["--no", "valhalla", "print_bin_path"], { cwd: import.meta.dirname });
  return path.join(stdout.trim(), "valhalla_build_tiles");
}

async function runTileBuilder(extractPath, outputDirectory) {
  const builderPath = await findTileBuilder();
  const configPath = path.join(outputDirectory, "config.json");
  await writeFile(configPath, JSON.stringify(createConfig(outputDirectory)));
  try {
    await executeFile(builderPath, ["--config", configPath, path.resolve(extractPath)], { cwd: outputDirectory });
  } catch (error) {
    const lastOutputLine = error.stderr.trim().split("\n").at(-1).replace("what():", "").trim();
    const reason = lastOutputLine || `the builder ended with ${error.signal ?? error.code}`;
    const hint = "Check that it is a .osm.pbf or .osm file that contains roads.";
    throw new Error(`Cannot build road tiles from ${extractPath} (${reason}). ${hint}`, { cause: error });
  }
  if (!hasRoadTiles(outputDirectory)) {
    throw new Error(`Cannot build road tiles from ${extractPath}: it contains no drivable roads`);
  }
}

async function replaceTiles(sourceDirectory, targetDirectory) {
  for (const level of HIERARCHY_LEVELS) {
    await rm(path.join(targetDirectory, level), { recursive: true, force: true });
    if (existsSync(path.join(sourceDirectory, level))) {
      await rename(path.join(sourceDirectory, level), path.join(targetDirectory, level));
    }
  }
}

/**
 * Builds tiles from the OpenStreetMap file at `extractPath` (.osm.pbf or .osm). The tiles in `tilesDirectory` are
 * replaced only after the build succeeds, and its other files are kept.
 */
export async function buildRoadTiles({ extractPath, tilesDirectory }) {
  if (!existsSync(extractPath)) {
    throw new Error(`Cannot build road tiles from ${extractPath}: the file does not exist`);
  }
  await mkdir(tilesDirectory, { recursive: true });
  // A subdirectory is on the same file system even when `tilesDirectory` is a mount point, which `rename` requires.
  const stagingDirectory = await mkdtemp(path.resolve(tilesDirectory, "staging-"));
  try {
    await runTileBuilder(extractPath, stagingDirectory);
    await replaceTiles(stagingDirectory, tilesDirectory);
  } finally {
    await rm(stagingDirectory, { recursive: true, force: true });
  }
}
