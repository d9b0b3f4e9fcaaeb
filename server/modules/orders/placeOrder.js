import { listVendorStaffIds } from "../accounts/userQueries.js";
import { createDelivery } from "../tracking/deliveryLifecycle.js";
import { transitionOrder } from "./transitionOrder.js";

/** Applies a transition into `placed`, alerts the vendor and starts the ETA. */
export async function placeOrder(transaction, transition) {
  const order = await transitionOrder(transaction, transition);
  const staffIds = await listVendorStaffIds(transaction, order.vendorId);
  transaction.realtime.emitToUsers(staffIds, "order:new", { orderId: order.id });
  await createDelivery(transaction, order.id);
}

export function placeCashOrder(transaction, { orderId, actor }) {
  const changes = { paymentMethod: "cash", paymentStatus: "cash_due" };
  return placeOrder(transaction, { orderId, actor, action: "switchToCash", changes });
}
