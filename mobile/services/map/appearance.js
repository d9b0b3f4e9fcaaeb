import { createContext } from "react";
import destinationDarkImage from "../../assets/markers/destination-dark.png";
import destinationImage from "../../assets/markers/destination.png";
import riderImage from "../../assets/markers/rider.png";
import vendorImage from "../../assets/markers/vendor.png";
import vertexImage from "../../assets/markers/vertex.png";
import { colors } from "../../constants/theme.js";

const LIGHT_THEME = {
  colors: { land: "#E8EAED", road: "#FFFFFF", water: "#C5D9E8", label: colors.secondaryText },
  markerImages: { vendor: vendorImage, destination: destinationImage, rider: riderImage, vertex: vertexImage },
};

const DARK_THEME = {
  colors: { land: "#212121", road: "#3A3A3C", water: "#0E1620", label: colors.secondaryTextOnDark },
  markerImages: { ...LIGHT_THEME.markerImages, destination: destinationDarkImage },
};

export const ROUTE_STYLE = { strokeColor: colors.route, strokeWidth: 5 };
export const POLYGON_STYLE = { strokeColor: colors.primary, strokeWidth: 3, fillColor: "rgba(250, 98, 5, 0.14)" };

/** Provided by MapView to its markers. */
export const MapThemeContext = createContext(LIGHT_THEME);

export function getMapTheme(isDark) {
  return isDark ? DARK_THEME : LIGHT_THEME;
}
