import { runInTransaction } from "../../database/runInTransaction.js";
import { postEntries } from "../ledger/postEntries.js";
import { abortOrder } from "../orders/abortOrder.js";
import { SYSTEM_ACTOR } from "../orders/actors.js";
import { addOrderEvent, updateOrder } from "../orders/orderRows.js";
import { placeOrder } from "../orders/placeOrder.js";
import { publishOrderChange } from "../orders/publishOrderChange.js";
import { openSystemTicket } from "../tickets/openSystemTicket.js";
import { isVendorOpen } from "./checkVendorOpen.js";
import { refundOverpayment, refundSurplusAttempt } from "./createRefund.js";
import { lockAttempt } from "./lockAttempt.js";

/** The statuses of an attempt that can still succeed. */
export const OPEN_ATTEMPT_STATUSES = ["pending", "failed"];

async function updateAttempt({ database }, attempt, status, charge) {
  await database
    .updateTable("paymentAttempts")
    .set({ status, rawResult: charge, ...(!OPEN_ATTEMPT_STATUSES.includes(status) && { verifyAt: null }) })
    .where("id", "=", attempt.id)
    .execute();
}

async function recordFailure(transaction, { order, attempt, charge }) {
  if (attempt.status === "failed") return;
  await updateAttempt(transaction, attempt, "failed", charge);
  if (order.status !== "pending_payment") return;
  await updateOrder(transaction, order.id, { paymentStatus: "failed" });
  await publishOrderChange(transaction, order);
}

async function recordMismatch(transaction, { order, attempt, charge }) {
  await updateAttempt(transaction, attempt, "mismatched", charge);
  await openSystemTicket(transaction, order, {
    subject: "Payment doesn't match the order",
    body: `A payment for order #${order.number} didn't arrive in naira as we expected, so we haven't accepted it. An agent will check it and reply here.`,
  });
}

async function applyPayment(transaction, { id: orderId }, paidKobo) {
  const order = await updateOrder(transaction, orderId, { paymentMethod: "online", paymentStatus: "paid", paidKobo });
  const actor = SYSTEM_ACTOR;

  if (order.status !== "pending_payment") {
    // The customer had switched to cash, and the vendor may have removed a line since.
    await refundOverpayment(transaction, order);
    await addOrderEvent(transaction, { orderId, type: "paid_online", actor });
    await publishOrderChange(transaction, order, {
      customer: { title: "Your payment came through", body: "Don't pay the rider any cash." },
      rider: { title: `Order #${order.number} is now paid`, body: "Don't collect any cash." },
    });
  } else if (await isVendorOpen(transaction, order)) {
    await placeOrder(transaction, { orderId, actor, action: "confirmPayment" });
  } else {
    const reason = "The vendor closed before your payment arrived.";
    await abortOrder(transaction, { orderId, actor, action: "cancel", reason });
  }
}

async function recordSuccess(transaction, { order, attempt, charge }) {
  const { amountKobo, requestedAmountKobo } = charge;
  await postEntries(transaction, {
    kind: "payment",
    orderId: order.id,
    entries: [
      { account: "paystack", amountKobo: amountKobo - charge.feesKobo },
      { account: "gateway_fees", amountKobo: charge.feesKobo },
      { account: "customer_prepayments", amountKobo: -amountKobo },
    ],
  });

  const isExpectedAmount = amountKobo === attempt.amountKobo && requestedAmountKobo === attempt.amountKobo;
  const paysOrder = isExpectedAmount && order.paidKobo === 0 && !order.pickedUpAt && !order.endedAt;
  await updateAttempt(transaction, attempt, paysOrder ? "paid" : "surplus", charge);
  if (paysOrder) await applyPayment(transaction, order, amountKobo);
  else await refundSurplusAttempt(transaction, order, { id: attempt.id, amountKobo });
}

/** Applies a charge from a signed webhook or a verify call. Repeated and out-of-order reports are harmless. */
export function recordCharge(context, charge) {
  return runInTransaction(context, async (transaction) => {
    const payment = await lockAttempt(transaction, charge.reference);
    if (!payment || !OPEN_ATTEMPT_STATUSES.includes(payment.attempt.status)) return;

    const report = { ...payment, charge };
    if (charge.status === "failed") return recordFailure(transaction, report);
    if (charge.status !== "success") return;
    const isBookable = charge.isExpectedDomain && charge.currency === "NGN";
    return isBookable ? recordSuccess(transaction, report) : recordMismatch(transaction, report);
  });
}
