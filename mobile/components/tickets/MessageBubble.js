import { StyleSheet, View } from "react-native";
import { radii, spacing, tones } from "../../constants/theme.js";
import { Column, Text } from "../ui/index.js";

export function MessageBubble({ body, caption, isOwn }) {
  const { color, backgroundColor } = isOwn ? tones.solid : tones.light;
  return (
    <Column gap="xs" style={[styles.message, isOwn && styles.ownMessage]}>
      <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble, { backgroundColor }]}>
        <Text selectable color={color}>
          {body}
        </Text>
      </View>
      {Boolean(caption) && <Text variant="label">{caption}</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: "flex-start", paddingTop: spacing.md },
  ownMessage: { alignItems: "flex-end" },
  bubble: { maxWidth: "85%", paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderRadius: radii.card },
  ownBubble: { borderBottomRightRadius: spacing.xs },
  otherBubble: { borderBottomLeftRadius: spacing.xs },
});
