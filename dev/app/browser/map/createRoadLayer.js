import { GridLayer } from "leaflet";
import { apiUrl } from "../config.js";

const TILE_SIZE = 256;
// Tiles are scaled at fractional zoom levels, so they are drawn at double resolution to stay sharp.
const CANVAS_SIZE = 2 * TILE_SIZE;

/** Creates a layer that draws the dev server's road tiles in `roadColor`. */
export function createRoadLayer(roadColor) {
  const RoadLayer = GridLayer.extend({
    createTile(tileCoordinates, done) {
      const canvas = document.createElement("canvas");
      canvas.width = CANVAS_SIZE;
      canvas.height = CANVAS_SIZE;
      fetchTile(tileCoordinates)
        .then((tile) => drawRoads(canvas, tile, { zoom: tileCoordinates.z, roadColor }))
        .then(
          () => done(null, canvas),
          (error) => done(error, canvas),
        );
      return canvas;
    },
  });
  return new RoadLayer({ tileSize: TILE_SIZE });
}

async function fetchTile({ z, x, y }) {
  const response = await fetch(`${apiUrl}/roads/${z}/${x}/${y}`);
  if (!response.ok) throw new Error(`GET ${response.url} returned status ${response.status}`);
  return response.json();
}

function drawRoads(canvas, { extent, roads }, { zoom, roadColor }) {
  const context = canvas.getContext("2d");
  context.scale(CANVAS_SIZE / extent, CANVAS_SIZE / extent);
  context.strokeStyle = roadColor;
  context.lineCap = "round";
  context.lineJoin = "round";

  // A minor road is 2.5 pixels wide at zoom 15, and half as wide again at each further level.
  const minorRoadWidth = 2.5 * 1.5 ** (zoom - 15) * (extent / TILE_SIZE);
  for (const { isMajor, points } of roads) {
    context.lineWidth = isMajor ? 2.4 * minorRoadWidth : minorRoadWidth;
    context.beginPath();
    for (const [x, y] of points) context.lineTo(x, y);
    context.stroke();
  }
}
