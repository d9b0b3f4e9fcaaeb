import { splitWords } from "./placeWords.js";

const MAX_WORD_COUNT = 10;
const PREPOSITION_PATTERN = /^(?:behind|beside|by|near|off|opposite|opp\.?) /i;
const COUNTRY_PATTERN = /(?<! of)[, ]+nigeria\.?$/i;

const UNIT_LABEL = String.raw`(?:block|flat|house|no|number|plot|shop|suite)\.? ?`;
const NUMBER = String.raw`\d+[a-z]?(?:[/-]\d+[a-z]?)?[ ,.]+`;
// Matches "12 ", "No. 5B, ", "#7 ", "12-14 " and "Flat 2, Plot 1161 ", if more text follows.
const HOUSE_NUMBER_PATTERN = new RegExp(`^(?:${UNIT_LABEL}${NUMBER})*(?:${UNIT_LABEL}|#)?${NUMBER}(?=[^ ,.])`, "i");
// "21 Road" is a street's name, whereas "21 Road 5" is a house in Road 5.
const NUMBERED_STREET_PATTERN = /^\d+ (?:avenue|ave|close|road|rd)\b(?! (?:\d|[a-z]\b))/i;

/** Splits `query` into a leading house number (or null) and the text and words after it. `allWords` covers both. */
export function parsePlaceQuery(query) {
  const text = query.trim().replace(/\s+/g, " ").replace(PREPOSITION_PATTERN, "").replace(COUNTRY_PATTERN, "");
  const prefix = NUMBERED_STREET_PATTERN.test(text) ? "" : (text.match(HOUSE_NUMBER_PATTERN)?.[0] ?? "");
  return {
    houseNumber: prefix.replace(/[ ,.]+$/, "") || null,
    text: text.slice(prefix.length),
    words: splitWords(text.slice(prefix.length)).slice(0, MAX_WORD_COUNT),
    allWords: splitWords(text).slice(0, MAX_WORD_COUNT),
  };
}
