import CheapRuler from "cheap-ruler";
import { toGeoJsonPosition } from "./geometry.js";

const createRuler = (routePoints) => new CheapRuler(routePoints[0].lat, "meters");
const toPoint = ([lng, lat]) => ({ lat, lng });

/** Returns the part of a route that lies beyond its first `travelledMeters`. Past the end, that is its last point. */
export function sliceRemainingRoute(routePoints, travelledMeters) {
  const line = createRuler(routePoints).lineSliceAlong(travelledMeters, Infinity, routePoints.map(toGeoJsonPosition));
  return line.length > 0 ? line.map(toPoint) : routePoints.slice(-1);
}

/**
 * Finds the nearest spot to `point` on the stretch of a route from `minMeters` to `maxMeters` along it.
 * Returns `{ travelledMeters, offRouteMeters }`. The limits keep a point from matching a road that doubles back.
 */
export function projectOntoRoute(routePoints, point, { minMeters, maxMeters }) {
  const ruler = createRuler(routePoints);
  const position = toGeoJsonPosition(point);
  const stretch = ruler.lineSliceAlong(minMeters, maxMeters, routePoints.map(toGeoJsonPosition));
  if (stretch.length < 2) return { travelledMeters: minMeters, offRouteMeters: Infinity };

  const nearest = ruler.pointOnLine(stretch, position);
  return {
    travelledMeters: Math.round(
      minMeters + ruler.lineDistance([...stretch.slice(0, nearest.index + 1), nearest.point]),
    ),
    offRouteMeters: Math.round(ruler.distance(position, nearest.point)),
  };
}

/** Returns the compass direction from `origin` to `destination`, from 0 to 360 degrees. */
export function calculateHeading(origin, destination) {
  return (createRuler([origin]).bearing(toGeoJsonPosition(origin), toGeoJsonPosition(destination)) + 360) % 360;
}
