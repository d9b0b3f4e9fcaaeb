import { isOrderActive } from "@kawo/domain";
import { Badge } from "../ui/index.js";

const BADGES = {
  pending: { label: "Not paid yet", tone: "warning" },
  failed: { label: "Payment declined", tone: "danger" },
  paid: { label: "Paid", tone: "success" },
  refunded: { label: "Refunded", tone: "info" },
  cash_due: { label: "Cash due", tone: "warning" },
  cash_collected: { label: "Paid in cash", tone: "success" },
};
const UNPAID_STATUSES = ["pending", "failed", "cash_due"];

export function PaymentStatusBadge({ order }) {
  const isUncharged = !isOrderActive(order) && UNPAID_STATUSES.includes(order.paymentStatus);
  return isUncharged ? <Badge label="Nothing to pay" /> : <Badge {...BADGES[order.paymentStatus]} />;
}
