import { MAX_MESSAGE_LENGTH, ticketMessageSchema } from "@kawo/domain";
import { useState } from "react";
import { StyleSheet, TextInput } from "react-native";
import { colors, sizes, spacing, typography } from "../../constants/theme.js";
import { useDiscardGuard } from "../../hooks/shared/useDiscardGuard.js";
import { IconButton, Row } from "../ui/index.js";
import { MAX_FONT_SCALE } from "../ui/Text.js";

/** The message field and its Send button, for a Screen's footer. `leading` sits before the field. */
export function Composer({ conversation, leading }) {
  const [text, setText] = useState("");
  const { data: message } = ticketMessageSchema.safeParse({ body: text });
  useDiscardGuard(Boolean(message));

  function sendMessage() {
    conversation.sendMessage(message.body);
    setText("");
  }

  return (
    <Row gap="sm" style={styles.composer}>
      {leading}
      <TextInput
        aria-label="Message"
        placeholder="Type a message"
        placeholderTextColor={colors.placeholder}
        multiline
        maxLength={MAX_MESSAGE_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        value={text}
        onChangeText={setText}
        style={styles.input}
      />
      <IconButton
        icon="send"
        tone="solid"
        label="Send"
        requiresNetwork
        disabled={!message || !conversation.canSend}
        onPress={sendMessage}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  composer: { alignItems: "flex-end" },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    maxHeight: 2 * sizes.button,
    paddingHorizontal: spacing.lg,
    paddingTop: 14,
    paddingBottom: 14,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: sizes.touchTarget / 2,
    outlineStyle: "solid",
    outlineWidth: 0,
    color: colors.text,
  },
});
