import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { formatNaira, formatNairaDecimal, parseNaira } from "./money.js";

describe("formatNaira", () => {
  test.each([
    [0, "₦0.00"],
    [5, "₦0.05"],
    [99_999, "₦999.99"],
    [1_330_000, "₦13,300.00"],
    [123_456_789_01, "₦123,456,789.01"],
    [-50_000, "−₦500.00"],
  ])("formats %i kobo as %s", (amountKobo, expected) => {
    expect(formatNaira(amountKobo)).toBe(expected);
  });
});

describe("parseNaira", () => {
  test.each([
    ["777", 77_700],
    ["1,500", 150_000],
    ["1024.35", 102_435],
    ["₦1,500", 150_000],
    ["N1500", 150_000],
    ["ngn 1,500.5", 150_050],
    [" 1500.00 ", 150_000],
    ["0", 0],
  ])("parses %j as %i kobo", (text, expected) => {
    expect(parseNaira(text)).toBe(expected);
  });

  test.each(["", "free", "1,50", "1.500", "1.500,00", "0,500", "15,00,000", "-5", "1e3", "1 500", "$5", "1500k"])(
    "returns null for %j",
    (text) => {
      expect(parseNaira(text)).toBeNull();
    },
  );

  test.each([formatNaira, formatNairaDecimal])("inverts $name", (formatAmount) => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 10 ** 13 }), (amountKobo) => {
        expect(parseNaira(formatAmount(amountKobo))).toBe(amountKobo);
      }),
      { seed: 1 },
    );
  });
});
