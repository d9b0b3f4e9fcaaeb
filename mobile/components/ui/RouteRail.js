import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../constants/theme.js";
import { Column } from "./Stack.js";
import { Text } from "./Text.js";

/** Pickup and drop-off as two dots on a rail. Each stop is `{ caption, title }`. */
export function RouteRail({ pickup, dropoff }) {
  return (
    <View>
      <Stop {...pickup} isPickup />
      <Stop {...dropoff} />
    </View>
  );
}

function Stop({ caption, title, isPickup }) {
  return (
    <View style={styles.stop}>
      <View style={styles.rail}>
        <View style={[styles.dot, isPickup && styles.pickupDot]} />
        {isPickup && <View style={styles.line} />}
      </View>
      <Column grow style={isPickup && styles.pickupText}>
        <Text variant="caption">{caption}</Text>
        <Text variant="strong">{title}</Text>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  stop: { flexDirection: "row", gap: spacing.md },
  rail: { alignItems: "center", paddingTop: spacing.xs },
  dot: { width: 12, height: 12, borderRadius: radii.pill, backgroundColor: colors.primary },
  pickupDot: { backgroundColor: colors.text },
  line: { flex: 1, width: 2, marginTop: spacing.xs, backgroundColor: colors.border },
  pickupText: { paddingBottom: spacing.md },
});
