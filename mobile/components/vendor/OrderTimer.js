import { ORDER_STATUS_BADGES } from "../../constants/labels.js";
import { useNow } from "../../hooks/shared/useNow.js";
import { formatCountdown, formatDuration, getSecondsUntil } from "../../utils/format.js";
import { Badge } from "../ui/index.js";

/** The time left to accept or to prepare an order, or else its status. */
export function OrderTimer({ order }) {
  const now = useNow();
  if (order.status === "placed") {
    return <Badge tone="warning" label={`${formatCountdown(getSecondsUntil(order.deadlineAt, now))} to accept`} />;
  }
  if (order.readyAt || order.endedAt) return <Badge {...ORDER_STATUS_BADGES[order.status]} />;

  const remainingMs = new Date(order.prepDeadlineAt) - now;
  return remainingMs > 0 ? (
    <Badge label={`${formatDuration(remainingMs)} left`} />
  ) : (
    <Badge tone="danger" label={`${formatDuration(-remainingMs)} late`} />
  );
}
