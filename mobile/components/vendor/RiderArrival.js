import { MINUTE_MS, SECOND_MS } from "@kawo/domain";
import { VEHICLE_APPEARANCE } from "../../constants/labels.js";
import { useNow } from "../../hooks/shared/useNow.js";
import { formatDuration, joinDetails } from "../../utils/format.js";
import { Banner } from "../ui/index.js";

function describeArrival({ rider, pickedUpAt, riderArrivalAt }, now) {
  if (pickedUpAt) return `${rider.firstName} picked it up`;
  if (!riderArrivalAt) return `${rider.firstName} is the rider`;
  const remainingMs = new Date(riderArrivalAt) - now;
  return `${rider.firstName} ${remainingMs < MINUTE_MS / 2 ? "is arriving now" : `arrives in ${formatDuration(remainingMs)}`}`;
}

export function RiderArrival({ order }) {
  const now = useNow(10 * SECOND_MS);
  if (!order.rider)
    return order.status === "ready" && <Banner tone="control" icon="motorbike" message="We're finding a rider." />;

  const { icon, label } = VEHICLE_APPEARANCE[order.rider.vehicle];
  return (
    <Banner
      tone="control"
      icon={icon}
      title={describeArrival(order, now)}
      message={joinDetails(label, order.rider.plateNumber)}
    />
  );
}
