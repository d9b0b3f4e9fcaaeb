import {
  calculateDistanceMeters,
  findServingZone,
  findZoneShapeError,
  getPolygonVertices,
  interpolatePoint,
  MAX_ZONE_RADIUS_KM,
  toGeoJsonPosition,
} from "@kawo/domain";
import { convex } from "@turf/convex";
import { simplify } from "@turf/simplify";

const MAX_EDITABLE_VERTEX_COUNT = 24;
// The margin absorbs the error of interpolating in degrees.
const MAX_RADIUS_METERS = MAX_ZONE_RADIUS_KM * 1000 - 50;

// From the closest fit to the convex hull, whose edges cannot cross however far it is simplified.
const HULL_CONCAVITIES = [1.5, 3, Infinity];
// A geometric series from about 10 m to about 5 km.
const TOLERANCES_DEGREES = Array.from({ length: 35 }, (_, index) => 0.0001 * 1.2 ** index);

// Valhalla traces a contour on a coarse grid, so it can overshoot the requested distance.
function clampToMaxRadius(point, center) {
  const distanceMeters = calculateDistanceMeters(center, point);
  return distanceMeters > MAX_RADIUS_METERS
    ? interpolatePoint(center, point, MAX_RADIUS_METERS / distanceMeters)
    : point;
}

function isEditableZone(polygon, center) {
  const vertices = getPolygonVertices(polygon);
  return (
    vertices.length <= MAX_EDITABLE_VERTEX_COUNT &&
    findZoneShapeError(vertices, center) === null &&
    findServingZone([{ polygon }], center) !== null
  );
}

/**
 * Reduces `contour`, a GeoJSON line of up to thousands of positions that may touch itself, to the most detailed valid
 * zone that contains `center` and can be edited on a phone. Returns its vertices, or null when there is no such zone.
 */
export function convertContourToZone(contour, center) {
  const points = contour.coordinates.map(([lng, lat]) => clampToMaxRadius({ lat, lng }, center));
  const multiPoint = { type: "MultiPoint", coordinates: [...points, center].map(toGeoJsonPosition) };
  for (const concavity of HULL_CONCAVITIES) {
    const hull = convex(multiPoint, { concavity });
    if (!hull) return null;
    for (const tolerance of TOLERANCES_DEGREES) {
      const polygon = simplify(hull.geometry, { tolerance, highQuality: true });
      if (isEditableZone(polygon, center)) return getPolygonVertices(polygon);
    }
  }
  return null;
}
