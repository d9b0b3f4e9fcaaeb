import { StyleSheet, View } from "react-native";
import { spacing, tones } from "../../constants/theme.js";
import { Text } from "./Text.js";

export function Badge({ label, tone = "neutral" }) {
  const { color, backgroundColor } = tones[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor }]}>
        <Text variant="label" color={color}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: "row", flexShrink: 1 },
  badge: { flexShrink: 1, paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: spacing.md },
});
