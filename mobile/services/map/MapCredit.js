import { StyleSheet, Text } from "react-native";
import { fonts, spacing } from "../../constants/theme.js";

/** Routes and road-based zones come from OpenStreetMap, whose licence asks for this credit. */
export function MapCredit({ bottom, color }) {
  return <Text style={[styles.credit, { bottom, color }]}>Roads © OpenStreetMap</Text>;
}

const styles = StyleSheet.create({
  credit: {
    position: "absolute",
    right: spacing.md,
    paddingBottom: spacing.xs,
    fontFamily: fonts.regular,
    fontSize: 12,
    pointerEvents: "none",
  },
});
