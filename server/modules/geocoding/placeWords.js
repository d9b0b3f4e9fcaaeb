// The words of a group match each other. "st" and "dr" have two meanings, so each is in two groups.
const SYNONYM_GROUPS = [
  ["street", "st", "str"],
  ["saint", "st"],
  ["road", "rd"],
  ["avenue", "ave", "av"],
  ["close", "cl"],
  ["crescent", "cres", "cresc"],
  ["drive", "dr"],
  ["doctor", "dr"],
  ["way", "wy"],
  ["lane", "ln"],
  ["boulevard", "blvd"],
  ["expressway", "expy"],
  ["junction", "jct", "junc"],
  ["estate", "est"],
  ["market", "mkt"],
  ["unguwan", "ungwan", "anguwan", "angwan"],
  ["1", "i", "one"],
  ["2", "ii", "two"],
  ["3", "iii", "three"],
  ["4", "iv", "four"],
  ["1st", "first"],
  ["2nd", "second"],
  ["3rd", "third"],
  ["4th", "fourth"],
];
const FORMS_BY_WORD = new Map(
  SYNONYM_GROUPS.flat().map((word) => [word, SYNONYM_GROUPS.filter((group) => group.includes(word)).flat()]),
);

// Hausa's hooked letters have no Unicode decomposition.
const HOOKED_LETTERS = { ɓ: "b", ɗ: "d", ƙ: "k", ƴ: "y" };
const INITIALISM_PATTERN = /\b[a-z](?:[./][a-z]\b)+/g;

/** Returns lowercase ASCII words: "Ọ̀bà-Àkran, G.R.A. Phase2" gives oba, akran, gra, phase and 2. */
export function splitWords(text) {
  const normalizedText = text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\p{Mark}'’‘ʼ`]/gu, "")
    .replace(/[ɓɗƙƴ]/g, (letter) => HOOKED_LETTERS[letter])
    .replace(INITIALISM_PATTERN, (initialism) => initialism.replace(/[./]/g, ""))
    .replace(/([a-z]{2})(\d)/g, "$1 $2");
  return normalizedText.match(/[a-z0-9]+/g) ?? [];
}

/** Returns `word` with its abbreviations or expansions. */
export function listWordForms(word) {
  return FORMS_BY_WORD.get(word) ?? [word];
}

/** Returns true for words such as "road" and "ii", which many names share. */
export function isGenericWord(word) {
  return FORMS_BY_WORD.has(word);
}

/** Returns the same key for spellings of one name: "Wuse II" and "wuse 2", "Oba-Akran Ave" and "Oba Akran Avenue". */
export function createPlaceNameKey(name) {
  return splitWords(name)
    .map((word) => listWordForms(word)[0])
    .join("");
}

/** Compound names are written both ways: "Sabon Gari" and "Sabongari". `words` needs two elements. */
export function joinFirstTwoWords([firstWord, secondWord, ...otherWords]) {
  return [firstWord + secondWord, ...otherWords];
}

/** Returns each spelling of a place's name and aliases as an array of words. */
export function listSpellings({ name, aliases }) {
  return [name, ...aliases]
    .map(splitWords)
    .flatMap((words) => (words.length > 1 && !isGenericWord(words[1]) ? [words, joinFirstTwoWords(words)] : [words]));
}

/** Returns the value of `places.terms`: every prefix of every word that can find the place. */
export function createSearchTerms(place) {
  const words = listSpellings(place).flat().flatMap(listWordForms);
  return [...new Set(words.flatMap(listPrefixes))];
}

function listPrefixes(word) {
  return Array.from(word, (_, index) => word.slice(0, index + 1));
}
