import { differenceInSeconds } from "date-fns/differenceInSeconds";
import { sql } from "kysely";
import { refreshDelivery } from "./refreshDelivery.js";

const WITHOUT_RIDER = {
  trackedRiderId: null,
  riderRoute: null,
  riderLeg: null,
  travelledMeters: 0,
  lat: null,
  lng: null,
  heading: null,
  recordedAt: null,
  receivedAt: null,
  riderArrivalAt: null,
};

async function changeDelivery({ database }, orderId, changes) {
  await database
    .updateTable("deliveries")
    .set({ ...changes, revision: sql`revision + 1` })
    .where("orderId", "=", orderId)
    .execute();
}

/** Routing is slow, so it waits until the order's lock is released. */
export function refreshDeliveryAfterCommit(transaction, orderId) {
  transaction.afterCommit((context) => refreshDelivery(context, orderId));
}

export async function createDelivery(transaction, orderId) {
  await transaction.database.insertInto("deliveries").values({ orderId, refreshAt: transaction.clock.now() }).execute();
  refreshDeliveryAfterCommit(transaction, orderId);
}

/** Routes from the rider's dispatch position. The customer sees a marker only once a job position arrives. */
export async function startRiderTracking(transaction, orderId, { userId, lat, lng }) {
  await changeDelivery(transaction, orderId, { trackedRiderId: userId, lat, lng, receivedAt: transaction.clock.now() });
  refreshDeliveryAfterCommit(transaction, orderId);
}

/** A rider who picks up is at the vendor, even when their phone has sent no position yet. */
export async function recordPickup(transaction, order) {
  await transaction.database
    .updateTable("deliveries")
    .from("vendors")
    .set({ lat: sql`vendors.lat`, lng: sql`vendors.lng`, revision: sql`revision + 1` })
    .where("vendors.id", "=", order.vendorId)
    .where("orderId", "=", order.id)
    .where("recordedAt", "is", null)
    .execute();
  refreshDeliveryAfterCommit(transaction, order.id);
}

export async function stopRiderTracking(transaction, orderId) {
  await changeDelivery(transaction, orderId, WITHOUT_RIDER);
  refreshDeliveryAfterCommit(transaction, orderId);
}

/** Erases an ended order's routes and position, and keeps its predicted and actual travel time. */
export function endDelivery(transaction, order) {
  return changeDelivery(transaction, order.id, {
    ...WITHOUT_RIDER,
    isActive: false,
    deliveryRoute: null,
    etaAt: null,
    etaQuality: null,
    actualTravelSeconds: order.status === "delivered" ? differenceInSeconds(order.endedAt, order.pickedUpAt) : null,
  });
}
