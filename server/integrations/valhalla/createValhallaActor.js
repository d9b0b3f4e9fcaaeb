import { Actor } from "@valhallajs/valhallajs";
import { createConfig } from "./createConfig.js";
import { hasRoadTiles } from "./roadTiles.js";

/** Returns Valhalla's engine for the tiles in `tilesDirectory`. Its calls run on libuv's thread pool. */
export function createValhallaActor(tilesDirectory) {
  if (!hasRoadTiles(tilesDirectory)) {
    throw new Error(`ROAD_TILES_DIRECTORY contains no tiles: ${tilesDirectory}. Run \`npm run build:roads\`.`);
  }
  return new Actor(createConfig(tilesDirectory));
}
