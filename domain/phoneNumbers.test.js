import { expect, test } from "vitest";
import { formatPhoneNumber, normalizePhoneNumber } from "./phoneNumbers.js";

test.each([
  "+2348012345678",
  "08012345678",
  "0801 234 5678",
  "2348012345678",
  "+234 (0) 801-234-5678",
  "002348012345678",
  "\u202a+234 801\u2011234\u20115678\u202c",
])("normalizePhoneNumber converts %j to +2348012345678", (text) => {
  expect(normalizePhoneNumber(text)).toBe("+2348012345678");
});

test.each(["", "0801234567", "+2340801234567", "080123456789", "+448012345678", "0801234567a"])(
  "normalizePhoneNumber returns null for %j",
  (text) => {
    expect(normalizePhoneNumber(text)).toBeNull();
  },
);

test("formatPhoneNumber groups the digits", () => {
  expect(formatPhoneNumber("+2348012345678")).toBe("+234 801 234 5678");
});
