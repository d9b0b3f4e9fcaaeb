import { useEffect } from "react";
import { Header, Screen } from "../../components/layout/index.js";
import { Composer } from "../../components/tickets/Composer.js";
import { Conversation } from "../../components/tickets/Conversation.js";
import { TICKET_STATUS_APPEARANCE } from "../../components/tickets/ticketStatuses.js";
import { Text } from "../../components/ui/index.js";
import { useUser } from "../../hooks/shared/useAccount.js";
import { useConversation } from "../../hooks/shared/useConversation.js";
import { useUnresolvedTicketId, useViewedTicket } from "../../hooks/shared/useTickets.js";
import { joinDetails } from "../../utils/format.js";

/**
 * The user's chat with support. Opened without a `ticketId`, it continues the unresolved ticket of `orderId`,
 * or starts a ticket with the first message.
 */
export function TicketScreen({ route, navigation }) {
  const { ticketId, orderId } = route.params;
  const { activeRole } = useUser();
  const unresolvedTicketId = useUnresolvedTicketId(ticketId ? null : orderId);
  const ticket = useViewedTicket(ticketId);
  const conversation = useConversation({ senderType: "user", ticketId, newTicket: { role: activeRole, orderId } });

  useEffect(() => {
    if (unresolvedTicketId) navigation.setParams({ ticketId: unresolvedTicketId });
  }, [navigation, unresolvedTicketId]);

  const subtitle =
    ticket &&
    joinDetails(ticket.orderNumber && `Order #${ticket.orderNumber}`, TICKET_STATUS_APPEARANCE[ticket.status].label);
  const footer = (
    <>
      {ticket?.status === "resolved" && (
        <Text variant="caption" align="center">
          This is resolved. Write again if you still need help.
        </Text>
      )}
      <Composer conversation={conversation} />
    </>
  );

  return (
    <Screen header={<Header title="Kawo support" subtitle={subtitle} />} footer={footer}>
      <Conversation conversation={conversation} />
    </Screen>
  );
}
