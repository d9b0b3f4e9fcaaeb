import { StyleSheet } from "react-native";
import { radii, shadows, spacing } from "../../constants/theme.js";
import { Card, Text } from "../ui/index.js";

/** The floating title of a map screen, which is a button when it has `onPress`. */
export function MapPill({ title, subtitle, subtitleColor, ...props }) {
  return (
    <Card style={styles.pill} {...props}>
      <Text variant="strong" numberOfLines={1}>
        {title}
      </Text>
      <Text variant="caption" color={subtitleColor} numberOfLines={2}>
        {subtitle}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  pill: { gap: 0, paddingHorizontal: 20, paddingVertical: spacing.sm, borderRadius: radii.sheet, ...shadows.floating },
});
