import { expect, test } from "vitest";
import { selectItemOptions } from "./itemOptions.js";

const ITEM = {
  priceKobo: 3_000_00,
  options: [
    {
      name: "Protein",
      minCount: 1,
      maxCount: 1,
      choices: [
        { id: "chicken", name: "Chicken", priceKobo: 0 },
        { id: "turkey", name: "Turkey", priceKobo: 1_500_00 },
      ],
    },
    { name: "Extras", minCount: 0, maxCount: 2, choices: [{ id: "dodo", name: "Dodo", priceKobo: 500_00 }] },
  ],
};

test("unitPriceKobo includes the selected choices", () => {
  expect(selectItemOptions(ITEM, ["dodo", "turkey"])).toMatchObject({ unitPriceKobo: 5_000_00, isValid: true });
});

test.each([
  ["a required group is empty", []],
  ["a group's maximum is exceeded", ["chicken", "turkey"]],
  ["a choice id is unknown", ["chicken", "goat"]],
  ["a choice id is repeated", ["chicken", "dodo", "dodo"]],
])("isValid is false when %s", (_description, choiceIds) => {
  expect(selectItemOptions(ITEM, choiceIds).isValid).toBe(false);
});
