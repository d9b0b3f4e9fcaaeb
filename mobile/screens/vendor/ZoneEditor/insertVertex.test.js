import { insertVertex } from "./insertVertex.js";

const VENDOR_POINT = { lat: 6.51, lng: 3.37 };
const SQUARE = [
  { lat: 6.5, lng: 3.36 },
  { lat: 6.5, lng: 3.38 },
  { lat: 6.52, lng: 3.38 },
  { lat: 6.52, lng: 3.36 },
];

test("appends while there are fewer than three vertices", () => {
  expect(insertVertex(SQUARE.slice(0, 2), SQUARE[2], VENDOR_POINT)).toEqual(SQUARE.slice(0, 3));
});

test.each([
  ["outside the first edge", 1, { lat: 6.49, lng: 3.37 }],
  ["inside the second edge", 2, { lat: 6.51, lng: 3.378 }],
  ["outside the closing edge", 4, { lat: 6.51, lng: 3.35 }],
])("inserts a point %s at index %i", (description, expectedIndex, point) => {
  expect(insertVertex(SQUARE, point, VENDOR_POINT).indexOf(point)).toBe(expectedIndex);
});
