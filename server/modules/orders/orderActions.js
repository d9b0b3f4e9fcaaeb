import { AWAITING_PICKUP_STATUSES, listAllowedOrderActions } from "@kawo/domain";
import { RequestError } from "../../http/errors.js";

export const MAX_WRONG_CODE_COUNT = 5;

const STATUS_MESSAGES = {
  pending_payment: "This order is still waiting for payment.",
  placed: "This order is waiting for the vendor to accept it.",
  accepted: "This order has been accepted by the vendor.",
  preparing: "This order is being prepared.",
  ready: "This order is ready and waiting to be picked up.",
  picked_up: "This order has already been picked up.",
  delivered: "This order has already been delivered.",
  rejected: "This order was not accepted by the vendor.",
  cancelled: "This order was cancelled.",
  failed_delivery: "This order could not be delivered.",
};

/** Actions that leave the status as it is. The transition table holds the others. */
const AMENDMENTS = [
  { role: "customer", action: "pay", statuses: ["pending_payment"] },
  { role: "vendor", action: "addPrepTime", statuses: ["accepted", "preparing"] },
  { role: "vendor", action: "removeLine", statuses: ["placed", ...AWAITING_PICKUP_STATUSES] },
  { role: "rider", action: "release", statuses: AWAITING_PICKUP_STATUSES },
];

export function listAllowedActions({ status }, role) {
  const amendments = AMENDMENTS.filter((amendment) => amendment.role === role && amendment.statuses.includes(status));
  return [...listAllowedOrderActions(status, role), ...amendments.map((amendment) => amendment.action)];
}

/** Refuses an action that the order's status does not allow, and says what the status is. */
export function checkActionAllowed(order, actor, action) {
  if (listAllowedActions(order, actor.role).includes(action)) return;
  throw new RequestError(409, "action_not_allowed", STATUS_MESSAGES[order.status], { status: order.status });
}
