import { createNotFoundError } from "../../http/errors.js";
import { getDisplayedPolyline, toTrackingUpdate } from "./deliveryQueries.js";

/** Returns a placed order's route, rider position and ETA to its customer or its current rider. */
export async function getTracking({ database }, { orderId, userId }) {
  const delivery = await database
    .selectFrom("deliveries")
    .innerJoin("orders", "orders.id", "deliveries.orderId")
    .selectAll("deliveries")
    .where("orderId", "=", orderId)
    .where((eb) => eb("customerId", "=", userId).or("riderId", "=", userId))
    .executeTakeFirstOrThrow(() => createNotFoundError("order"));
  return { ...toTrackingUpdate(delivery), routePolyline: getDisplayedPolyline(delivery) };
}
