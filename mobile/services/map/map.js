import { MapView } from "./MapView.js";
import { Marker } from "./Marker.js";
import { Polygon, Route } from "./shapes.js";

export const map = { MapView, Marker, Route, Polygon };
