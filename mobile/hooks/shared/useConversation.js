import { useNavigation } from "@react-navigation/native";
import { nanoid } from "@reduxjs/toolkit";
import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { invalidatePaths } from "../../api/queryClient.js";
import { usePagedQuery } from "../../api/useApiQuery.js";
import { useApi } from "../../context/ApiContext.js";

const BASE_PATHS = { user: "/tickets", agent: "/support/tickets" };

/**
 * A ticket's messages for a `senderType` of "user" or "agent", with an outbox of those that the server has not listed
 * yet. Without a `ticketId`, the first message creates a ticket from the fields of `newTicket`.
 */
export function useConversation({ senderType, ticketId, newTicket }) {
  const api = useApi();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const basePath = BASE_PATHS[senderType];
  const messagesPath = `${basePath}/${ticketId}/messages`;
  const query = usePagedQuery(messagesPath, { enabled: Boolean(ticketId) });
  const [outbox, setOutbox] = useState([]);

  // This also clears a message that was marked as failed when only its response was lost.
  const isListed = ({ clientId }) => query.data?.rows.some((row) => row.clientId === clientId);
  if (outbox.some(isListed)) setOutbox(outbox.filter((message) => !isListed(message)));

  function updateMessage({ clientId }, changes) {
    setOutbox((messages) =>
      messages.map((message) => (message.clientId === clientId ? { ...message, ...changes } : message)),
    );
  }

  async function submitMessage(message) {
    updateMessage(message, { status: "sending" });
    try {
      const response = await api.post(message.url, message.data, { headers: { "Idempotency-Key": message.clientId } });
      updateMessage(message, { status: "sent" });
      if (response.ticketId !== ticketId) navigation.setParams({ ticketId: response.ticketId });
    } catch (error) {
      updateMessage(message, { status: "failed", errorMessage: error.message });
    }
    await invalidatePaths(queryClient, [basePath]);
  }

  function sendMessage(body) {
    const request = ticketId ? { url: messagesPath, data: { body } } : { url: basePath, data: { ...newTicket, body } };
    const message = { ...request, clientId: nanoid(), body };
    setOutbox((messages) => [...messages, message]);
    submitMessage(message);
  }

  return {
    senderType,
    ticketId,
    query,
    outbox,
    // A second first message would open a second ticket.
    canSend: Boolean(ticketId) || outbox.length === 0,
    sendMessage,
    retryMessage: submitMessage,
    discardMessage: ({ clientId }) =>
      setOutbox((messages) => messages.filter((message) => message.clientId !== clientId)),
  };
}
