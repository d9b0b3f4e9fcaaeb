import { deleteCallRoutes } from "../calls/callRoutes.js";
import { checkActionAllowed } from "../orders/orderActions.js";
import { calculateOrderDeadline } from "../orders/orderDeadlines.js";
import { addOrderEvent, lockOrder, updateOrder } from "../orders/orderRows.js";
import { publishOrderChange } from "../orders/publishOrderChange.js";
import { stopRiderTracking } from "../tracking/deliveryLifecycle.js";
import { moveRiderToJobEnd } from "./endDispatch.js";

/** Returns a locked order that has not been picked up to dispatch. Its rider is not offered it again. */
export async function unassignRider(transaction, order, { actor, reason }) {
  const deadlineAt = calculateOrderDeadline({ ...order, riderId: null }, transaction.clock.now());
  await updateOrder(transaction, order.id, { riderId: null, riderPayKobo: null, deadlineAt });
  await addOrderEvent(transaction, { orderId: order.id, type: "rider_unassigned", actor, note: reason });
  await publishOrderChange(transaction, order);

  await moveRiderToJobEnd(transaction, order);
  await deleteCallRoutes(transaction, order.id);
  await stopRiderTracking(transaction, order.id);
}

export async function releaseJob(transaction, { orderId, actor, reason }) {
  const order = await lockOrder(transaction, orderId, actor);
  checkActionAllowed(order, actor, "release");
  await unassignRider(transaction, order, { actor, reason });
}
