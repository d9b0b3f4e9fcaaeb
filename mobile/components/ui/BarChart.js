import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../../constants/theme.js";
import { Text } from "./Text.js";
import { Touchable } from "./Touchable.js";

const MAX_BAR_HEIGHT = 96;
const MIN_BAR_HEIGHT = 4;

/** About a week of `bars`, each `{ label, value, description }`. A screen reader says the description. */
export function BarChart({ bars, selectedIndex, onSelect }) {
  const maxValue = Math.max(1, ...bars.map((bar) => bar.value));
  return (
    <View style={styles.chart}>
      {bars.map((bar, index) => {
        const isSelected = index === selectedIndex;
        const height = Math.max((bar.value / maxValue) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT);
        return (
          <Touchable
            key={bar.description}
            role="radio"
            label={bar.description}
            aria-checked={isSelected}
            onPress={() => onSelect(index)}
            style={styles.column}
          >
            <View style={[styles.bar, { height }, isSelected && styles.selectedBar]} />
            <Text variant="label" numberOfLines={1} adjustsFontSizeToFit color={isSelected ? colors.text : undefined}>
              {bar.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", minHeight: MAX_BAR_HEIGHT + spacing.xl },
  column: { flex: 1, alignItems: "center", justifyContent: "flex-end", gap: spacing.sm },
  bar: { width: "64%", borderRadius: spacing.sm, backgroundColor: colors.mutedRoute },
  selectedBar: { backgroundColor: colors.route },
});
