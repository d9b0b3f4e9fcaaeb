import { expect, test } from "vitest";
import { calculateEarnedPoints, calculateReversedPoints } from "./loyalty.js";

test.each([
  [99_99, 0],
  [4_250_00, 42],
  [12_000_00, 120],
])("subtotalKobo %i earns %i points", (subtotalKobo, expected) => {
  expect(calculateEarnedPoints(subtotalKobo)).toBe(expected);
});

test.each([
  [13_300_00, 0, 120],
  [6_650_00, 0, 60],
  [100_00, 0, 0],
  [13_300_00, 100, 20],
])("refundedKobo %i with %i expired points reverses %i points", (refundedKobo, expiredPoints, expected) => {
  const refund = { earnedPoints: 120, totalKobo: 13_300_00, refundedKobo, expiredPoints };

  expect(calculateReversedPoints(refund)).toBe(expected);
});
