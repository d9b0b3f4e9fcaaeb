import { findNextOrderStatus } from "@kawo/domain";
import { updateQueueRanks } from "../tickets/queueRank.js";
import { createStatusNotifications } from "./createStatusNotifications.js";
import { checkActionAllowed } from "./orderActions.js";
import { calculateOrderDeadline } from "./orderDeadlines.js";
import { addOrderEvent, lockOrder, updateOrder } from "./orderRows.js";
import { publishOrderChange } from "./publishOrderChange.js";

const TIMESTAMP_COLUMNS = {
  placed: "placedAt",
  accepted: "acceptedAt",
  ready: "readyAt",
  picked_up: "pickedUpAt",
  delivered: "endedAt",
  rejected: "endedAt",
  cancelled: "endedAt",
  failed_delivery: "endedAt",
};

/**
 * The only writer of `orders.status`. Locks the order, applies the transition table for `actor`, writes `changes`
 * with the new status, appends an event and returns the new row.
 */
export async function transitionOrder(transaction, { orderId, actor, action, reason, changes }) {
  const previousOrder = await lockOrder(transaction, orderId, actor);
  checkActionAllowed(previousOrder, actor, action);

  const now = transaction.clock.now();
  const status = findNextOrderStatus({ status: previousOrder.status, actor: actor.role, action });
  const timestampColumn = TIMESTAMP_COLUMNS[status];
  const order = await updateOrder(transaction, orderId, {
    ...changes,
    ...(timestampColumn && { [timestampColumn]: now }),
    status,
    statusReason: reason,
    deadlineAt: calculateOrderDeadline({ ...previousOrder, status }, now),
  });

  await addOrderEvent(transaction, { orderId, type: status, actor, note: reason });
  if (order.endedAt) await updateQueueRanks(transaction, order);
  await publishOrderChange(transaction, order, createStatusNotifications(order, actor));
  return order;
}
