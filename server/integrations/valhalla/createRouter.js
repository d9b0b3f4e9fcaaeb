import { access } from "node:fs/promises";
import pLimit from "p-limit";
import { convertContourToZone } from "./convertContourToZone.js";
import { createValhallaActor } from "./createValhallaActor.js";

// Bikes use "auto" too: in Lagos "motorcycle" takes long detours and "motor_scooter" often finds no path.
const COSTING = { costing: "auto", costing_options: { auto: { exclude_ferries: true } } };

// 154: beyond the distance limit. 170: unconnected regions. 171: no road within `search_cutoff`. 442: no path.
const NO_ROUTE_ERROR_CODES = [154, 170, 171, 442];

// One fewer than libuv's four threads, so that a dispatch round does not delay single routes, DNS or file access.
const TRAVEL_TIME_CONCURRENCY = 3;

function toLocation({ lat, lng }) {
  return { lat, lon: lng };
}

function convertNoRouteErrorToNull(error) {
  if (NO_ROUTE_ERROR_CODES.includes(error.code)) return null;
  throw error;
}

/** Points are `{ lat, lng }`. A null result means no road within 500 m or no path; any other failure throws. */
export async function createRouter({ tilesDirectory }) {
  const actor = createValhallaActor(tilesDirectory);
  const limitConcurrency = pLimit(TRAVEL_TIME_CONCURRENCY);

  async function getRoute(origin, destination) {
    const response = await actor
      .route({ ...COSTING, locations: [origin, destination].map(toLocation), directions_type: "none" })
      .catch(convertNoRouteErrorToNull);
    if (!response) return null;
    const [{ shape, summary }] = response.trip.legs;
    return {
      polyline: shape,
      distanceMeters: Math.round(summary.length * 1000),
      durationSeconds: Math.round(summary.time),
    };
  }

  async function getTravelTime(origin, destination) {
    const route = await getRoute(origin, destination);
    return route && { distanceMeters: route.distanceMeters, durationSeconds: route.durationSeconds };
  }

  // One route per origin, because Valhalla's matrix fails as a whole when any origin has no road nearby.
  function getTravelTimes(origins, destination) {
    return Promise.all(origins.map((origin) => limitConcurrency(() => getTravelTime(origin, destination))));
  }

  /** Returns the vertices of a zone that approximates the area within `distanceKm` of `center` by road. */
  async function getReachableVertices(center, distanceKm) {
    // For a center without a road, `isochrone` returns a small square instead of an error.
    if (!(await getRoute(center, center))) return null;

    // `denoise: 1` keeps only the largest contour.
    const response = await actor
      .isochrone({ ...COSTING, locations: [toLocation(center)], contours: [{ distance: distanceKm }], denoise: 1 })
      .catch(convertNoRouteErrorToNull);
    const contour = response?.features[0]?.geometry;
    return contour ? convertContourToZone(contour, center) : null;
  }

  /** Throws when the tiles directory is gone or the engine fails. */
  async function checkHealth() {
    await access(tilesDirectory);
    await actor.status({});
  }

  return { getRoute, getTravelTimes, getReachableVertices, checkHealth };
}
