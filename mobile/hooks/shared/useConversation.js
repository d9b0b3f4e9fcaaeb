import { useNavigation } from "@react-navigation/native";
import { nanoid } from "@reduxjs/toolkit";
import { useQueryClient } from "@tanstack/react-query";
import { useDispatch } from "react-redux";
import { invalidatePaths } from "../../api/queryClient.js";
import { usePagedQuery } from "../../api/useApiQuery.js";
import { useApi } from "../../context/ApiContext.js";
import { useDialog } from "../../context/DialogContext.js";
import { messageAdded, messageRemoved, messageUpdated } from "../../store/outboxSlice.js";
import { useOutbox, useReceivingTicketParam } from "./useOutbox.js";

const BASE_PATHS = { user: "/tickets", agent: "/support/tickets" };

/**
 * A ticket's messages for a `senderType` of "user" or "agent", with an outbox of those that the server has not listed
 * yet. Without a `ticketId`, the first message creates a ticket from the fields of `newTicket`.
 */
export function useConversation({ senderType, ticketId, newTicket }) {
  const api = useApi();
  const dialog = useDialog();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const basePath = BASE_PATHS[senderType];
  const messagesPath = `${basePath}/${ticketId}/messages`;
  const query = usePagedQuery(messagesPath, { enabled: Boolean(ticketId) });
  const outbox = useOutbox({ ticketId, orderId: newTicket?.orderId }, query.data?.rows);
  useReceivingTicketParam(outbox);

  async function submitMessage({ clientId, url, data }) {
    dispatch(messageUpdated({ clientId, status: "sending" }));
    try {
      const response = await api.post(url, data, { headers: { "Idempotency-Key": clientId } });
      dispatch(messageUpdated({ clientId, status: "sent", ticketId: response.ticketId }));
    } catch (error) {
      dispatch(messageUpdated({ clientId, status: "failed", errorMessage: error.message }));
      if (!navigation.isFocused()) {
        dialog.alert({ title: "Your message wasn't sent", message: "We kept it. Open the conversation to try again." });
      }
    }
    await invalidatePaths(queryClient, [basePath]);
  }

  function sendMessage(body) {
    const request = ticketId ? { url: messagesPath, data: { body } } : { url: basePath, data: { ...newTicket, body } };
    const message = { ...request, clientId: nanoid(), ticketId };
    dispatch(messageAdded(message));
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
    discardMessage: ({ clientId }) => dispatch(messageRemoved(clientId)),
  };
}
