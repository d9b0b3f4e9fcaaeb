import { MAX_PREP_MINUTES } from "@kawo/domain";
import { addMinutes } from "date-fns/addMinutes";
import { max } from "date-fns/max";
import { RequestError } from "../../http/errors.js";
import { refreshDeliveryAfterCommit } from "../tracking/deliveryLifecycle.js";
import { checkActionAllowed } from "./orderActions.js";
import { addOrderEvent, lockOrder, updateOrder } from "./orderRows.js";
import { publishOrderChange } from "./publishOrderChange.js";
import { transitionOrder } from "./transitionOrder.js";

// Without a limit, a vendor could postpone the stalled-order ticket for ever.
const MAX_TOTAL_PREP_MINUTES = 2 * MAX_PREP_MINUTES;

export function startPreparingOrder(transaction, { orderId, actor }) {
  return transitionOrder(transaction, { orderId, actor, action: "startPreparing" });
}

export async function markOrderReady(transaction, { orderId, actor }) {
  await transitionOrder(transaction, { orderId, actor, action: "markReady" });
  refreshDeliveryAfterCommit(transaction, orderId);
}

/** Adds `minutes` to the prep deadline, or to the current time when the deadline has passed. */
export async function addPrepTime(transaction, { orderId, actor, minutes }) {
  const order = await lockOrder(transaction, orderId, actor);
  checkActionAllowed(order, actor, "addPrepTime");
  const prepMinutes = order.prepMinutes + minutes;
  if (prepMinutes > MAX_TOTAL_PREP_MINUTES) {
    const message = `An order can take ${MAX_TOTAL_PREP_MINUTES} minutes at most. Cancel it if you can't finish it.`;
    throw new RequestError(409, "prep_time_too_long", message);
  }

  const prepDeadlineAt = addMinutes(max([order.prepDeadlineAt, transaction.clock.now()]), minutes);
  await updateOrder(transaction, orderId, { prepMinutes, prepDeadlineAt });
  await addOrderEvent(transaction, { orderId, type: "prep_time_added", actor, note: `${minutes} minutes` });

  const notification = {
    title: `Order #${order.number} is delayed`,
    body: `The vendor needs ${minutes} more minutes.`,
  };
  await publishOrderChange(transaction, order, { customer: notification, rider: notification });
  refreshDeliveryAfterCommit(transaction, orderId);
}
