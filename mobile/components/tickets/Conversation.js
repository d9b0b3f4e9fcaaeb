import { EmptyState, QueryContent, ScrollContent } from "../layout/index.js";
import { MessageList } from "./MessageList.js";

/** The messages of a `useConversation` result, or its empty, loading or error state. */
export function Conversation({ conversation }) {
  const { ticketId, query, outbox } = conversation;
  if (query.data || outbox.length > 0) return <MessageList conversation={conversation} />;
  if (ticketId) return <QueryContent query={query} />;
  return (
    <ScrollContent>
      <EmptyState
        icon="headset"
        title="How can we help?"
        message="Tell us what happened. We answer here, day and night."
      />
    </ScrollContent>
  );
}
