import { useEffect, useRef } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme.js";
import { useDiscardConfirmation } from "../../hooks/shared/useDiscardGuard.js";
import { formatDay, formatTime, joinDetails } from "../../utils/format.js";
import { Badge, Button } from "../ui/index.js";
import { MessageBubble } from "./MessageBubble.js";
import { OutboxMessage } from "./OutboxMessage.js";

/** The list is inverted, so that it opens at the newest message. Its header is therefore at the bottom. */
export function MessageList({ conversation }) {
  const { query, outbox, senderType, retryMessage, discardMessage } = conversation;
  const confirmDiscard = useDiscardConfirmation();
  const messages = query.data?.rows ?? [];
  const listRef = useRef(null);

  useEffect(() => {
    if (outbox.length > 0) listRef.current.scrollToOffset({ offset: 0 });
  }, [outbox.length]);

  async function requestDiscard(message) {
    if (await confirmDiscard()) discardMessage(message);
  }

  const outboxMessages = outbox.map((message) => (
    <OutboxMessage key={message.clientId} message={message} onRetry={retryMessage} onDiscard={requestDiscard} />
  ));
  const earlierButton = (
    <Button
      variant="plain"
      label="Show earlier messages"
      requiresNetwork
      isPending={query.isFetchingNextPage}
      onPress={() => query.fetchNextPage()}
    />
  );

  return (
    <FlatList
      ref={listRef}
      inverted
      data={messages}
      renderItem={({ item, index }) => (
        <SavedMessage message={item} previousMessage={messages[index + 1]} isOwn={item.senderType === senderType} />
      )}
      ListHeaderComponent={<View>{outboxMessages}</View>}
      ListFooterComponent={query.hasNextPage ? earlierButton : null}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

function getSenderName({ senderType, firstName }) {
  if (senderType === "system") return "Automatic message";
  return senderType === "agent" ? `${firstName} from Kawo` : null;
}

function SavedMessage({ message, previousMessage, isOwn }) {
  const day = formatDay(message.createdAt);
  const startsDay = !previousMessage || formatDay(previousMessage.createdAt) !== day;
  const caption = joinDetails(getSenderName(message), formatTime(message.createdAt));
  return (
    <View>
      {startsDay && (
        <View style={styles.day}>
          <Badge tone="light" label={day} />
        </View>
      )}
      <MessageBubble body={message.body} caption={caption} isOwn={isOwn} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  day: { alignItems: "center", paddingTop: spacing.md },
});
