import { listWordForms } from "./placeWords.js";

export const TYPO_COST = 3;
const PREFIX_COST = 1;
const SKIPPED_FIRST_WORD_COST = 1;
const UNMATCHED_WORD_COST = 0.3;

/**
 * Returns how badly `tokens` match the best of a place's `spellings`: 0 for the same words, Infinity for no match.
 * A token is one typed word: `{ word, corrections, isWholeWord? }`. It also matches as a prefix unless `isWholeWord`.
 */
export function calculateTextCost(tokens, spellings) {
  return Math.min(...spellings.map((nameWords) => calculateSpellingCost(tokens, nameWords)));
}

function calculateSpellingCost(tokens, nameWords) {
  const matchedIndexes = new Set();
  let cost = 0;
  for (const token of tokens) {
    const wordCosts = nameWords.map((nameWord, index) =>
      matchedIndexes.has(index) ? Infinity : calculateWordCost(token, nameWord),
    );
    const lowestCost = Math.min(...wordCosts);
    if (lowestCost === Infinity) return Infinity;
    matchedIndexes.add(wordCosts.indexOf(lowestCost));
    cost += lowestCost;
  }
  if (!matchedIndexes.has(0)) cost += SKIPPED_FIRST_WORD_COST;
  return cost + (nameWords.length - tokens.length) * UNMATCHED_WORD_COST;
}

function calculateWordCost({ word, corrections, isWholeWord }, nameWord) {
  const nameForms = listWordForms(nameWord);
  if (nameForms.includes(word)) return 0;
  const isPrefix = (text) => !isWholeWord && nameForms.some((form) => form.startsWith(text));
  if (isPrefix(word)) return PREFIX_COST;
  if (corrections.some((correction) => nameForms.includes(correction))) return TYPO_COST;
  return corrections.some(isPrefix) ? TYPO_COST + PREFIX_COST : Infinity;
}
