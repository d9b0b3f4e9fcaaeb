import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme.js";

/** `gap` is a key of `spacing`. With `grow`, it takes the space that its siblings leave. */
export function Column({ gap, grow, style, ...props }) {
  return <View style={[{ gap: spacing[gap] }, grow && styles.grow, style]} {...props} />;
}

/** A vertically centred row. With `spread`, its children go to opposite ends and wrap when they do not fit. */
export function Row({ gap = "md", spread, style, ...props }) {
  return <Column gap={gap} style={[styles.row, spread && styles.spread, style]} {...props} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: "row", alignItems: "center" },
  spread: { justifyContent: "space-between", flexWrap: "wrap", rowGap: spacing.xs },
});
