import { calculateTextCost } from "./calculateTextCost.js";
import { calculateDistanceCost, calculateKindCost, calculateLocalityCost } from "./placeCosts.js";
import { findCandidatePlaces } from "./placeQueries.js";
import { listSpellings } from "./placeWords.js";

/**
 * Returns a `{ place, cost, linePrefix }` match for each place that `tokens` name, within `localities` if any.
 * `linePrefix` is the typed text to keep before the place's name in the address line.
 */
export async function matchName({ database, houseNumber, origin }, tokens, localities = []) {
  const points = localities.length === 0 && origin ? [origin] : localities;
  const places = await findCandidatePlaces(database, tokens, points);
  return places
    .map((place) => ({
      place,
      linePrefix: houseNumber ? `${houseNumber} ` : "",
      cost:
        calculateTextCost(tokens, listSpellings(place)) +
        calculateKindCost(place, houseNumber !== null) +
        calculateDistanceCost(place, origin) +
        calculateLocalityCost(place, localities),
    }))
    .filter(({ cost }) => cost < Infinity);
}
