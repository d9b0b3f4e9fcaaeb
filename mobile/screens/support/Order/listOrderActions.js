import { formatNaira } from "@kawo/domain";
import { OrderVoucherSheet, RestoreCashSheet } from "./components/CustomerSheets.js";
import { CancelSheet, DeliverSheet, FailSheet, ReassignSheet, UnlockCodeSheet } from "./components/DeliverySheets.js";
import { FailedRefundSheet } from "./components/FailedRefundSheet.js";
import { RefundSheet } from "./components/RefundSheet.js";
import { SettlementSheet } from "./components/SettlementSheet.js";

const ORDER_ACTIONS = [
  { id: "settle", label: "Decide who is paid", icon: "scale-balance", Sheet: SettlementSheet, isMain: true },
  {
    id: "unlockCode",
    label: "Unlock the delivery code",
    icon: "lock-open-outline",
    Sheet: UnlockCodeSheet,
    isMain: true,
  },
  { id: "refund", label: "Issue a refund", icon: "cash-refund", Sheet: RefundSheet, isMain: true },
  { id: "reassignRider", label: "Reassign the rider", icon: "swap-horizontal", Sheet: ReassignSheet },
  { id: "deliver", label: "Mark as delivered", icon: "check", tone: "success", Sheet: DeliverSheet },
  { id: "restoreCash", label: "Let the customer pay cash again", icon: "cash", Sheet: RestoreCashSheet },
  { id: "issueVoucher", label: "Give a voucher", icon: "gift-outline", Sheet: OrderVoucherSheet },
  { id: "failDelivery", label: "Mark as not delivered", icon: "close", tone: "danger", Sheet: FailSheet },
  { id: "cancel", label: "Cancel this order", icon: "close", tone: "danger", Sheet: CancelSheet },
];

function createRefundAction(refund) {
  const label = `Resend ${formatNaira(refund.amountKobo)} refund`;
  return { id: refund.id, label, icon: "refresh", Sheet: FailedRefundSheet, refund, isMain: true };
}

/** Lists the actions that the server allows on an order and its refunds, most urgent first, each with its sheet. */
export function listOrderActions(order) {
  return [
    ...order.refunds.filter((refund) => refund.allowedActions.includes("settleRefund")).map(createRefundAction),
    ...ORDER_ACTIONS.filter((action) => order.allowedActions.includes(action.id)),
  ];
}
