import { createValhallaActor } from "@kawo/server/integrations/valhalla/createValhallaActor.js";
import { VectorTile } from "@mapbox/vector-tile";
import { PbfReader } from "pbf";

const MIN_ZOOM = 10;
// Valhalla's maximum zoom is the last entry of `mvt_min_zoom_road_class` in its config.json.
const MAX_ZOOM = 18;
const DEFAULT_EXTENT = 4096;
// Road classes run from 0 (motorway) to 7 (service road).
const SECONDARY_ROAD_CLASS = 3;

function isValidTile({ z, x, y }) {
  const isValidIndex = (index) => Number.isInteger(index) && index >= 0 && index < 2 ** z;
  return Number.isInteger(z) && z >= MIN_ZOOM && z <= MAX_ZOOM && isValidIndex(x) && isValidIndex(y);
}

function decodeRoads(tileBuffer) {
  const { edges } = new VectorTile(new PbfReader(tileBuffer)).layers;
  if (!edges) return { extent: DEFAULT_EXTENT, roads: [] };

  const features = Array.from({ length: edges.length }, (_, index) => edges.feature(index));
  const roads = features.flatMap((feature) =>
    feature.loadGeometry().map((line) => ({
      isMajor: feature.properties.road_class <= SECONDARY_ROAD_CLASS,
      points: line.map(({ x, y }) => [x, y]),
    })),
  );
  return { extent: edges.extent, roads };
}

/** Adds `GET /roads/:z/:x/:y`: the roads of one map tile, in coordinates from 0 to `extent`, origin at the top left. */
export function registerRoadMapRoutes(app, { tilesDirectory }) {
  const actor = createValhallaActor(tilesDirectory);

  app.get(
    "/roads/:z/:x/:y",
    { config: { access: "public", rateLimit: false }, schema: { hide: true } },
    async ({ params }, reply) => {
      const tile = { z: Number(params.z), x: Number(params.x), y: Number(params.y) };
      if (!isValidTile(tile)) {
        const message = `z must be an integer from ${MIN_ZOOM} to ${MAX_ZOOM}, and x and y integers from 0 to 2^z - 1`;
        return reply.code(400).send({ code: "invalid_tile", message });
      }
      return decodeRoads(await actor.tile({ tile }));
    },
  );
}
