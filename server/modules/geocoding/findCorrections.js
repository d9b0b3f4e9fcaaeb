import { sql } from "kysely";
import { isGenericWord } from "./placeWords.js";

const ALPHABET = [..."abcdefghijklmnopqrstuvwxyz"];
// A shorter term is one edit away from too many names.
const MIN_CORRECTION_LENGTH = 4;
const CORRECTABLE_WORD_PATTERN = /^[a-z]{3,20}$/;

/** Returns a map from each of `words` to the indexed terms that are one typo away from it. */
export async function findCorrections(database, words) {
  const editsByWord = words.map((word) => [word, listEdits(word)]);
  const allEdits = editsByWord.flatMap(([, edits]) => edits);
  const rows = await database
    .selectFrom("placeTerms")
    .select("term")
    // The subquery hides the array from the planner, which would otherwise estimate every element's selectivity.
    .where("term", "=", sql`ANY((SELECT ${allEdits}::text[])::text[])`)
    .execute();
  const indexedTerms = new Set(rows.map((row) => row.term));
  return new Map(editsByWord.map(([word, edits]) => [word, edits.filter((edit) => indexedTerms.has(edit))]));
}

/** Lists the results of one deletion, transposition, substitution or insertion. */
function listEdits(word) {
  if (isGenericWord(word) || !CORRECTABLE_WORD_PATTERN.test(word)) return [];
  const edits = new Set();
  for (let index = 0; index < word.length; index++) {
    const [head, letter, tail] = [word.slice(0, index), word[index], word.slice(index + 1)];
    edits.add(head + tail);
    edits.add(head + tail.slice(0, 1) + letter + tail.slice(1));
    for (const otherLetter of ALPHABET) {
      edits.add(head + otherLetter + tail);
      edits.add(head + otherLetter + letter + tail);
    }
  }
  return [...edits].filter((edit) => edit !== word && edit.length >= MIN_CORRECTION_LENGTH);
}
