import { MINUTE_MS, SECOND_MS } from "@kawo/domain";
import { useNavigation } from "@react-navigation/native";
import { ORDER_STATUS_BADGES, ROLE_APPEARANCE } from "../../constants/labels.js";
import { useNow } from "../../hooks/shared/useNow.js";
import { formatDuration, joinDetails } from "../../utils/format.js";
import { TicketCard } from "../tickets/TicketCard.js";
import { Badge } from "../ui/index.js";

const SLOW_WAIT_MS = 5 * MINUTE_MS;
const OVERDUE_WAIT_MS = 10 * MINUTE_MS;

export function QueuedTicketCard({ ticket }) {
  const navigation = useNavigation();
  const role = ROLE_APPEARANCE[ticket.role];
  const appearance = ticket.isSystemAlert
    ? { icon: "alert-outline", tone: "danger", title: ticket.subject }
    : { icon: role.icon, title: ticket.userVendorName ?? ticket.userName };
  const orderDetails = ticket.orderId ? [`#${ticket.orderNumber}`, ORDER_STATUS_BADGES[ticket.orderStatus].label] : [];

  return (
    <TicketCard
      {...appearance}
      badge={ticket.status === "resolved" ? <Badge tone="success" label="Resolved" /> : <WaitBadge ticket={ticket} />}
      preview={ticket.preview}
      details={joinDetails(role.label, ...orderDetails)}
      onPress={() => navigation.navigate("Ticket", { ticketId: ticket.id }, { pop: true })}
    />
  );
}

function getWaitTone(waitMs) {
  if (waitMs >= OVERDUE_WAIT_MS) return "danger";
  return waitMs >= SLOW_WAIT_MS ? "warning" : "neutral";
}

function WaitBadge({ ticket }) {
  const waitMs = useNow(30 * SECOND_MS) - new Date(ticket.statusChangedAt);
  return <Badge tone={ticket.status === "open" ? getWaitTone(waitMs) : "neutral"} label={formatDuration(waitMs)} />;
}
