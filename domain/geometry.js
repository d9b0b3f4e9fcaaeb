import polyline from "@mapbox/polyline";
import { distance } from "@turf/distance";
import CheapRuler from "cheap-ruler";

// Valhalla encodes route shapes with six decimal places.
const POLYLINE_PRECISION = 6;

/** Converts `{ lat, lng }` to a GeoJSON position. */
export function toGeoJsonPosition({ lat, lng }) {
  return [lng, lat];
}

/** Returns the straight-line distance between two `{ lat, lng }` points. */
export function calculateDistanceMeters(origin, destination) {
  return distance(toGeoJsonPosition(origin), toGeoJsonPosition(destination), { units: "meters" });
}

/** Returns a function that gives the metres from `origin` to a point in the same city. Quick enough for long lists. */
export function createDistanceFunction(origin) {
  const ruler = new CheapRuler(origin.lat, "meters");
  const originPosition = toGeoJsonPosition(origin);
  return (point) => ruler.distance(originPosition, toGeoJsonPosition(point));
}

/** Returns the point at `fraction` (0 to 1) of the way from `origin` to `destination`. */
export function interpolatePoint(origin, destination, fraction) {
  return {
    lat: origin.lat + (destination.lat - origin.lat) * fraction,
    lng: origin.lng + (destination.lng - origin.lng) * fraction,
  };
}

export function encodePolyline(points) {
  return polyline.encode(
    points.map(({ lat, lng }) => [lat, lng]),
    POLYLINE_PRECISION,
  );
}

export function decodePolyline(encodedPolyline) {
  return polyline.decode(encodedPolyline, POLYLINE_PRECISION).map(([lat, lng]) => ({ lat, lng }));
}
