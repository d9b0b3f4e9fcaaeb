import { calculateHeading, decodePolyline, sliceRemainingRoute } from "@kawo/domain";

/** Returns the `{ lat, lng, heading }` that lies `distanceMeters` further along the rider's route in `tracking`. */
export function moveAlongRoute({ routePolyline, travelledMeters }, distanceMeters) {
  const [point, nextPoint] = sliceRemainingRoute(decodePolyline(routePolyline), travelledMeters + distanceMeters);
  return { ...point, heading: nextPoint ? calculateHeading(point, nextPoint) : null };
}
