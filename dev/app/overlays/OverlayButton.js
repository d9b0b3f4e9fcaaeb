import { colors, radii, sizes, spacing, typography } from "@kawo/mobile/constants/theme.js";
import { Pressable, StyleSheet, Text } from "react-native";

export function OverlayButton({ label, isPrimary = false, isDisabled = false, onPress }) {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [styles.button, isPrimary && styles.primary, (pressed || isDisabled) && styles.dimmed]}
    >
      <Text style={[styles.label, isPrimary && styles.primaryLabel]}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  primary: { minHeight: sizes.button, backgroundColor: colors.primary },
  dimmed: { opacity: 0.6 },
  label: { ...typography.strong, color: colors.text },
  primaryLabel: { ...typography.heading, color: colors.textOnDark },
});
