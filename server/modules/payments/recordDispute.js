import { runInTransaction } from "../../database/runInTransaction.js";
import { postEntries } from "../ledger/postEntries.js";
import { publishOrderChange } from "../orders/publishOrderChange.js";
import { openSystemTicket } from "../tickets/openSystemTicket.js";
import { refundOrder } from "./createRefund.js";
import { lockAttempt } from "./lockAttempt.js";
import { settleRefundByChargeback } from "./settleRefund.js";

const POSTED_ATTEMPT_STATUSES = ["paid", "surplus"];

// A bank can overrule a declined dispute.
const EARLIER_STATUSES = { open: [], declined: ["open"], accepted: ["open", "declined"] };

/** Settles the attempt's failed refunds that `amountKobo` covers, and returns what is left of it. */
async function settleFailedRefunds(transaction, attempt, amountKobo) {
  const failedRefunds = await transaction.database
    .selectFrom("refunds")
    .selectAll()
    .where("paymentAttemptId", "=", attempt.id)
    .where("status", "=", "failed")
    .orderBy("amountKobo", "desc")
    .execute();

  let remainingKobo = amountKobo;
  for (const refund of failedRefunds) {
    if (refund.amountKobo > remainingKobo) continue;
    await settleRefundByChargeback(transaction, refund);
    remainingKobo -= refund.amountKobo;
  }
  return remainingKobo;
}

/** Counts what the bank took back as a refund, so that it is not paid again. Anything beyond the payment is a loss. */
async function recordChargeback(transaction, { order, attempt }, amountKobo) {
  const remainingKobo = await settleFailedRefunds(transaction, attempt, amountKobo);
  const refundableKobo = attempt.status === "paid" ? order.paidKobo - order.refundedKobo : 0;
  const refundKobo = Math.min(remainingKobo, refundableKobo);
  const bearer = order.settlementStatus === "settled" ? "platform" : null;
  const refund = await refundOrder(transaction, order, { cause: "chargeback", amountKobo: refundKobo, bearer });
  if (refund) await settleRefundByChargeback(transaction, refund);

  const excessKobo = remainingKobo - refundKobo;
  await postEntries(transaction, {
    kind: "refund",
    orderId: order.id,
    entries: [
      { account: "platform_losses", amountKobo: excessKobo },
      { account: "paystack", amountKobo: -excessKobo },
    ],
  });
}

/** Applies a dispute from a signed webhook. Repeated and out-of-order reports are harmless. */
export function recordDispute(context, { id, transactionReference, status, amountKobo }) {
  return runInTransaction(context, async (transaction) => {
    const { database, clock } = transaction;
    const payment = await lockAttempt(transaction, transactionReference);
    if (!payment) return;
    const { order, attempt } = payment;

    const knownDispute = await database.selectFrom("disputes").select("status").where("id", "=", id).executeTakeFirst();
    if (knownDispute && !EARLIER_STATUSES[status].includes(knownDispute.status)) return;
    await database
      .insertInto("disputes")
      .values({ id, orderId: order.id, status, createdAt: clock.now() })
      .onConflict((conflict) => conflict.column("id").doUpdateSet({ status }))
      .execute();

    if (status === "accepted" && POSTED_ATTEMPT_STATUSES.includes(attempt.status)) {
      await recordChargeback(transaction, payment, amountKobo);
    }
    await publishOrderChange(transaction, order);
    if (knownDispute) return;
    await openSystemTicket(transaction, order, {
      subject: "Payment disputed at the bank",
      body: `Your bank has disputed the payment for order #${order.number}. Any refund for it now goes through your bank.`,
    });
  });
}
