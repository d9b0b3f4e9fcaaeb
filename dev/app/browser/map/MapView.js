import { getMapTheme, MapThemeContext } from "@kawo/mobile/services/map/appearance.js";
import { MapCredit } from "@kawo/mobile/services/map/MapCredit.js";
import { DEFAULT_CAMERA, FOCUS_MARGIN, useMapFocus } from "@kawo/mobile/services/map/useMapFocus.js";
import { Map as LeafletMap } from "leaflet";
import { useCallback, useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { createRoadLayer } from "./createRoadLayer.js";
import { LeafletMapContext } from "./useLayer.js";
import { useLeafletEvent } from "./useLeafletEvent.js";
import "./map.css";

const MAP_OPTIONS = {
  ...DEFAULT_CAMERA,
  minZoom: 10,
  maxZoom: 18,
  zoomSnap: 0.25,
  // Leaflet throws if the map is removed during a zoom animation.
  zoomAnimation: false,
  zoomControl: false,
  attributionControl: false,
  trackResize: false,
};

export function MapView({ style, isDark, focusPoints = [], padding, onPress, onCenterChange, children }) {
  const { top = 0, bottom = 0 } = padding ?? {};
  const theme = getMapTheme(isDark);
  const [map, setMap] = useState(null);
  const [size, setSize] = useState(null);
  const isProgrammaticMoveRef = useRef(false);

  const attachMap = useCallback((container) => {
    const leafletMap = new LeafletMap(container, MAP_OPTIONS);
    setMap(leafletMap);
    return () => leafletMap.remove();
  }, []);

  useEffect(() => {
    if (!map) return;
    const roadLayer = createRoadLayer(theme.colors.road).addTo(map);
    return () => roadLayer.remove();
  }, [map, theme]);

  // Leaflet's "moveend" does not say who moved the map. For a move without animation it fires synchronously.
  function moveProgrammatically(move) {
    isProgrammaticMoveRef.current = true;
    move();
    isProgrammaticMoveRef.current = false;
  }

  function fitBounds(bounds) {
    const paddingTopLeft = [FOCUS_MARGIN, FOCUS_MARGIN + top];
    const paddingBottomRight = [FOCUS_MARGIN, FOCUS_MARGIN + bottom];
    moveProgrammatically(() => map.stop().fitBounds(bounds, { paddingTopLeft, paddingBottomRight, animate: false }));
  }

  const { recordUserMove } = useMapFocus({ focusPoints, size, padding: { top, bottom }, fitBounds });

  function handleLayout({ nativeEvent: { layout } }) {
    // The navigator hides an inactive screen with `display: none`, which reports a height of 0.
    if (!map || layout.height === 0) return;
    moveProgrammatically(() => map.invalidateSize());
    setSize(layout);
  }

  useLeafletEvent(map, "click", ({ latlng }) => onPress?.({ ...latlng }));
  useLeafletEvent(map, "moveend", () => {
    if (isProgrammaticMoveRef.current) return;
    const { x: width, y: height } = map.getSize();
    const center = { ...map.containerPointToLatLng([width / 2, (top + height - bottom) / 2]) };
    recordUserMove(center);
    onCenterChange?.(center);
  });

  return (
    <View style={[styles.container, { backgroundColor: theme.colors.land }, style]} onLayout={handleLayout}>
      <div ref={attachMap} role="application" aria-label="Map" className="leaflet-container" />
      <MapCredit bottom={bottom} color={theme.colors.label} />
      {map && (
        <LeafletMapContext value={map}>
          <MapThemeContext value={theme}>{children}</MapThemeContext>
        </LeafletMapContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: "hidden" },
});
