import { findPlaceMatches } from "./findPlaceMatches.js";
import { parsePlaceQuery } from "./parsePlaceQuery.js";

const MIN_QUERY_LENGTH = 2;
const MAX_RESULT_COUNT = 8;

/** Returns the best suggestions for a partly typed address. `lat` and `lng`, if given, rank nearby places first. */
export async function searchPlaces(context, { query, lat, lng }) {
  const parsedQuery = parsePlaceQuery(query);
  if (parsedQuery.words.join("").length < MIN_QUERY_LENGTH) return { places: [] };

  const origin = lat === undefined || lng === undefined ? null : { lat, lng };
  const matches = await findPlaceMatches(context.database, parsedQuery, origin);
  const places = matches
    .sort((a, b) => a.cost - b.cost || a.place.name.localeCompare(b.place.name))
    .filter(({ place }, index) => index === matches.findIndex((match) => match.place.id === place.id))
    .slice(0, MAX_RESULT_COUNT)
    .map(createSuggestion);
  return { places };
}

function createSuggestion({ place: { id, name, description, lat, lng }, linePrefix }) {
  return { id, name, description, line: `${linePrefix}${name}, ${description}`, lat, lng };
}
