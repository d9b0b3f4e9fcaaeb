import { calculateDistanceMeters } from "@kawo/domain";
import Flatbush from "flatbush";
import { formatAreaName, isInsideLocality } from "./areaNames.js";
import { createPlaceNameKey } from "./placeWords.js";
import { removeKnownLocalities } from "./removeKnownLocalities.js";

const IMPORTED_LOCALITY_RADIUS_METERS = 3000;

/**
 * Turns an extract's `{ kind, name, aliases, lat, lng, pointCount }` features into places with descriptions.
 * Features of the same kind, name and description become one place, so a long street has one place in each area.
 */
export function createImportedPlaces(features, bundledPlaces) {
  const bundledLocalities = bundledPlaces.filter(({ kind }) => kind !== "state");
  const localities = removeKnownLocalities(filterByKind(features, ["town", "area"]), bundledLocalities);
  // Bus stops often have the name of their area.
  const landmarks = removeKnownLocalities(filterByKind(features, ["landmark"]), bundledLocalities);
  const findBundledLocality = createNearestFinder(filterByKind(bundledPlaces, ["town", "area"]));
  const findImportedLocality = createNearestFinder(localities);

  function describeLocality(locality) {
    return formatAreaName(findBundledLocality(locality), locality);
  }

  // Outside the bundled areas, an imported locality tells apart the namesakes of one town.
  function describeAddress(feature) {
    const bundledLocality = findBundledLocality(feature);
    const areaName = formatAreaName(bundledLocality, feature);
    if (bundledLocality.kind === "area" && isInsideLocality(bundledLocality, feature)) return areaName;
    const locality = findImportedLocality(feature);
    const isNearby = locality && calculateDistanceMeters(locality, feature) <= IMPORTED_LOCALITY_RADIUS_METERS;
    return isNearby ? `${locality.name}, ${areaName}` : areaName;
  }

  const addresses = [...filterByKind(features, ["street"]), ...landmarks];
  return mergeDuplicates([
    ...localities.map((locality) => ({ ...locality, description: describeLocality(locality) })),
    ...addresses.map((feature) => ({ ...feature, description: describeAddress(feature) })),
  ]);
}

function filterByKind(places, kinds) {
  return places.filter(({ kind }) => kinds.includes(kind));
}

function createNearestFinder(places) {
  if (places.length === 0) return () => null;
  const index = new Flatbush(places.length);
  for (const { lat, lng } of places) index.add(lng, lat);
  index.finish();
  return ({ lat, lng }) => places[index.neighbors(lng, lat, 1)[0]];
}

/** Keeps the position of the duplicate with the most points, and the aliases of all. */
function mergeDuplicates(places) {
  const placesByKey = new Map();
  for (const place of places.toSorted((a, b) => b.pointCount - a.pointCount)) {
    const key = [place.kind, createPlaceNameKey(place.name), place.description].join("|");
    const keptPlace = placesByKey.get(key) ?? place;
    placesByKey.set(key, { ...keptPlace, aliases: [...new Set([...keptPlace.aliases, ...place.aliases])] });
  }
  return [...placesByKey.values()];
}
