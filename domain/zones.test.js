import { describe, expect, test } from "vitest";
import { createPolygon, findServingZone, findZoneShapeError } from "./zones.js";

const VENDOR_POINT = { lat: 6.5, lng: 3.5 };

/** Converts grid coordinates, in steps of 1/64 degree from the vendor, to a point. */
function toPoint([x, y]) {
  return { lat: 6.5 + y / 64, lng: 3.5 + x / 64 };
}

function parseVertices(text) {
  return text.split(" ").map((pair) => toPoint(pair.split(",").map(Number)));
}

function createZone(text, overrides) {
  return { polygon: createPolygon(parseVertices(text)), deliveryFeeKobo: 50_000, minOrderKobo: 0, ...overrides };
}

describe("findServingZone", () => {
  const SQUARE = "0,0 2,0 2,2 0,2";

  test.each([
    ["in an arm", [0.5, 2.5], true],
    ["in the notch", [1.5, 2], false],
    ["on an edge", [1, 2], true],
  ])("a point %s of a U-shaped zone at %j is served: %s", (_description, gridPoint, expected) => {
    const zone = createZone("0,0 3,0 3,3 2,3 2,1 1,1 1,3 0,3");

    expect(findServingZone([zone], toPoint(gridPoint)) !== null).toBe(expected);
  });

  test("returns the zone with the lowest fee", () => {
    const zones = [createZone(SQUARE, { deliveryFeeKobo: 90_000 }), createZone(SQUARE, { deliveryFeeKobo: 60_000 })];

    expect(findServingZone(zones, toPoint([1, 1])).deliveryFeeKobo).toBe(60_000);
  });

  test("returns the zone with the lower minimum when fees tie", () => {
    const zones = [createZone(SQUARE, { minOrderKobo: 200_000 }), createZone(SQUARE, { minOrderKobo: 100_000 })];

    expect(findServingZone(zones, toPoint([1, 1])).minOrderKobo).toBe(100_000);
  });
});

describe("findZoneShapeError", () => {
  test.each([
    ["0,0 1,1", "at least 3 corners"],
    ["0,0 1,1 2,2", "in a line"],
    ["0,0 2,2 2,0 0,2", "edges cross"],
    ["0,0 20,0 0,1", "within 25 km"],
  ])("rejects %s with %j", (text, expected) => {
    expect(findZoneShapeError(parseVertices(text), VENDOR_POINT)).toContain(expected);
  });

  test("returns null for a triangle", () => {
    expect(findZoneShapeError(parseVertices("0,0 1,0 0,1"), VENDOR_POINT)).toBeNull();
  });
});
