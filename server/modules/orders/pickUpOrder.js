import { recordPickup } from "../tracking/deliveryLifecycle.js";
import { transitionOrder } from "./transitionOrder.js";

export async function pickUpOrder(transaction, { orderId, actor }) {
  const order = await transitionOrder(transaction, { orderId, actor, action: "pickUp" });
  await recordPickup(transaction, order);
}
