import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import { kinks } from "@turf/kinks";
import { calculateDistanceMeters, toGeoJsonPosition } from "./geometry.js";
import { sumBy } from "./numbers.js";

export const MIN_ZONE_VERTEX_COUNT = 3;
export const MAX_ZONE_VERTEX_COUNT = 200;
export const MAX_ZONE_RADIUS_KM = 25;

// About 100 square metres.
const MIN_ZONE_AREA_SQUARE_DEGREES = 1e-8;

/** Converts `{ lat, lng }` vertices to a GeoJSON polygon, closing the ring. */
export function createPolygon(vertices) {
  return { type: "Polygon", coordinates: [[...vertices, vertices[0]].map(toGeoJsonPosition)] };
}

export function getPolygonVertices(polygon) {
  return polygon.coordinates[0].slice(0, -1).map(([lng, lat]) => ({ lat, lng }));
}

function calculateAreaSquareDegrees(vertices) {
  const crossProducts = vertices.map((vertex, index) => {
    const nextVertex = vertices[(index + 1) % vertices.length];
    return vertex.lng * nextVertex.lat - nextVertex.lng * vertex.lat;
  });
  return Math.abs(sumBy(crossProducts, (crossProduct) => crossProduct)) / 2;
}

/** Returns a message for the vendor that says what to fix, or null when `vertices` form a valid zone. */
export function findZoneShapeError(vertices, vendorPoint) {
  if (vertices.length < MIN_ZONE_VERTEX_COUNT) {
    return `A zone needs at least ${MIN_ZONE_VERTEX_COUNT} corners. Tap the map to add more.`;
  }
  if (vertices.length > MAX_ZONE_VERTEX_COUNT) {
    return `A zone can have at most ${MAX_ZONE_VERTEX_COUNT} corners. Remove some.`;
  }
  if (kinks(createPolygon(vertices)).features.length > 0) {
    return "The zone's edges cross each other. Move or undo a corner so that they don't.";
  }
  if (calculateAreaSquareDegrees(vertices) < MIN_ZONE_AREA_SQUARE_DEGREES) {
    return "The corners are in a line. Move one so that the zone covers an area.";
  }
  if (vertices.some((vertex) => calculateDistanceMeters(vertex, vendorPoint) > MAX_ZONE_RADIUS_KM * 1000)) {
    return `Keep every corner within ${MAX_ZONE_RADIUS_KM} km of your shop.`;
  }
  return null;
}

/** Returns the lowest-fee zone that contains `point`, boundary included, or null. A tie takes the lower minimum. */
export function findServingZone(zones, point) {
  const containingZones = zones.filter((zone) => booleanPointInPolygon(toGeoJsonPosition(point), zone.polygon));
  containingZones.sort((a, b) => a.deliveryFeeKobo - b.deliveryFeeKobo || a.minOrderKobo - b.minOrderKobo);
  return containingZones[0] ?? null;
}
