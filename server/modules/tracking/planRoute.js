import { calculateDistanceMeters, encodePolyline } from "@kawo/domain";

// For places without road data: roads are about half as long again as the straight line, at 20 km/h.
const DETOUR_FACTOR = 1.5;
const ESTIMATED_METERS_PER_SECOND = 20 / 3.6;

export function estimateStraightRoute(origin, destination) {
  const distanceMeters = Math.round(calculateDistanceMeters(origin, destination) * DETOUR_FACTOR);
  return {
    polyline: encodePolyline([origin, destination]),
    distanceMeters,
    durationSeconds: Math.round(distanceMeters / ESTIMATED_METERS_PER_SECOND),
    isApproximate: true,
  };
}

/** Returns the road route, or a straight-line estimate where no road data reaches. Throws when routing fails. */
export async function planRoute({ router }, origin, destination) {
  const route = await router.getRoute(origin, destination);
  return route ? { ...route, isApproximate: false } : estimateStraightRoute(origin, destination);
}
