import { StyleSheet } from "react-native";
import { colors } from "../../constants/theme.js";
import { Button, Column, Row, Text } from "../ui/index.js";
import { MessageBubble } from "./MessageBubble.js";

const CAPTIONS = { sending: "Sending…", sent: "Sent" };

export function OutboxMessage({ message, onRetry, onDiscard }) {
  return (
    <Column gap="xs">
      <MessageBubble body={message.data.body} caption={CAPTIONS[message.status]} isOwn />
      {message.status === "failed" && (
        <>
          <Text role="alert" variant="caption" color={colors.danger} align="right">
            Not sent. {message.errorMessage}
          </Text>
          <Row gap="sm" style={styles.actions}>
            <Button variant="plain" label="Delete" onPress={() => onDiscard(message)} />
            <Button variant="secondary" icon="refresh" label="Retry" requiresNetwork onPress={() => onRetry(message)} />
          </Row>
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: "flex-end" },
});
