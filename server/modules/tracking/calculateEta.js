import { SECOND_MS } from "@kawo/domain";
import { addSeconds } from "date-fns/addSeconds";

function getRemainingPrepSeconds({ status, usualPrepMinutes, prepDeadlineAt }, now) {
  if (status === "placed") return usualPrepMinutes * 60;
  if (status === "ready") return 0;
  return Math.max((prepDeadlineAt - now) / SECOND_MS, 0);
}

function getRemainingRideSeconds({ riderRoute, travelledMeters }) {
  if (!riderRoute || travelledMeters >= riderRoute.distanceMeters) return 0;
  return riderRoute.durationSeconds * (1 - travelledMeters / riderRoute.distanceMeters);
}

const getEtaQuality = (route) => (route.isApproximate ? "approximate" : "road");

/** Returns the ETA columns of a delivery whose routes are up to date. */
export function calculateEta(delivery, { now, trafficFactor }) {
  const rideSeconds = Math.round(getRemainingRideSeconds(delivery) * trafficFactor);
  if (delivery.status === "picked_up") {
    return {
      etaAt: addSeconds(now, rideSeconds),
      etaQuality: getEtaQuality(delivery.riderRoute),
      riderArrivalAt: null,
    };
  }

  const secondsUntilPickup = Math.max(getRemainingPrepSeconds(delivery, now), rideSeconds);
  const predictedTravelSeconds = Math.round(delivery.deliveryRoute.durationSeconds * trafficFactor);
  return {
    etaAt: addSeconds(now, secondsUntilPickup + predictedTravelSeconds),
    etaQuality: getEtaQuality(delivery.deliveryRoute),
    riderArrivalAt: delivery.riderRoute ? addSeconds(now, rideSeconds) : null,
    predictedTravelSeconds,
  };
}
