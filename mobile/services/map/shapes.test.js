import { render, screen } from "@testing-library/react-native";
import { Polygon, Route } from "./shapes.js";

jest.mock("react-native-maps", () => ({ Polygon: "NativePolygon", Polyline: "NativePolyline" }));

const POINTS = [
  { lat: 6.5, lng: 3.37 },
  { lat: 6.5, lng: 3.38 },
  { lat: 6.51, lng: 3.38 },
];

test.each([
  [0, undefined],
  [1, undefined],
  [2, "NativePolyline"],
  [3, "NativePolygon"],
])("Polygon with %i points renders %s", (pointCount, expectedType) => {
  render(<Polygon points={POINTS.slice(0, pointCount)} />);

  expect(screen.toJSON()?.type).toBe(expectedType);
});

test("Route passes its points to a polyline", () => {
  render(<Route points={POINTS.slice(0, 2)} />);

  expect(screen.root.props.coordinates).toEqual([
    { latitude: 6.5, longitude: 3.37 },
    { latitude: 6.5, longitude: 3.38 },
  ]);
});
