import { ScrollView, StyleSheet, View } from "react-native";
import { colors, radii, sizes, spacing } from "../../constants/theme.js";
import { Text } from "./Text.js";
import { Touchable } from "./Touchable.js";

/** A single choice among `options` of `{ value, label }`. They wrap, or with `isScrollable` stay on one line. */
export function Chips({ options, value, onChange, isScrollable }) {
  const chips = options.map((option) => {
    const isSelected = option.value === value;
    return (
      <Touchable
        key={option.value}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onChange(option.value)}
        style={[styles.chip, isSelected && styles.selectedChip]}
      >
        <Text variant="strong" color={isSelected ? colors.textOnDark : colors.text}>
          {option.label}
        </Text>
      </Touchable>
    );
  });

  if (!isScrollable) return <View style={styles.wrapped}>{chips}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.line}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapped: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  line: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  chip: {
    justifyContent: "center",
    maxWidth: 280,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 18,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  selectedChip: { borderColor: colors.header, backgroundColor: colors.header },
});
