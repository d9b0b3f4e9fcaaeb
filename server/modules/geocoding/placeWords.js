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
  return [...new Set([word, ...SYNONYM_GROUPS.filter((group) => group.includes(word)).flat()])];
}

/** Compound names are written both ways: "Sabon Gari" and "Sabongari". `words` needs two elements. */
export function joinFirstTwoWords([firstWord, secondWord, ...otherWords]) {
  return [firstWord + secondWord, ...otherWords];
}

/** Returns each spelling of a place's name and aliases as an array of words. */
export function listSpellings({ name, aliases }) {
  return [name, ...aliases]
    .map(splitWords)
    .flatMap((words) => (words.length > 1 && isPlainWord(words[1]) ? [words, joinFirstTwoWords(words)] : [words]));
}

/** Returns the value of `places.terms`: every prefix of every word that can find the place. */
export function createSearchTerms(place) {
  const words = listSpellings(place).flat().flatMap(listWordForms);
  return [...new Set(words.flatMap(listPrefixes))];
}

function isPlainWord(word) {
  return listWordForms(word).length === 1;
}

function listPrefixes(word) {
  return Array.from(word, (_, index) => word.slice(0, index + 1));
}
