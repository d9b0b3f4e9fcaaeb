import { calculateTextCost, TYPO_COST } from "./calculateTextCost.js";
import { calculateDistanceCost, calculateLocalityCost } from "./placeCosts.js";
import { findBundledPlaces } from "./placeQueries.js";
import { listSpellings } from "./placeWords.js";

const MAX_LOCALITY_COUNT = 3;
// Lets "ikeja" include Ikeja GRA, but not "vi" Victoria Garden City.
const COST_TOLERANCE = 1;

/**
 * Lists the ways to split `tokens` into a name and a trailing area, town or state, as `{ nameTokens, localities }`.
 * "allen avenue ikeja lagos" gives the whole text, "allen avenue ikeja" in Lagos, and "allen avenue" in Ikeja.
 */
export async function listInterpretations(database, tokens, origin) {
  const bundledPlaces = await findPossibleLocalities(database, tokens);
  const interpretations = [];
  let interpretation = { nameTokens: tokens, localities: [] };
  while (interpretation) {
    interpretations.push(interpretation);
    interpretation = splitTrailingLocality(interpretation, bundledPlaces, origin);
  }
  return interpretations;
}

async function findPossibleLocalities(database, tokens) {
  // A single character would match too many localities to be useful.
  const trailingTokens = tokens.slice(1).filter(({ word }) => word.length > 1);
  const places = trailingTokens.length > 0 ? await findBundledPlaces(database, trailingTokens) : [];
  return places.map((place) => ({ ...place, spellings: listSpellings(place) }));
}

/** Splits off the longest suffix of `nameTokens` that names a place in `outerLocalities`, or returns null. */
function splitTrailingLocality({ nameTokens, localities: outerLocalities }, bundledPlaces, origin) {
  for (let index = 1; index < nameTokens.length; index++) {
    const localities = findBestLocalities(nameTokens.slice(index), bundledPlaces, outerLocalities, origin);
    if (localities.length > 0) return { nameTokens: nameTokens.slice(0, index), localities };
  }
  return null;
}

function findBestLocalities(tokens, bundledPlaces, outerLocalities, origin) {
  const localities = bundledPlaces
    .map((place) => ({ place, textCost: calculateLocalityTextCost(tokens, place) }))
    .filter(({ textCost }) => textCost <= TYPO_COST)
    .map(({ place, textCost }) => ({ ...place, cost: textCost + calculateLocalityCost(place, outerLocalities) }));
  const costLimit = Math.min(...localities.map(({ cost }) => cost)) + COST_TOLERANCE;
  return localities
    .filter(({ cost }) => cost < costLimit)
    .sort((a, b) => a.cost + calculateDistanceCost(a, origin) - (b.cost + calculateDistanceCost(b, origin)))
    .slice(0, MAX_LOCALITY_COUNT);
}

/** A locality is typed from its first word, so that the "road" of "Airport Road" does not match the area Iwo Road. */
function calculateLocalityTextCost(tokens, { spellings }) {
  const matchingSpellings = spellings.filter(([firstWord]) => calculateTextCost([tokens[0]], [[firstWord]]) < Infinity);
  return calculateTextCost(tokens, matchingSpellings);
}
