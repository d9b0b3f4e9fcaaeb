import { AWAITING_PICKUP_STATUSES } from "@kawo/domain";
import { RequestError } from "../../../http/errors.js";
import { checkActionAllowed, listAllowedActions } from "../../orders/orderActions.js";
import { checkNoConflictOfInterest } from "../conflictOfInterest.js";

const canSettleRefund = (order, refund) => refund.status === "failed" && !order.hasOpenDispute;

/** Support's actions that leave the status as it is. The transition table holds the others. */
const RULES = {
  reassignRider: {
    isAllowed: (order) => order.riderId !== null && AWAITING_PICKUP_STATUSES.includes(order.status),
    refusalMessage: "Only a rider who has yet to pick up the order can be replaced.",
  },
  unlockCode: {
    isAllowed: (order) => order.status === "picked_up" && order.isCodeLocked,
    refusalMessage: "The delivery code is not locked.",
  },
  restoreCash: {
    isAllowed: (order) => order.customer.isCashDisabled && !order.customer.deletedAt,
    refusalMessage: "There is no cash restriction to lift for this customer.",
  },
  settle: {
    isAllowed: (order) => order.settlementStatus === "due",
    refusalMessage: "There is nothing left to decide on this order.",
  },
  refund: {
    isAllowed: (order) => order.settlementStatus === "settled" && order.refundLimitKobo > 0,
    refusalMessage: "This order has no money that can be refunded now.",
  },
  settleRefund: {
    isAllowed: (order) => order.refunds.some((refund) => canSettleRefund(order, refund)),
    refusalMessage: "This refund has already been sent again or paid, or the bank is disputing the payment.",
  },
  issueVoucher: {
    isAllowed: (order) => order.voucherLimitKobo > 0 && !order.customer.deletedAt,
    refusalMessage: "No more vouchers can be issued on this order.",
  },
};

export function listSupportActions(order) {
  if (order.hasConflictOfInterest) return [];
  const otherActions = Object.keys(RULES).filter((action) => RULES[action].isAllowed(order));
  return [...listAllowedActions(order, "support"), ...otherActions];
}

export function listRefundActions(order, refund) {
  return canSettleRefund(order, refund) && !order.hasConflictOfInterest ? ["settleRefund"] : [];
}

export function checkSupportActionAllowed(order, actor, action) {
  checkNoConflictOfInterest(order);
  const rule = RULES[action];
  if (!rule) checkActionAllowed(order, actor, action);
  else if (!rule.isAllowed(order)) throw new RequestError(409, "action_not_allowed", rule.refusalMessage);
}
