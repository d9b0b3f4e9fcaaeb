export const VENDOR_ACCEPT_TIMEOUT_MINUTES = 5;
export const OFFER_TIMEOUT_SECONDS = 45;
export const MIN_PREP_MINUTES = 5;
export const MAX_PREP_MINUTES = 90;

export const AWAITING_PICKUP_STATUSES = ["accepted", "preparing", "ready"];
/** The statuses in which an order can have a rider working on it. */
const JOB_STATUSES = [...AWAITING_PICKUP_STATUSES, "picked_up"];
export const ACTIVE_ORDER_STATUSES = ["pending_payment", "placed", ...JOB_STATUSES];
export const ENDED_ORDER_STATUSES = ["delivered", "rejected", "cancelled", "failed_delivery"];

const BEFORE_PICKUP_STATUSES = ["pending_payment", "placed", ...AWAITING_PICKUP_STATUSES];

const ORDER_TRANSITIONS = [
  { actor: "customer", action: "switchToCash", from: ["pending_payment"], to: "placed" },
  { actor: "customer", action: "cancel", from: ["pending_payment", "placed"], to: "cancelled" },

  { actor: "vendor", action: "accept", from: ["placed"], to: "accepted" },
  { actor: "vendor", action: "reject", from: ["placed"], to: "rejected" },
  { actor: "vendor", action: "startPreparing", from: ["accepted"], to: "preparing" },
  { actor: "vendor", action: "markReady", from: ["preparing"], to: "ready" },
  { actor: "vendor", action: "cancel", from: AWAITING_PICKUP_STATUSES, to: "cancelled" },

  { actor: "rider", action: "pickUp", from: ["ready"], to: "picked_up" },
  { actor: "rider", action: "deliver", from: ["picked_up"], to: "delivered" },
  { actor: "rider", action: "failDelivery", from: ["picked_up"], to: "failed_delivery" },

  { actor: "support", action: "cancel", from: BEFORE_PICKUP_STATUSES, to: "cancelled" },
  { actor: "support", action: "deliver", from: ["picked_up"], to: "delivered" },
  { actor: "support", action: "failDelivery", from: ["picked_up"], to: "failed_delivery" },

  { actor: "system", action: "confirmPayment", from: ["pending_payment"], to: "placed" },
  { actor: "system", action: "reject", from: ["placed"], to: "rejected" },
  { actor: "system", action: "cancel", from: ["pending_payment", "ready"], to: "cancelled" },
];

function listTransitions(status, actor) {
  return ORDER_TRANSITIONS.filter((transition) => transition.actor === actor && transition.from.includes(status));
}

/** Returns the status that `action` by `actor` leads to, or null when the transition is not allowed. */
export function findNextOrderStatus({ status, actor, action }) {
  return listTransitions(status, actor).find((transition) => transition.action === action)?.to ?? null;
}

export function listAllowedOrderActions(status, actor) {
  return listTransitions(status, actor).map((transition) => transition.action);
}

export function isOrderActive(order) {
  return ACTIVE_ORDER_STATUSES.includes(order.status);
}
