import { StyleSheet, View } from "react-native";
import { Card, Column, IconCircle, Row, Text } from "../ui/index.js";

/** A ticket in a list: the start of its last message between a `title` and its `details`. */
export function TicketCard({ icon, tone, title, badge, preview, details, onPress }) {
  return (
    <Card onPress={onPress}>
      <Row style={styles.topAligned}>
        <IconCircle icon={icon} tone={tone} />
        <Column gap="xs" grow>
          <Row gap="sm" style={styles.topAligned}>
            <Column grow>
              <Text variant="heading" numberOfLines={3}>
                {title}
              </Text>
            </Column>
            {badge && <View>{badge}</View>}
          </Row>
          <Text variant="caption" numberOfLines={2}>
            {preview}
          </Text>
          <Text variant="label">{details}</Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  topAligned: { alignItems: "flex-start" },
});
