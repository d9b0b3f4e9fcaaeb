import { expect, test } from "vitest";
import { calculateHeading, projectOntoRoute, sliceRemainingRoute } from "./routes.js";

// 1,106 m north, 22 m east, then 1,106 m south on the other carriageway.
const U_TURN_ROUTE = [
  { lat: 6.5, lng: 3.38 },
  { lat: 6.51, lng: 3.38 },
  { lat: 6.51, lng: 3.3802 },
  { lat: 6.5, lng: 3.3802 },
];

test("projectOntoRoute measures the distance along and from the route", () => {
  const projection = projectOntoRoute(U_TURN_ROUTE, { lat: 6.505, lng: 3.379 }, { minMeters: 0, maxMeters: 3000 });
  expect(projection).toEqual({ travelledMeters: 553, offRouteMeters: 111 });
});

test("projectOntoRoute ignores a nearer road beyond maxMeters", () => {
  const projection = projectOntoRoute(U_TURN_ROUTE, { lat: 6.502, lng: 3.3802 }, { minMeters: 100, maxMeters: 500 });
  expect(projection).toEqual({ travelledMeters: 221, offRouteMeters: 22 });
});

test("sliceRemainingRoute drops the travelled points", () => {
  expect(sliceRemainingRoute(U_TURN_ROUTE, 1200).slice(1)).toEqual([{ lat: 6.5, lng: 3.3802 }]);
});

test("sliceRemainingRoute returns the last point past the end", () => {
  expect(sliceRemainingRoute(U_TURN_ROUTE, 5000)).toEqual([{ lat: 6.5, lng: 3.3802 }]);
});

test.each([
  [{ lat: 6.6, lng: 3.38 }, 0],
  [{ lat: 6.5, lng: 3.48 }, 90],
  [{ lat: 6.5, lng: 3.28 }, 270],
])("calculateHeading towards %o is %i", (destination, expectedHeading) => {
  expect(calculateHeading({ lat: 6.5, lng: 3.38 }, destination)).toBe(expectedHeading);
});
