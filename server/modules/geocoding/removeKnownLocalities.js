import { calculateDistanceMeters } from "@kawo/domain";
import { createPlaceNameKey } from "./placeWords.js";

const DUPLICATE_RADIUS_METERS = 10_000;

/** Returns `places` without those that have the name or an alias of one of `knownLocalities` nearby. */
export function removeKnownLocalities(places, knownLocalities) {
  const localitiesByNameKey = new Map();
  for (const locality of knownLocalities) {
    for (const nameKey of [locality.name, ...locality.aliases].map(createPlaceNameKey)) {
      localitiesByNameKey.set(nameKey, [...(localitiesByNameKey.get(nameKey) ?? []), locality]);
    }
  }
  return places.filter((place) => {
    const namesakes = localitiesByNameKey.get(createPlaceNameKey(place.name)) ?? [];
    return namesakes.every((namesake) => calculateDistanceMeters(place, namesake) > DUPLICATE_RADIUS_METERS);
  });
}
