import { calculateDistanceMeters } from "@kawo/domain";

// The distance from its centre within which a point counts as inside a locality.
const RADIUS_METERS_BY_KIND = { area: 3000, town: 8000 };

/** Names the area of `point`, given the nearest bundled area or town: "Yaba, Lagos" or "Near Epe, Lagos State". */
export function formatAreaName(nearestLocality, point) {
  const areaName = `${nearestLocality.name}, ${nearestLocality.description}`;
  const isInside = calculateDistanceMeters(nearestLocality, point) <= RADIUS_METERS_BY_KIND[nearestLocality.kind];
  return isInside ? areaName : `Near ${areaName}`;
}
