import { calculateDistanceMeters } from "@kawo/domain";

const BUNDLED_COST_BY_KIND = { city: -1.5, town: 0, area: 0 };
const IMPORTED_COST_BY_KIND = { town: 1.5, area: 1.5, street: 2, landmark: 2 };
// Wider than a typical locality, because people name a better-known neighbour and only centres are stored.
const LOCALITY_RADIUS_METERS_BY_KIND = { area: 6000, town: 15_000, city: 40_000, state: 150_000 };
const NEIGHBOURING_LOCALITY_COST = 1;

/** Prefers well-known places, except that a house number makes a street the most likely target. */
export function calculateKindCost({ kind, isBundled }, hasHouseNumber) {
  if (hasHouseNumber && kind === "street") return -1;
  return (isBundled ? BUNDLED_COST_BY_KIND : IMPORTED_COST_BY_KIND)[kind];
}

/** Grows logarithmically: 0.1 at 1 km, 0.8 at 10 km, 1.9 at 100 km and 3.2 at 1,000 km. `origin` may be null. */
export function calculateDistanceCost(place, origin) {
  return origin ? 0.55 * Math.log1p(calculateDistanceMeters(place, origin) / 3000) : 0;
}

/** Returns the cost of the best of `localities` for `place`: Infinity if it is outside all, 0 if there are none. */
export function calculateLocalityCost(place, localities) {
  if (localities.length === 0) return 0;
  return Math.min(...localities.map((locality) => locality.cost + calculateContainmentCost(place, locality)));
}

function calculateContainmentCost(place, locality) {
  const radiusFraction = calculateDistanceMeters(place, locality) / LOCALITY_RADIUS_METERS_BY_KIND[locality.kind];
  const isInDescription = place.description.split(", ").includes(locality.name);
  // Only a state's name is unique; a distant place that names an area is in a namesake of it.
  if (isInDescription && (locality.kind === "state" || radiusFraction <= 1)) return 0;
  return radiusFraction <= 1 ? NEIGHBOURING_LOCALITY_COST + radiusFraction : Infinity;
}
