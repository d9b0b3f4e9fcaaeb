import { expect, test } from "vitest";
import { parsePlaceQuery } from "./parsePlaceQuery.js";

test.each([
  ["12 Allen Avenue", "12"],
  ["No. 5B, Allen Avenue", "No. 5B"],
  ["#7 Allen Avenue", "#7"],
  ["12-14 Allen Avenue", "12-14"],
  ["Flat 2, Plot 1161 Memorial Drive", "Flat 2, Plot 1161"],
  ["21 Road 5", "21"],
  ["21 Road, Festac", null],
  ["3rd Avenue", null],
  ["Mile 12", null],
  ["12", null],
])("the house number of %j is %j", (query, expectedHouseNumber) => {
  expect(parsePlaceQuery(query).houseNumber).toBe(expectedHouseNumber);
});

test.each([
  ["12 Allen Avenue", ["allen", "avenue"]],
  ["opposite Yaba Tech", ["yaba", "tech"]],
  ["Yaba, Nigeria", ["yaba"]],
  ["University of Nigeria", ["university", "of", "nigeria"]],
])("the words of %j are %j", (query, expectedWords) => {
  expect(parsePlaceQuery(query).words).toEqual(expectedWords);
});
