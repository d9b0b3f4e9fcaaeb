import { TYPO_COST } from "./calculateTextCost.js";
import { findCorrections } from "./findCorrections.js";
import { findPartialMatches } from "./findPartialMatches.js";
import { listInterpretations } from "./listInterpretations.js";
import { matchName } from "./matchName.js";
import { joinFirstTwoWords } from "./placeWords.js";

// A mistyped query of this many words does not match another place by chance.
const UNAMBIGUOUS_WORD_COUNT = 3;
const NUMBERED_NAME_COST = -3;

/** Returns the unsorted matches of a parsed query: as typed, then with typos corrected, then for parts of it. */
export async function findPlaceMatches(database, { houseNumber, text, words, allWords }, origin) {
  const search = { database, houseNumber, text, origin };
  const matches = await matchInterpretations(search, await listInterpretations(database, createTokens(words), origin));
  if (houseNumber) matches.push(...(await matchNumberedName(search, allWords)));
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

/** Matches a name that contains the apparent house number, such as "1004 Estate", and prefers it to other estates. */
async function matchNumberedName(search, allWords) {
  const tokens = createTokens(allWords).map((token, index) => ({ ...token, isWholeWord: index < allWords.length - 1 }));
  const matches = await matchName({ ...search, houseNumber: null }, tokens);
  return matches.map((match) => ({ ...match, cost: match.cost + NUMBERED_NAME_COST }));
}

/** Matches "Ala-Gomeji" to Alagomeji. */
async function matchCompoundName(search, { nameTokens, localities }) {
  if (nameTokens.length < 2) return [];
  return matchName(search, createTokens(joinFirstTwoWords(nameTokens.map(({ word }) => word))), localities);
}
