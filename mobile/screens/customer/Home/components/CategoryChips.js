import { VENDOR_CATEGORIES } from "@kawo/domain";
import { ScrollView, StyleSheet } from "react-native";
import { Icon, Text, Touchable } from "../../../../components/ui/index.js";
import { CATEGORY_APPEARANCE } from "../../../../constants/labels.js";
import { colors, radii, spacing } from "../../../../constants/theme.js";

/** Tapping the selected category clears the filter. */
export function CategoryChips({ value, onChange }) {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.row}>
      {VENDOR_CATEGORIES.map((category) => {
        const { label, icon } = CATEGORY_APPEARANCE[category];
        const isSelected = category === value;
        return (
          <Touchable
            key={category}
            role="checkbox"
            aria-checked={isSelected}
            onPress={() => onChange(isSelected ? undefined : category)}
            style={[styles.chip, isSelected && styles.selectedChip]}
          >
            <Icon name={icon} size={26} color={isSelected ? colors.textOnDark : colors.primaryOnDark} />
            <Text variant="label" color={colors.textOnDark}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, gap: spacing.sm },
  chip: {
    flexGrow: 1,
    alignItems: "center",
    gap: spacing.xs,
    minWidth: 52,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.inner,
    backgroundColor: colors.headerControl,
  },
  selectedChip: { backgroundColor: colors.primary },
});
