import { Header, QueryContent, Screen } from "../../../components/layout/index.js";
import { ConflictBanner } from "../../../components/support/ConflictBanner.js";
import { Composer } from "../../../components/tickets/Composer.js";
import { Conversation } from "../../../components/tickets/Conversation.js";
import { Banner } from "../../../components/ui/index.js";
import { useConversation } from "../../../hooks/shared/useConversation.js";
import { useSupportTicket } from "../../../hooks/support/useSupportTickets.js";
import { TicketHeader } from "./components/TicketHeader.js";
import { VoucherButton } from "./components/VoucherButton.js";

export function SupportTicketScreen({ route }) {
  const { ticketId } = route.params;
  const query = useSupportTicket(ticketId);
  const conversation = useConversation({ senderType: "agent", ticketId });
  const ticket = query.data;

  return (
    <Screen
      header={ticket ? <TicketHeader ticket={ticket} /> : <Header title="Ticket" />}
      footer={ticket && <ReplyFooter ticket={ticket} conversation={conversation} />}
    >
      <QueryContent query={query}>{() => <Conversation conversation={conversation} />}</QueryContent>
    </Screen>
  );
}

function ReplyFooter({ ticket, conversation }) {
  if (ticket.hasConflictOfInterest) return <ConflictBanner />;
  if (!ticket.allowedActions.includes("reply")) {
    return <Banner tone="neutral" icon="account-off-outline" message="This account is closed, so you can't reply." />;
  }
  return <Composer conversation={conversation} leading={<VoucherButton ticket={ticket} />} />;
}
