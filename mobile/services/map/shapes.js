import { Polygon as NativePolygon, Polyline } from "react-native-maps";
import { POLYGON_STYLE, ROUTE_STYLE } from "./appearance.js";
import { toCoordinate } from "./coordinates.js";

export function Route({ points }) {
  return <Line points={points} {...ROUTE_STYLE} />;
}

/** Draws two points as a line and fewer as nothing, since Google Maps throws on an empty polygon. */
export function Polygon({ points }) {
  if (points.length < 3) return <Line points={points} {...POLYGON_STYLE} />;
  return <NativePolygon coordinates={points.map(toCoordinate)} tappable={false} {...POLYGON_STYLE} />;
}

function Line({ points, strokeColor, strokeWidth }) {
  if (points.length < 2) return null;

  return (
    <Polyline
      coordinates={points.map(toCoordinate)}
      strokeColor={strokeColor}
      strokeWidth={strokeWidth}
      lineCap="round"
      lineJoin="round"
    />
  );
}
