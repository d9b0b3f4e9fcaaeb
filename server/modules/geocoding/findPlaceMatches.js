import { calculateTextCost, TYPO_COST } from "./calculateTextCost.js";
import { findCorrections } from "./findCorrections.js";
import { listInterpretations } from "./listInterpretations.js";
import { calculateDistanceCost, calculateKindCost, calculateLocalityCost } from "./placeCosts.js";
import { findCandidatePlaces } from "./placeQueries.js";
import { joinFirstTwoWords } from "./placeWords.js";

/** Returns unsorted `{ place, cost, houseNumber }` matches of a parsed query, trying the cheapest strategies first. */
export async function findPlaceMatches(database, { houseNumber, words, allWords }, origin) {
  const search = { database, houseNumber, origin };
  const matches = await matchInterpretations(search, await listInterpretations(database, createTokens(words), origin));
  if (houseNumber) {
    // The number may be part of the name, as in "1004 Estate".
    matches.push(...(await matchName({ ...search, houseNumber: null }, createTokens(allWords))));
  }
  if (matches.some(({ cost }) => cost <= TYPO_COST)) return matches;

  const correctionsByWord = await findCorrections(database, words);
  const interpretations = await listInterpretations(database, createTokens(words, correctionsByWord), origin);
  matches.push(...(await matchInterpretations(search, interpretations)));
  matches.push(...(await matchCompoundName(search, interpretations.at(-1))));
  return matches.length > 0 ? matches : matchLeadingWords(search, interpretations.at(-1));
}

function createTokens(words, correctionsByWord = new Map()) {
  return words.map((word) => ({ word, corrections: correctionsByWord.get(word) ?? [] }));
}

async function matchInterpretations(search, interpretations) {
  const matchLists = await Promise.all(
    interpretations.map(({ nameTokens, localities }) => matchName(search, nameTokens, localities)),
  );
  return matchLists.flat();
}

/** Matches "Ala-Gomeji" to Alagomeji. */
async function matchCompoundName(search, { nameTokens, localities }) {
  if (nameTokens.length < 2) return [];
  return matchName(search, createTokens(joinFirstTwoWords(nameTokens.map(({ word }) => word))), localities);
}

/** Drops trailing words, such as a wrong street type or an unknown area, until the name matches. */
async function matchLeadingWords(search, { nameTokens, localities }) {
  for (let tokenCount = nameTokens.length - 1; tokenCount > 0; tokenCount--) {
    const matches = await matchName(search, nameTokens.slice(0, tokenCount), localities);
    if (matches.length > 0) return matches;
  }
  return [];
}

async function matchName({ database, houseNumber, origin }, tokens, localities = []) {
  const points = localities.length === 0 && origin ? [origin] : localities;
  const places = await findCandidatePlaces(database, tokens, points);
  return places
    .map((place) => ({
      place,
      houseNumber,
      cost:
        calculateTextCost(tokens, place) +
        calculateKindCost(place, houseNumber !== null) +
        calculateDistanceCost(place, origin) +
        calculateLocalityCost(place, localities),
    }))
    .filter(({ cost }) => cost < Infinity);
}
