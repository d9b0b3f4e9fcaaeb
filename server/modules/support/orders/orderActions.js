import {
  createGoodwillVoucherSchema,
  createOrderSettlementSchema,
  createRefundSchema,
  failedDeliverySchema,
  reasonSchema,
  refundRetrySchema,
  refundTransferSchema,
  supportDeliverySchema,
} from "@kawo/domain";
import { deliverOrder } from "../../orders/deliverOrder.js";
import { failDelivery } from "../../orders/failDelivery.js";
import { VOUCHER_AUDIT_ACTION } from "../goodwillVouchers.js";
import { issueOrderVoucher, restoreCash } from "./customerActions.js";
import { cancelOrder, reassignRider, unlockDeliveryCode } from "./deliveryActions.js";
import { issueRefund, recordRefundTransfer, retryRefund } from "./refundActions.js";
import { settleUndeliveredOrder } from "./settleUndeliveredOrder.js";

/** Support's actions on an order, by the last segment of their route. `action` is the name in `allowedActions`. */
export const ORDER_ACTIONS = {
  cancel: {
    summary: "Cancel an order before pickup",
    action: "cancel",
    auditAction: "cancelled_order",
    body: reasonSchema,
    run: cancelOrder,
  },
  "reassign-rider": {
    summary: "Take the order from its rider and offer it to others",
    action: "reassignRider",
    auditAction: "reassigned_rider",
    body: reasonSchema,
    run: reassignRider,
  },
  deliver: {
    summary: "End a picked-up order as delivered",
    action: "deliver",
    auditAction: "marked_as_delivered",
    body: supportDeliverySchema,
    run: deliverOrder,
  },
  fail: {
    summary: "End a picked-up order as not delivered",
    action: "failDelivery",
    auditAction: "marked_as_not_delivered",
    body: failedDeliverySchema,
    run: failDelivery,
  },
  "unlock-code": {
    summary: "Let the rider enter the delivery code again",
    action: "unlockCode",
    auditAction: "unlocked_delivery_code",
    body: reasonSchema,
    run: unlockDeliveryCode,
  },
  "restore-cash": {
    summary: "Let the order's customer pay cash again",
    action: "restoreCash",
    auditAction: "restored_cash_payment",
    body: reasonSchema,
    run: restoreCash,
  },
  settle: {
    summary: "Decide who is paid and what is refunded for an undelivered order",
    action: "settle",
    auditAction: "settled_order",
    body: createOrderSettlementSchema(),
    run: settleUndeliveredOrder,
  },
  refund: {
    summary: "Refund part or all of a settled order",
    action: "refund",
    auditAction: "issued_refund",
    body: createRefundSchema(),
    run: issueRefund,
  },
  "retry-refund": {
    summary: "Send a failed refund to Paystack again",
    action: "settleRefund",
    auditAction: "retried_refund",
    body: refundRetrySchema,
    run: retryRefund,
  },
  "record-refund-transfer": {
    summary: "Record the bank transfer that paid a failed refund",
    action: "settleRefund",
    auditAction: "paid_refund_by_bank",
    body: refundTransferSchema,
    run: recordRefundTransfer,
  },
  "issue-voucher": {
    summary: "Give the order's customer a goodwill voucher",
    action: "issueVoucher",
    auditAction: VOUCHER_AUDIT_ACTION,
    body: createGoodwillVoucherSchema(),
    run: issueOrderVoucher,
  },
};
