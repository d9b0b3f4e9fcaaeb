import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { radii, spacing } from "../../../../constants/theme.js";
import { useServices } from "../../../../context/ServicesContext.js";
import { useBottomInset } from "../../../../hooks/shared/useBottomInset.js";

/** The dark map behind the Jobs screen's card, with the rider's dispatch `position` and the pickup `vendor`. */
export function JobsMap({ position, vendor, children }) {
  const { MapView, Marker } = useServices().map;
  const bottomInset = useBottomInset();
  const [cardHeight, setCardHeight] = useState(0);

  return (
    <View style={styles.container}>
      <MapView
        isDark
        focusPoints={[position, vendor].filter(Boolean)}
        padding={{ top: radii.header, bottom: cardHeight }}
        style={styles.map}
      >
        {vendor && <Marker kind="vendor" point={vendor} label={vendor.name} />}
        {position && <Marker kind="rider" point={position} heading={null} label="Your position" />}
      </MapView>
      <ScrollView
        style={styles.cardArea}
        contentContainerStyle={[styles.cardContent, { paddingBottom: bottomInset + spacing.md }]}
        onLayout={(event) => setCardHeight(event.nativeEvent.layout.height)}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "flex-end" },
  // The map reaches up behind the header's rounded corners.
  map: { position: "absolute", top: -radii.header, right: 0, bottom: 0, left: 0 },
  cardArea: { flexGrow: 0 },
  cardContent: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
