import { StyleSheet, View } from "react-native";
import { radii } from "../../../../constants/theme.js";
import { useServices } from "../../../../context/ServicesContext.js";
import { useVendorStore } from "../../../../hooks/vendor/useVendorStore.js";

export function ZonesPreview({ zones }) {
  const { MapView, Marker, Polygon } = useServices().map;
  const store = useVendorStore().data;
  return (
    <View aria-hidden style={styles.frame}>
      <MapView style={StyleSheet.absoluteFill} focusPoints={[store, ...zones.flatMap((zone) => zone.vertices)]}>
        {zones.map((zone) => (
          <Polygon key={zone.id} points={zone.vertices} />
        ))}
        <Marker kind="vendor" point={store} label={store.name} />
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  // The map takes no touches, so that a drag over it scrolls the list.
  frame: { height: 240, borderRadius: radii.card, overflow: "hidden", pointerEvents: "none" },
});
