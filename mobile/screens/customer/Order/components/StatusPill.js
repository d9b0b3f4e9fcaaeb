import { isLocationDelayed, SECOND_MS } from "@kawo/domain";
import { MapPill } from "../../../../components/map/MapPill.js";
import { colors } from "../../../../constants/theme.js";
import { useNow } from "../../../../hooks/shared/useNow.js";
import { useTracking } from "../../../../hooks/shared/useTracking.js";
import { formatCountdown, getSecondsUntil } from "../../../../utils/format.js";

const TITLES = {
  placed: "Waiting for the vendor",
  accepted: "Order accepted",
  preparing: "Being prepared",
  ready: "Ready for pickup",
  picked_up: "On the way",
};

function describeProgress(order, tracking, now) {
  if (order.status === "placed")
    return `They have ${formatCountdown(getSecondsUntil(order.deadlineAt, now))} to accept`;
  if (!order.rider)
    return order.status === "ready" ? "We're finding you a rider" : "A rider comes when it's nearly ready";
  if (!tracking?.riderLocation) return `${order.rider.firstName} is your rider`;
  return `Location updated ${Math.max(Math.round((now - new Date(tracking.locationUpdatedAt)) / SECOND_MS), 0)} s ago`;
}

export function StatusPill({ order }) {
  const now = useNow();
  const tracking = useTracking(order.id);
  const title = TITLES[order.status];

  if (tracking?.locationUpdatedAt && isLocationDelayed(tracking.locationUpdatedAt, now)) {
    return <MapPill title={title} subtitle="Location delayed" subtitleColor={colors.danger} />;
  }
  return <MapPill title={title} subtitle={describeProgress(order, tracking, now)} />;
}
