import { expect, test } from "vitest";
import { createPlaceNameKey, splitWords } from "./placeWords.js";

test.each([
  ["IKEJA", ["ikeja"]],
  ["Èbúté-Mẹ́tta", ["ebute", "metta"]],
  ["Ƙofar Ɗan Agundi", ["kofar", "dan", "agundi"]],
  ["Jama’are", ["jamaare"]],
  ["Ikeja G.R.A.", ["ikeja", "gra"]],
  ["V/I", ["vi"]],
  ["Wuse2", ["wuse", "2"]],
  ["3rd Avenue", ["3rd", "avenue"]],
  ["%_\\", []],
])("splitWords(%j) returns %j", (text, expectedWords) => {
  expect(splitWords(text)).toEqual(expectedWords);
});

test.each(["Oba Akran Avenue", "oba-akran ave", "Obaakran Av."])("createPlaceNameKey normalizes %j", (name) => {
  expect(createPlaceNameKey(name)).toBe("obaakranavenue");
});
