import { randomUUID } from "node:crypto";
import { formatNaira, REFUND_ARRIVAL_MESSAGE } from "@kawo/domain";
import { enqueueJob, SUBMIT_REFUND_QUEUE } from "../../jobs/createJobQueue.js";
import { postEntries } from "../ledger/postEntries.js";
import { reverseOrderPoints } from "../loyalty/orderPoints.js";
import { updateOrder } from "../orders/orderRows.js";
import { publishOrderChange } from "../orders/publishOrderChange.js";
import { settleRefundByBank } from "./settleRefund.js";

function getFundingAccount(order, bearer) {
  if (bearer === "vendor") return { account: "vendor_payable", partnerId: order.vendorId };
  return { account: bearer === "platform" ? "platform_losses" : "customer_prepayments" };
}

/** Commits to a refund. One with a `paymentAttemptId` is queued for Paystack. */
async function insertRefund(transaction, order, { paymentAttemptId, cause, amountKobo, bearer }) {
  const refund = await transaction.database
    .insertInto("refunds")
    .values({
      orderId: order.id,
      paymentAttemptId,
      cause,
      amountKobo,
      bearer,
      status: "queued",
      reference: randomUUID(),
      createdAt: transaction.clock.now(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();

  await postEntries(transaction, {
    kind: "refund",
    orderId: order.id,
    entries: [
      { ...getFundingAccount(order, bearer), amountKobo },
      { account: "refunds_payable", amountKobo: -amountKobo },
    ],
  });
  if (paymentAttemptId) await enqueueJob(transaction, SUBMIT_REFUND_QUEUE, { refundId: refund.id });

  await publishOrderChange(transaction, order, {
    customer: { title: `${formatNaira(amountKobo)} refunded`, body: REFUND_ARRIVAL_MESSAGE },
  });
  return refund;
}

/**
 * Refunds part or all of what was paid for a locked order, and returns the refund. An amount of zero does nothing.
 * `bearer` is "vendor" or "platform" once the order is settled. A cash order needs the transfer's `bankReference`.
 */
export async function refundOrder(transaction, previousOrder, { cause, amountKobo, bearer, bankReference }) {
  if (amountKobo === 0) return null;
  const refundedKobo = previousOrder.refundedKobo + amountKobo;
  const order = await updateOrder(transaction, previousOrder.id, {
    refundedKobo,
    paymentStatus: refundedKobo === previousOrder.paidKobo ? "refunded" : previousOrder.paymentStatus,
  });
  if (order.status === "delivered") await reverseOrderPoints(transaction, order);

  const paidAttempt = await transaction.database
    .selectFrom("paymentAttempts")
    .select("id")
    .where("orderId", "=", order.id)
    .where("status", "=", "paid")
    .executeTakeFirst();
  const paymentAttemptId = paidAttempt?.id;
  const refund = await insertRefund(transaction, order, { paymentAttemptId, cause, amountKobo, bearer });
  if (!paymentAttemptId) await settleRefundByBank(transaction, refund, bankReference);
  return refund;
}

/** Refunds what the customer has paid beyond the order's current total. */
export function refundOverpayment(transaction, order) {
  const amountKobo = Math.max(order.paidKobo - order.refundedKobo - order.totalKobo, 0);
  return refundOrder(transaction, order, { cause: "line_removal", amountKobo });
}

/** Refunds a payment that the order did not need. It changes neither the order's payment status nor its points. */
export function refundSurplusAttempt(transaction, order, { id, amountKobo }) {
  return insertRefund(transaction, order, { paymentAttemptId: id, cause: "surplus", amountKobo });
}
