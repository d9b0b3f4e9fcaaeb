import { matchName } from "./matchName.js";
import { calculateDistanceCost } from "./placeCosts.js";
import { splitWords } from "./placeWords.js";

const MAX_LEADING_WORD_COUNT = 4;
const DROPPED_WORD_COST = 2;
const UNKNOWN_STREET_COST = 6;
const DROPPED_LOCALITY_COST = 12;

/** Returns matches for parts of a query that matches nothing as a whole. */
export async function findPartialMatches(search, interpretations) {
  const interpretation = interpretations.at(-1);
  const matches = [...(await matchLeadingWords(search, interpretation)), ...matchLocalities(search, interpretation)];
  if (interpretations.length === 1) return matches;

  const outerMatches = await matchName(search, interpretation.nameTokens, interpretations.at(-2).localities);
  return [...matches, ...addCost(outerMatches, DROPPED_LOCALITY_COST)];
}

/** Drops trailing words, such as a wrong street type or an unknown area, until the name matches. */
async function matchLeadingWords(search, { nameTokens, localities }) {
  for (let tokenCount = Math.min(nameTokens.length - 1, MAX_LEADING_WORD_COUNT); tokenCount > 0; tokenCount--) {
    const tokens = nameTokens.slice(0, tokenCount).map((token) => ({ ...token, isWholeWord: true }));
    const matches = await matchName(search, tokens, localities);
    if (matches.length > 0) return addCost(matches, (nameTokens.length - tokenCount) * DROPPED_WORD_COST);
  }
  return [];
}

/** Suggests Ikeja for "12 Unmapped Close, Ikeja", and keeps the typed street in the address line. */
function matchLocalities({ houseNumber, text, origin }, { nameTokens, localities }) {
  const street = getLeadingText(text, nameTokens.length);
  return localities
    .filter(({ kind }) => kind !== "state")
    .map((locality) => ({
      place: locality,
      linePrefix: houseNumber ? `${houseNumber} ${street}, ` : `${street}, `,
      cost: UNKNOWN_STREET_COST + locality.cost + calculateDistanceCost(locality, origin),
    }));
}

function getLeadingText(text, wordCount) {
  const separator = [...text.matchAll(/[ ,]/g)].find(
    ({ index }) => splitWords(text.slice(0, index)).length >= wordCount,
  );
  return text.slice(0, separator?.index);
}

function addCost(matches, extraCost) {
  return matches.map((match) => ({ ...match, cost: match.cost + extraCost }));
}
