import { addSeconds } from "date-fns/addSeconds";
import { calculateEta } from "./calculateEta.js";
import { getDisplayedPolyline, toTrackingUpdate } from "./deliveryQueries.js";
import { followRoute } from "./followRoute.js";
import { getTrafficFactor } from "./getTrafficFactor.js";

// Leaves the periodic task time to refresh every ETA within 30 seconds.
export const ETA_REFRESH_SECONDS = 25;

async function calculateRouteAndEta(context, delivery, position) {
  try {
    const routeChanges = await followRoute(context, delivery, position);
    const conditions = { now: context.clock.now(), trafficFactor: getTrafficFactor(context) };
    return { ...routeChanges, ...calculateEta({ ...delivery, ...routeChanges }, conditions) };
  } catch (error) {
    context.logger.error({ err: error, orderId: delivery.orderId }, "Routing failed, so the ETA is stale");
    return { etaQuality: "stale" };
  }
}

function publishDelivery({ realtime }, previousDelivery, delivery) {
  const routePolyline = getDisplayedPolyline(delivery);
  const hasNewRoute = routePolyline !== getDisplayedPolyline(previousDelivery);
  const update = { ...toTrackingUpdate(delivery), ...(hasNewRoute && { routePolyline }) };
  realtime.emitToUsers([delivery.customerId, delivery.trackedRiderId].filter(Boolean), "eta", update);
}

/**
 * Recalculates a delivery's route and ETA, with the rider's new `location` if there is one, and sends `eta`.
 * No lock is held while routing. Returns false, with nothing saved, when another change came first.
 */
export async function updateDelivery(context, delivery, location) {
  const now = context.clock.now();
  const position = location ?? (delivery.trackedRiderId && { lat: delivery.lat, lng: delivery.lng });
  const changes = {
    ...(location && { ...location, receivedAt: now }),
    ...(await calculateRouteAndEta(context, delivery, position)),
    refreshAt: addSeconds(now, ETA_REFRESH_SECONDS),
    orderId: delivery.orderId,
    revision: delivery.revision + 1,
  };

  const isSaved = await context.deliveryStore.saveChanges(changes);
  if (isSaved) publishDelivery(context, delivery, { ...delivery, ...changes });
  return isSaved;
}
