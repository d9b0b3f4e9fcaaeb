import { calculateDistanceMeters } from "@kawo/domain";

const RADIUS_METERS_BY_KIND = { area: 3000, town: 8000 };

/** Only centres are stored, so a locality is a circle. */
export function isInsideLocality(locality, point) {
  return calculateDistanceMeters(locality, point) <= RADIUS_METERS_BY_KIND[locality.kind];
}

/** Names the area of `point`, given the nearest bundled area or town: "Yaba, Lagos" or "Near Epe, Lagos State". */
export function formatAreaName(nearestLocality, point) {
  const areaName = `${nearestLocality.name}, ${nearestLocality.description}`;
  return isInsideLocality(nearestLocality, point) ? areaName : `Near ${areaName}`;
}
