import { runInTransaction } from "../../database/runInTransaction.js";
import { enqueueJob, SUBMIT_REFUND_QUEUE } from "../../jobs/createJobQueue.js";
import { postEntries } from "../ledger/postEntries.js";
import { publishOrderChange } from "../orders/publishOrderChange.js";
import { openSystemTicket } from "../tickets/openSystemTicket.js";
import { refundOrder } from "./createRefund.js";
import { lockAttempt } from "./lockAttempt.js";
import {
  addUnappliedChargeback,
  getUnappliedChargebackKobo,
  settleRefundByChargeback,
} from "./settleRefundByChargeback.js";

const POSTED_ATTEMPT_STATUSES = ["paid", "surplus"];

// A bank can overrule a declined dispute.
const EARLIER_STATUSES = { open: [], declined: ["open"], accepted: ["open", "declined"] };

function listRefunds({ database }, filter) {
  return database
    .selectFrom("refunds")
    .selectAll()
    .where((eb) => eb.and(filter))
    .execute();
}

/**
 * Posts what the bank took back as a loss. It then settles the failed refunds, and the rest counts as a new refund,
 * so that none of it is paid again.
 */
async function recordChargeback(transaction, { order, attempt }, amountKobo) {
  await addUnappliedChargeback(transaction, attempt.id, amountKobo);
  await postEntries(transaction, {
    kind: "refund",
    orderId: order.id,
    entries: [
      { account: "platform_losses", amountKobo },
      { account: "paystack", amountKobo: -amountKobo },
    ],
  });

  for (const refund of await listRefunds(transaction, { paymentAttemptId: attempt.id, status: "failed" })) {
    await settleRefundByChargeback(transaction, refund);
  }
  if (attempt.status !== "paid") return;

  const unappliedKobo = await getUnappliedChargebackKobo(transaction, attempt.id);
  const refund = await refundOrder(transaction, order, {
    cause: "chargeback",
    amountKobo: Math.min(unappliedKobo, order.paidKobo - order.refundedKobo),
    bearer: order.settlementStatus === "settled" ? "platform" : null,
  });
  if (refund) await settleRefundByChargeback(transaction, refund);
}

/** `submitRefund` skips these while a dispute is open. One that a chargeback covers now fails, and that settles it. */
async function enqueueHeldRefunds(transaction, orderId) {
  for (const refund of await listRefunds(transaction, { orderId, status: "queued" })) {
    await enqueueJob(transaction, SUBMIT_REFUND_QUEUE, { refundId: refund.id });
  }
}

/** Applies a dispute from a signed webhook or a fetch. Repeated and out-of-order reports are harmless. */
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
    if (status !== "open") await enqueueHeldRefunds(transaction, order.id);
    await publishOrderChange(transaction, order);
    if (knownDispute) return;
    await openSystemTicket(transaction, order, {
      subject: "Payment disputed at the bank",
      body: `Your bank has disputed the payment for order #${order.number}. Any refund waits until that is resolved.`,
    });
  });
}
