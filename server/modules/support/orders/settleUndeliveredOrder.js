import { createOrderSettlementSchema } from "@kawo/domain";
import { postSettlement } from "../../ledger/postSettlement.js";
import { addOrderEvent, updateOrder } from "../../orders/orderRows.js";
import { publishOrderChange } from "../../orders/publishOrderChange.js";
import { refundOrder } from "../../payments/createRefund.js";
import { checkInputLimits } from "../checkInputLimits.js";

function describePayees({ isVendorPaid, isRiderPaid }) {
  if (isVendorPaid) return isRiderPaid ? "The vendor and the rider are paid." : "Only the vendor is paid.";
  return isRiderPaid ? "Only the rider is paid." : "Nobody is paid.";
}

/** Applies support's decision. The refund comes first, so that the posting divides only the money that is left. */
export async function settleUndeliveredOrder(transaction, { order: dueOrder, actor, ...decision }) {
  checkInputLimits(createOrderSettlementSchema(dueOrder), decision);
  await refundOrder(transaction, dueOrder, { cause: "failed_delivery", amountKobo: decision.amountKobo });

  const order = await updateOrder(transaction, dueOrder.id, { settlementStatus: "settled" });
  await postSettlement(transaction, order, decision);
  await addOrderEvent(transaction, { orderId: order.id, type: "settled", actor, note: describePayees(decision) });
  await publishOrderChange(transaction, order);
}
