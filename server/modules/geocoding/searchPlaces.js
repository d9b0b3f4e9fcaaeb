import { MIN_PLACE_QUERY_LENGTH } from "@kawo/domain";
import { findPlaceMatches } from "./findPlaceMatches.js";
import { parsePlaceQuery } from "./parsePlaceQuery.js";

const MAX_RESULT_COUNT = 8;

/** Returns the best suggestions for a partly typed address. `lat` and `lng`, if given, rank nearby places first. */
export async function searchPlaces(context, { query, lat, lng }) {
  const parsedQuery = parsePlaceQuery(query);
  if (parsedQuery.words.join("").length < MIN_PLACE_QUERY_LENGTH) return { places: [] };

  const origin = lat === undefined || lng === undefined ? null : { lat, lng };
  const matches = await findPlaceMatches(context.database, parsedQuery, origin);
  const sortedMatches = matches.toSorted((a, b) => a.cost - b.cost || a.place.name.localeCompare(b.place.name));
  return { places: keepFirstMatchPerPlace(sortedMatches).slice(0, MAX_RESULT_COUNT).map(createSuggestion) };
}

function keepFirstMatchPerPlace(matches) {
  return matches.filter(({ place }, index) => index === matches.findIndex((match) => match.place.id === place.id));
}

function createSuggestion({ place: { id, name, description, lat, lng }, linePrefix }) {
  return { id, name, description, line: `${linePrefix}${name}, ${description}`, lat, lng };
}
