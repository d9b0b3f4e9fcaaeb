import { endDispatch } from "../dispatch/endDispatch.js";
import { releaseVoucher } from "../loyalty/vouchers.js";
import { refundOrder } from "../payments/createRefund.js";
import { openSystemTicket } from "../tickets/openSystemTicket.js";
import { updateOrder } from "./orderRows.js";
import { transitionOrder } from "./transitionOrder.js";

/** Applies a "reject" or "cancel" transition, and returns the customer's money and voucher. */
export async function abortOrder(transaction, transition) {
  const order = await transitionOrder(transaction, transition);
  await endDispatch(transaction, order);
  await releaseVoucher(transaction, order.id);
  await refundOrder(transaction, order, { cause: "cancellation", amountKobo: order.paidKobo - order.refundedKobo });

  // The vendor or the rider has already worked on the order, so support decides who is paid.
  if (order.readyAt || order.riderId) {
    await updateOrder(transaction, order.id, { settlementStatus: "due" });
    await openSystemTicket(transaction, order, {
      subject: "Cancelled after work began",
      body: `We're sorry that order #${order.number} was cancelled. You will not be charged for it.`,
    });
  }
  return order;
}
