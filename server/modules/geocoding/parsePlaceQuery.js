import { splitWords } from "./placeWords.js";

const MAX_WORD_COUNT = 10;
// Matches "12 ", "No. 5B, ", "#7 ", "12-14 " and "Flat 2, Plot 1161 ".
const HOUSE_NUMBER_PATTERN =
  /^(?:(?:flat|block|suite|shop) \w{1,3}[ ,]+(?=\d|no\b|plot|house|block|flat))*(?:(?:no|number|plot|house|flat|block|suite|shop)\.? ?|#)?\d+[a-z]?(?:[/-]\d+[a-z]?)?[ ,.]+(?=[\p{Letter}\d])/iu;

/** Splits typed text into a leading house number (or null), the words after it, and all of its words. */
export function parsePlaceQuery(query) {
  const text = query
    .trim()
    .replace(/\s+/g, " ")
    .replace(/, ?nigeria\.?$/i, "");
  const prefix = text.match(HOUSE_NUMBER_PATTERN)?.[0] ?? "";
  return {
    houseNumber: prefix.replace(/[ ,.]+$/, "") || null,
    words: splitWords(text.slice(prefix.length)).slice(0, MAX_WORD_COUNT),
    allWords: splitWords(text).slice(0, MAX_WORD_COUNT),
  };
}
