import { readFileSync } from "node:fs";
import path from "node:path";

// The output of `valhalla build_config`, committed because that command needs Python. docs/roads.md lists the changes.
const BASE_CONFIG_PATH = path.join(import.meta.dirname, "config.json");
const SPEEDS_PATH = path.join(import.meta.dirname, "speeds.json");

/** The files whose contents, with the extract, determine the built tiles. */
export const CONFIG_PATHS = [BASE_CONFIG_PATH, SPEEDS_PATH];

/** Returns the Valhalla configuration that builds or reads the tiles in `tilesDirectory`. */
export function createConfig(tilesDirectory) {
  const baseConfig = JSON.parse(readFileSync(BASE_CONFIG_PATH, "utf8"));
  return {
    ...baseConfig,
    mjolnir: { ...baseConfig.mjolnir, tile_dir: path.resolve(tilesDirectory), default_speeds_config: SPEEDS_PATH },
  };
}
