import { POLYGON_STYLE, ROUTE_STYLE } from "@kawo/mobile/services/map/appearance.js";
import { polygon, polyline } from "leaflet";
import { useEffect } from "react";
import { useLayer } from "./useLayer.js";

export function Route({ points }) {
  return <Shape createShape={polyline} points={points} {...ROUTE_STYLE} />;
}

export function Polygon({ points }) {
  return <Shape createShape={polygon} points={points} {...POLYGON_STYLE} />;
}

function Shape({ createShape, points, strokeColor, strokeWidth, fillColor }) {
  const shape = useLayer(() =>
    createShape([], { color: strokeColor, weight: strokeWidth, fillColor, fillOpacity: 1, interactive: false }),
  );

  useEffect(() => {
    shape.setLatLngs(points);
  }, [shape, points]);

  return null;
}
