import { convertContourToZone } from "./convertContourToZone.js";
import { createActor } from "./createActor.js";

const COSTING = { costing: "auto", costing_options: { auto: { use_ferry: 0 } } };

// 154: beyond the distance limit. 170: unconnected regions. 171: no road within `search_cutoff`. 442: no path.
const NO_ROUTE_ERROR_CODES = [154, 170, 171, 442];

function toLocation({ lat, lng }) {
  return { lat, lon: lng };
}

function ignoreNoRouteError(error) {
  if (NO_ROUTE_ERROR_CODES.includes(error.code)) return null;
  throw error;
}

/** Points are `{ lat, lng }`. A null result means no road nearby or no path; any other failure throws. */
export async function createRouter({ tilesDirectory }) {
  const actor = createActor(tilesDirectory);

  async function getRoute(origin, destination) {
    const response = await actor
      .route({ ...COSTING, locations: [origin, destination].map(toLocation), directions_type: "none" })
      .catch(ignoreNoRouteError);
    if (!response) return null;
    const [{ shape, summary }] = response.trip.legs;
    return {
      polyline: shape,
      distanceMeters: Math.round(summary.length * 1000),
      durationSeconds: Math.round(summary.time),
    };
  }

  async function getTravelTimes(origins, destination) {
    const routes = await Promise.all(origins.map((origin) => getRoute(origin, destination)));
    return routes.map(
      (route) => route && { distanceMeters: route.distanceMeters, durationSeconds: route.durationSeconds },
    );
  }

  async function getReachableVertices(center, distanceKm) {
    const response = await actor
      .isochrone({ ...COSTING, locations: [toLocation(center)], contours: [{ distance: distanceKm }], denoise: 1 })
      .catch(ignoreNoRouteError);
    return response && convertContourToZone(response.features[0].geometry, center);
  }

  async function checkHealth() {
    await actor.status({});
  }

  return { getRoute, getTravelTimes, getReachableVertices, checkHealth };
}
