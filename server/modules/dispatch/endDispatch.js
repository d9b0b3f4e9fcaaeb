import { deleteCallRoutes } from "../calls/callRoutes.js";
import { endDelivery } from "../tracking/deliveryLifecycle.js";
import { closeOpenOffer } from "./closeOpenOffer.js";

/** Makes the place where the job ended the rider's dispatch position, if they are still online. */
export async function moveRiderToJobEnd({ database }, order) {
  const { lat, lng } =
    order.status === "delivered"
      ? order.addressSnapshot
      : await database
          .selectFrom("deliveries")
          .select(["lat", "lng"])
          .where("orderId", "=", order.id)
          .executeTakeFirst();
  await database
    .updateTable("riders")
    .set({ lat, lng })
    .where("userId", "=", order.riderId)
    .where("online", "=", true)
    .execute();
}

/** Frees the rider of an ended order, or withdraws its offer, and stops its tracking and masked calls. */
export async function endDispatch(transaction, order) {
  if (order.riderId) await moveRiderToJobEnd(transaction, order);
  else await closeOpenOffer(transaction, { orderId: order.id }, "withdrawn");
  await deleteCallRoutes(transaction, order.id);
  await endDelivery(transaction, order);
}
