import { TYPO_COST } from "./calculateTextCost.js";
import { findCorrections } from "./findCorrections.js";
import { findPartialMatches } from "./findPartialMatches.js";
import { listInterpretations } from "./listInterpretations.js";
import { matchName } from "./matchName.js";
import { joinFirstTwoWords } from "./placeWords.js";

// A mistyped query of this many words does not match another place by chance.
const UNAMBIGUOUS_WORD_COUNT = 3;

/** Returns the unsorted matches of a parsed query: as typed, then with typos corrected, then for parts of it. */
export async function findPlaceMatches(database, { houseNumber, text, words, allWords }, origin) {
  const search = { database, houseNumber, text, origin };
  const matches = await matchInterpretations(search, await listInterpretations(database, createTokens(words), origin));
  if (houseNumber) {
    // The number may be part of the name, as in "1004 Estate".
    matches.push(...(await matchName({ ...search, houseNumber: null }, createTokens(allWords))));
  }
  if (matches.some(({ cost }) => cost <= TYPO_COST || words.length >= UNAMBIGUOUS_WORD_COUNT)) return matches;

  const correctionsByWord = await findCorrections(database, words);
  const interpretations = await listInterpretations(database, createTokens(words, correctionsByWord), origin);
  matches.push(...(await matchInterpretations(search, interpretations)));
  matches.push(...(await matchCompoundName(search, interpretations.at(-1))));
  return matches.length > 0 ? matches : findPartialMatches(search, interpretations);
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
