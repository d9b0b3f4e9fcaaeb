import { expect, test } from "vitest";
import { calculateFeesKobo } from "./calculateFeesKobo.js";

test.each([
  [100_00, 1_50],
  [2_499_00, 37_49],
  [2_500_00, 137_50],
  [126_000_00, 1_990_00],
  [200_000_00, 2_000_00],
])("a charge of %i kobo costs %i kobo", (amountKobo, expectedFeesKobo) => {
  expect(calculateFeesKobo(amountKobo)).toBe(expectedFeesKobo);
});
