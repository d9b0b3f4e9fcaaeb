import { notifyUsers } from "../../../realtime/notifyUsers.js";
import { unassignRider } from "../../dispatch/unassignRider.js";
import { abortOrder } from "../../orders/abortOrder.js";
import { addOrderEvent, updateOrder } from "../../orders/orderRows.js";
import { publishOrderChange } from "../../orders/publishOrderChange.js";

export function cancelOrder(transaction, { orderId, actor, reason }) {
  return abortOrder(transaction, { orderId, actor, action: "cancel", reason });
}

export async function reassignRider(transaction, { order, actor, reason }) {
  await unassignRider(transaction, order, { actor, reason });
  notifyUsers(transaction, [order.riderId], {
    role: "rider",
    title: `Order #${order.number} is going to another rider`,
    body: reason,
  });
}

export async function unlockDeliveryCode(transaction, { order, actor, reason }) {
  await updateOrder(transaction, order.id, { wrongCodeCount: 0 });
  await addOrderEvent(transaction, { orderId: order.id, type: "code_unlocked", actor, note: reason });
  await publishOrderChange(transaction, order, {
    rider: { title: "The delivery code is unlocked", body: "Ask the customer for it and try again." },
  });
}
