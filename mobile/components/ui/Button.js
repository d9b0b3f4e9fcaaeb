import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, shadows, sizes, spacing, tones } from "../../constants/theme.js";
import { Icon } from "./Icon.js";
import { Text } from "./Text.js";
import { Touchable } from "./Touchable.js";

const VARIANTS = {
  primary: { ...tones.solid, ...shadows.primary },
  secondary: { color: colors.text, backgroundColor: colors.primaryTint },
  danger: tones.danger,
  dark: tones.dark,
  plain: { color: colors.secondaryText, minHeight: sizes.touchTarget },
};

/** `detail`, such as a total, sits at the right end. With `grow`, buttons in a row share its width. */
export function Button({ label, detail, icon, variant = "primary", grow, isPending, disabled, style, ...props }) {
  const { color, ...variantStyle } = VARIANTS[variant];
  return (
    <Touchable
      label={detail ? `${label}, ${detail}` : label}
      aria-busy={isPending}
      disabled={disabled || isPending}
      style={[styles.button, variantStyle, detail && styles.withDetail, grow && styles.grow, style]}
      {...props}
    >
      {isPending ? <ActivityIndicator color={color} /> : icon && <Icon name={icon} size={20} color={color} />}
      <Text
        variant={variant === "plain" ? "strong" : "heading"}
        color={color}
        align={detail ? "left" : "center"}
        style={detail && styles.grow}
      >
        {label}
      </Text>
      {detail && (
        <Text variant="heading" color={color} style={styles.detail}>
          {detail}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: sizes.button / 2,
  },
  withDetail: { paddingHorizontal: 20 },
  grow: { flexGrow: 1, flexShrink: 1 },
  detail: { flexShrink: 0 },
});
