import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import NativeMapView, { PROVIDER_GOOGLE } from "react-native-maps";
import { getMapTheme, MapThemeContext } from "./appearance.js";
import { toCoordinate, toPoint } from "./coordinates.js";
import { createGoogleMapStyle } from "./createGoogleMapStyle.js";
import { MapCredit } from "./MapCredit.js";
import { DEFAULT_CAMERA, FOCUS_MARGIN, useMapFocus } from "./useMapFocus.js";

const EDGE_PADDING = { top: FOCUS_MARGIN, right: FOCUS_MARGIN, bottom: FOCUS_MARGIN, left: FOCUS_MARGIN };

/**
 * `padding` is the height that overlays cover at the top and bottom. `focusPoints` are fitted into the remaining area,
 * and `onCenterChange` reports the centre of that area after the user pans or zooms.
 */
export function MapView({ style, isDark, focusPoints = [], padding, onPress, onCenterChange, children }) {
  const { top = 0, bottom = 0 } = padding ?? {};
  const theme = getMapTheme(isDark);
  const mapRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [size, setSize] = useState(null);
  const [initialCamera] = useState(() => ({
    center: toCoordinate(focusPoints[0] ?? DEFAULT_CAMERA.center),
    zoom: DEFAULT_CAMERA.zoom,
    heading: 0,
    pitch: 0,
  }));

  function fitBounds(bounds, { isAnimated }) {
    mapRef.current.fitToCoordinates(bounds.map(toCoordinate), { edgePadding: EDGE_PADDING, animated: isAnimated });
  }

  const { recordUserMove } = useMapFocus({
    focusPoints,
    size: isReady ? size : null,
    padding: { top, bottom },
    fitBounds,
  });

  function handlePress({ nativeEvent }) {
    onPress?.(toPoint(nativeEvent.coordinate));
  }

  function handleRegionChangeComplete(region, { isGesture }) {
    if (!isGesture) return;
    recordUserMove(toPoint(region));
    onCenterChange?.(toPoint(region));
  }

  return (
    <View
      style={[styles.container, { backgroundColor: theme.colors.land }, style]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <NativeMapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        accessibilityLabel="Map"
        provider={PROVIDER_GOOGLE}
        customMapStyle={createGoogleMapStyle(theme.colors)}
        initialCamera={initialCamera}
        // On Android, padding that is set between layout and onMapReady dereferences a null map.
        mapPadding={isReady ? { top, right: 0, bottom, left: 0 } : undefined}
        paddingAdjustmentBehavior="never"
        // North stays up, which the rider's heading arrow relies on.
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsReady(true)}
        onPress={handlePress}
        // A press on a place name is reported only through onPoiClick.
        onPoiClick={handlePress}
        onRegionChangeComplete={handleRegionChangeComplete}
      >
        <MapThemeContext value={theme}>{children}</MapThemeContext>
      </NativeMapView>
      <MapCredit bottom={bottom} color={theme.colors.label} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: "hidden" },
});
