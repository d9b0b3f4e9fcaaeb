import { useNavigation } from "@react-navigation/native";
import { useEffect, useLayoutEffect, useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { messageRemoved } from "../../store/outboxSlice.js";

const selectOutbox = (state) => state.outbox;

/** A ticket's first message has no `ticketId`. It belongs to its order's conversation, or to the new question. */
function belongsToConversation(message, { ticketId, orderId }) {
  if (message.ticketId) return message.ticketId === ticketId;
  return message.data.orderId ? message.data.orderId === orderId : !ticketId && !orderId;
}

/** Returns the conversation's outbox messages that are not in `listedMessages`, and removes those that are. */
export function useOutbox(conversationIds, listedMessages = []) {
  const dispatch = useDispatch();
  const outbox = useSelector(selectOutbox);
  const isListed = ({ clientId }) => listedMessages.some((message) => message.clientId === clientId);

  // This also removes a message that was marked as failed when only its response was lost.
  useEffect(() => {
    for (const { clientId } of outbox.filter(isListed)) dispatch(messageRemoved(clientId));
  });

  return outbox.filter((message) => belongsToConversation(message, conversationIds) && !isListed(message));
}

/** Sets the screen's `ticketId` to the ticket that receives the message being sent, whichever screen sent it. */
export function useReceivingTicketParam(conversationOutbox) {
  const navigation = useNavigation();
  const [clientId, setClientId] = useState(null);
  const sendingMessage = conversationOutbox.find(({ status }) => status === "sending");
  if (sendingMessage && sendingMessage.clientId !== clientId) setClientId(sendingMessage.clientId);
  const ticketId = useSelector(selectOutbox).find((message) => message.clientId === clientId)?.ticketId;

  useLayoutEffect(() => {
    if (ticketId) navigation.setParams({ ticketId });
  }, [navigation, ticketId]);
}

/** Returns the outbox messages that would each open a ticket. */
export function useUnsentFirstMessages() {
  return useSelector(selectOutbox).filter((message) => !message.ticketId);
}
