import { findZoneShapeError } from "@kawo/domain";
import { expect, test } from "vitest";
import { convertContourToZone } from "./convertContourToZone.js";

const CENTER = { lat: 6.5, lng: 3.4 };

function createContour(getOffsetDegrees) {
  const offsets = Array.from({ length: 360 }, (_, degrees) => getOffsetDegrees((degrees * Math.PI) / 180));
  return { type: "LineString", coordinates: offsets.map(([x, y]) => [CENTER.lng + x, CENTER.lat + y]) };
}

test("returns a valid zone for a contour that crosses itself", () => {
  const contour = createContour((angle) => [0.02 * Math.sin(angle), 0.01 * Math.sin(2 * angle)]);

  expect(findZoneShapeError(convertContourToZone(contour, CENTER), CENTER)).toBeNull();
});

test("returns a valid zone for a contour that extends beyond the maximum zone radius", () => {
  const contour = createContour((angle) => [0.23 * Math.cos(angle), 0.23 * Math.sin(angle)]);

  expect(findZoneShapeError(convertContourToZone(contour, CENTER), CENTER)).toBeNull();
});

test("returns null for a contour without area", () => {
  const contour = createContour((angle) => [0.02 * Math.sin(angle), 0]);

  expect(convertContourToZone(contour, CENTER)).toBeNull();
});
