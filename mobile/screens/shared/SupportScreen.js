import { EmptyState, Header, QueryList, Screen } from "../../components/layout/index.js";
import { TicketCard } from "../../components/tickets/TicketCard.js";
import { TICKET_STATUS_APPEARANCE } from "../../components/tickets/ticketStatuses.js";
import { Badge, Button } from "../../components/ui/index.js";
import { useUnsentFirstMessages } from "../../hooks/shared/useOutbox.js";
import { useTickets } from "../../hooks/shared/useTickets.js";
import { formatDayAndTime, joinDetails } from "../../utils/format.js";

/** The user's conversations with support, from all their roles. */
export function SupportScreen({ navigation }) {
  const query = useTickets();
  const unsentMessages = useUnsentFirstMessages();

  function renderUnsentMessage({ clientId, status, data }) {
    return (
      <TicketCard
        key={clientId}
        icon="message-alert-outline"
        tone="warning"
        title={data.orderId ? "About an order" : "General question"}
        preview={data.body}
        details={status === "failed" ? "Not sent" : "Sending…"}
        onPress={() => navigation.navigate("GetHelp", { orderId: data.orderId })}
      />
    );
  }

  function renderTicket(ticket) {
    const { icon, tone, label } = TICKET_STATUS_APPEARANCE[ticket.status];
    return (
      <TicketCard
        icon={icon}
        tone={tone}
        title={ticket.orderNumber ? `Order #${ticket.orderNumber}` : ticket.subject}
        badge={ticket.unreadCount > 0 && <Badge tone="solid" label={`${ticket.unreadCount} new`} />}
        preview={ticket.preview}
        details={joinDetails(label, formatDayAndTime(ticket.lastMessageAt))}
        onPress={() => navigation.navigate("Ticket", { ticketId: ticket.id })}
      />
    );
  }

  return (
    <Screen
      header={<Header title="Support" subtitle="Here for you day and night" />}
      footer={<Button label="Ask a question" onPress={() => navigation.navigate("GetHelp", {})} />}
    >
      <QueryList
        query={query}
        intro={unsentMessages.map(renderUnsentMessage)}
        renderRow={renderTicket}
        emptyState={
          unsentMessages.length === 0 && (
            <EmptyState
              icon="headset"
              title="No conversations yet"
              message="For a problem with an order, open the order and tap Get Help."
            />
          )
        }
      />
    </Screen>
  );
}
