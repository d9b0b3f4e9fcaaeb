import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, shadows, spacing } from "../../constants/theme.js";
import { useCurrentPosition } from "../../hooks/shared/useCurrentPosition.js";
import { useReverseGeocode } from "../../hooks/shared/usePlaces.js";
import { Banner, Button, Icon, IconButton, ListRow } from "../ui/index.js";
import { MapPill } from "./MapPill.js";
import { MapScreen } from "./MapScreen.js";
import { PlaceSearch } from "./PlaceSearch.js";

const PIN_SIZE = 52;

/**
 * Fills a screen to choose a spot: by search or the phone's location, then by moving the map under a pin.
 * Calls `onConfirm({ lat, lng, area, line })`, where `line` is a suggested address line or empty.
 */
export function PinPicker({ title, initialPoint = null, onConfirm, onBack }) {
  const [point, setPoint] = useState(initialPoint);
  const [searchedLine, setSearchedLine] = useState(null);
  const [isSearching, setIsSearching] = useState(!initialPoint);
  const place = useReverseGeocode(point);

  function moveTo({ lat, lng, line = null }) {
    setPoint({ lat, lng });
    setSearchedLine(line);
    setIsSearching(false);
  }

  const locateUser = useCurrentPosition({
    explanation: "Without it, you can still search for your area and move the pin to your door.",
    allowsApproximate: true,
    onPosition: moveTo,
  });

  if (isSearching) {
    const closeSearch = point ? () => setIsSearching(false) : onBack;
    return (
      <PlaceSearch title={title} nearPoint={point} locateUser={locateUser} onSelect={moveTo} onBack={closeSearch} />
    );
  }

  function confirmSpot() {
    const { area } = place.data;
    const line = searchedLine ?? place.data.line;
    // An area alone would look like a finished address, and a rider could not find it.
    onConfirm({ ...point, area, line: line === area ? "" : line });
  }

  const overlay = (
    <>
      <View style={styles.pin}>
        <Icon name="map-marker" size={PIN_SIZE} color={colors.primary} />
      </View>
      <IconButton
        icon="crosshairs-gps"
        tone="light"
        label="Use my location"
        disabled={locateUser.isPending}
        onPress={() => locateUser.mutate()}
        style={styles.locateButton}
      />
    </>
  );

  return (
    <MapScreen
      mapProps={{ focusPoints: [point], onCenterChange: setPoint }}
      pill={<MapPill title={title} subtitle="Search for another place" onPress={() => setIsSearching(true)} />}
      overlay={overlay}
      onBack={onBack}
    >
      {place.error && !place.data ? (
        <Banner tone="danger" message={place.error.message} onPress={() => place.refetch()} />
      ) : (
        <ListRow
          icon="map-marker-outline"
          title={place.data?.area ?? "Finding the area…"}
          subtitle="Move the map until the pin is on the door."
          style={styles.area}
        />
      )}
      <Button label="Confirm this spot" disabled={!place.data} onPress={confirmSpot} />
    </MapScreen>
  );
}

const styles = StyleSheet.create({
  // The icon is raised so that its tip, not its middle, marks the centre.
  pin: { position: "absolute", top: "50%", alignSelf: "center", marginTop: -PIN_SIZE * 0.92, pointerEvents: "none" },
  locateButton: {
    position: "absolute",
    right: spacing.lg,
    bottom: spacing.xxl,
    borderRadius: radii.pill,
    ...shadows.floating,
  },
  area: { paddingVertical: 0 },
});
