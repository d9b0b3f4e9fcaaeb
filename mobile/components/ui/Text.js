import { Text as NativeText, StyleSheet } from "react-native";
import { colors, spacing, typography } from "../../constants/theme.js";

export const MAX_FONT_SCALE = 1.5;

/** `variant` is a key of `typography`. Captions and labels are grey unless given a `color`. */
export function Text({ variant = "body", color, align, style, ...props }) {
  const defaultColor = variant === "caption" || variant === "label" ? colors.secondaryText : colors.text;
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.text, typography[variant], { color: color ?? defaultColor, textAlign: align }, style]}
      {...props}
    />
  );
}

export function SectionTitle({ children }) {
  return (
    <Text role="heading" variant="title" style={styles.sectionTitle}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  sectionTitle: { marginTop: spacing.xs },
});
