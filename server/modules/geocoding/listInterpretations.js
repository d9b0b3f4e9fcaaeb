import { calculateTextCost } from "./calculateTextCost.js";
import { calculateDistanceCost, calculateLocalityCost } from "./placeCosts.js";
import { findBundledPlaces } from "./placeQueries.js";

const MAX_LOCALITY_COUNT = 3;

/**
 * Lists the ways to split `tokens` into a name and a trailing area, town or state, as `{ nameTokens, localities }`.
 * "allen avenue ikeja lagos" gives the whole text, "allen avenue ikeja" in Lagos, and "allen avenue" in Ikeja.
 */
export async function listInterpretations(database, tokens, origin) {
  const bundledPlaces = tokens.length > 1 ? await findBundledPlaces(database, tokens.slice(1)) : [];
  const interpretations = [];
  let interpretation = { nameTokens: tokens, localities: [] };
  while (interpretation) {
    interpretations.push(interpretation);
    interpretation = splitTrailingLocality(interpretation, bundledPlaces, origin);
  }
  return interpretations;
}

/** Splits off the longest suffix of `nameTokens` that names a place in `outerLocalities`, or returns null. */
function splitTrailingLocality({ nameTokens, localities: outerLocalities }, bundledPlaces, origin) {
  for (let index = 1; index < nameTokens.length; index++) {
    const localityTokens = nameTokens.slice(index);
    const localities = bundledPlaces
      .map((place) => ({
        ...place,
        cost: calculateTextCost(localityTokens, place) + calculateLocalityCost(place, outerLocalities),
      }))
      .filter(({ cost }) => cost < Infinity)
      .sort((a, b) => a.cost + calculateDistanceCost(a, origin) - (b.cost + calculateDistanceCost(b, origin)))
      .slice(0, MAX_LOCALITY_COUNT);
    if (localities.length > 0) return { nameTokens: nameTokens.slice(0, index), localities };
  }
  return null;
}
