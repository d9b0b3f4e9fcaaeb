import { getPolygonVertices } from "@kawo/domain";
import { convex } from "@turf/convex";

export function convertContourToZone(contour) {
  return getPolygonVertices(convex(contour).geometry);
}
