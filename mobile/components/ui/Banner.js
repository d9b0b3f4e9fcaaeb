import { StyleSheet, View } from "react-native";
import { radii, sizes, spacing, tones } from "../../constants/theme.js";
import { Icon } from "./Icon.js";
import { Column } from "./Stack.js";
import { Text } from "./Text.js";
import { Touchable } from "./Touchable.js";

/** A tinted notice, which is a button when it has `onPress`. */
export function Banner({ tone = "warning", icon = "alert-circle-outline", title, message, onPress }) {
  const { color, backgroundColor } = tones[tone];
  const Container = onPress ? Touchable : View;
  return (
    <Container role={onPress ? "button" : "alert"} onPress={onPress} style={[styles.banner, { backgroundColor }]}>
      <Icon name={icon} color={color} />
      <Column grow>
        {Boolean(title) && (
          <Text variant="strong" color={color}>
            {title}
          </Text>
        )}
        {Boolean(message) && (
          <Text variant="caption" color={color}>
            {message}
          </Text>
        )}
      </Column>
      {onPress && <Icon name="chevron-right" color={color} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.inner,
  },
});
