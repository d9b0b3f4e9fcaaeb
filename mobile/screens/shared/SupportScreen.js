import { EmptyState, Header, QueryList, Screen } from "../../components/layout/index.js";
import { TicketCard } from "../../components/tickets/TicketCard.js";
import { TICKET_STATUS_APPEARANCE } from "../../components/tickets/ticketStatuses.js";
import { Badge, Button } from "../../components/ui/index.js";
import { useTickets } from "../../hooks/shared/useTickets.js";
import { formatDayAndTime, joinDetails } from "../../utils/format.js";

/** The user's conversations with support, from all their roles. */
export function SupportScreen({ navigation }) {
  const query = useTickets();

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
        renderRow={renderTicket}
        emptyState={
          <EmptyState
            icon="headset"
            title="No conversations yet"
            message="For a problem with an order, open the order and tap Get Help."
          />
        }
      />
    </Screen>
  );
}
