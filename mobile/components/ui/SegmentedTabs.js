import { formatCount } from "@kawo/domain";
import { StyleSheet, View } from "react-native";
import { colors, radii, sizes, spacing } from "../../constants/theme.js";
import { Text } from "./Text.js";
import { Touchable } from "./Touchable.js";

/** Tabs for a dark header. `options` are `{ value, label, count? }`. */
export function SegmentedTabs({ options, value, onChange }) {
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Text
              variant="strong"
              numberOfLines={1}
              adjustsFontSizeToFit
              color={isSelected ? colors.text : colors.secondaryTextOnDark}
              style={styles.label}
            >
              {option.count > 0 ? `${option.label} ${formatCount(option.count)}` : option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", padding: 3, borderRadius: radii.pill, backgroundColor: colors.headerControl },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: sizes.touchTarget / 2,
  },
  selectedTab: { backgroundColor: colors.card },
  label: { fontSize: 13 },
});
