import { createHash } from "node:crypto";
import { createPolygon, findServingZone } from "@kawo/domain";

// Lagos is near enough to the equator for one scale to serve latitude and longitude.
const METERS_PER_DEGREE = 111_000;
const OMITTED_CROSS_STREET_RATIO = 0.33;
const OMITTED_THROUGH_STREET_RATIO = 0.05;

/** Returns a number from 0 to 1 that depends only on `keys`, so that every run generates the same streets. */
function hashToFraction(...keys) {
  return createHash("sha256").update(keys.join()).digest().readUInt32BE() / 2 ** 32;
}

/** Returns the point of a grid cell. Uneven spacing and two sine waves keep the grid irregular. */
function calculateGridPoint({ name, boundary, blockMeters, rotationDegrees }, column, row) {
  const x = column + 0.45 * hashToFraction(name, "column", column) + 0.6 * Math.sin(row / 4 + column / 9);
  const y = row + 0.45 * hashToFraction(name, "row", row) + 0.5 * Math.sin(column / 3.5 - row / 7);
  const angle = (rotationDegrees * Math.PI) / 180;
  const blockDegrees = blockMeters / METERS_PER_DEGREE;
  const [originLat, originLng] = boundary[0];
  return {
    lat: originLat + (x * Math.sin(angle) + y * Math.cos(angle)) * blockDegrees,
    lng: originLng + (x * Math.cos(angle) - y * Math.sin(angle)) * blockDegrees,
  };
}

/** Returns how many blocks the grid must extend from its origin, the first boundary vertex, to cover the district. */
function calculateGridRadius({ boundary, blockMeters }) {
  const [originLat, originLng] = boundary[0];
  const radiusDegrees = Math.max(...boundary.map(([lat, lng]) => Math.hypot(lat - originLat, lng - originLng)));
  return Math.ceil((radiusDegrees * METERS_PER_DEGREE) / blockMeters);
}

/** Returns the side streets of `district` as `[start, end]` segments, each one block long. */
export function generateSideStreets(district) {
  const zones = [{ polygon: createPolygon(district.boundary.map(([lat, lng]) => ({ lat, lng }))) }];
  const isInDistrict = (point) => findServingZone(zones, point) !== null;
  const radius = calculateGridRadius(district);
  const segments = [];

  for (let column = -radius; column <= radius; column += 1) {
    for (let row = -radius; row <= radius; row += 1) {
      const start = calculateGridPoint(district, column, row);
      if (!isInDistrict(start)) continue;
      if (hashToFraction(district.name, "through", column, row) > OMITTED_THROUGH_STREET_RATIO) {
        segments.push([start, calculateGridPoint(district, column, row + 1)]);
      }
      if (hashToFraction(district.name, "cross", column, row) > OMITTED_CROSS_STREET_RATIO) {
        segments.push([start, calculateGridPoint(district, column + 1, row)]);
      }
    }
  }
  return segments.filter(([, end]) => isInDistrict(end));
}
