import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import { postEntries } from "../ledger/postEntries.js";

export async function getUnappliedChargebackKobo({ database }, attemptId) {
  const attempt = await database
    .selectFrom("paymentAttempts")
    .select("unappliedChargebackKobo")
    .where("id", "=", attemptId)
    .executeTakeFirstOrThrow();
  return attempt.unappliedChargebackKobo;
}

export async function addUnappliedChargeback({ database }, attemptId, amountKobo) {
  await database
    .updateTable("paymentAttempts")
    .set({ unappliedChargebackKobo: sql`unapplied_chargeback_kobo + ${amountKobo}` })
    .where("id", "=", attemptId)
    .execute();
}

/** Marks `amountKobo` of a refund as processed. A part becomes its own row, and the rest stays owed. */
async function markProcessed({ database, clock }, refund, amountKobo) {
  const refundUpdate = database.updateTable("refunds").where("id", "=", refund.id);
  if (amountKobo === refund.amountKobo) {
    await refundUpdate.set({ status: "processed" }).execute();
    return;
  }

  await refundUpdate.set({ amountKobo: refund.amountKobo - amountKobo }).execute();
  await database
    .insertInto("refunds")
    .values({
      orderId: refund.orderId,
      paymentAttemptId: refund.paymentAttemptId,
      cause: "chargeback",
      amountKobo,
      bearer: refund.bearer,
      status: "processed",
      reference: randomUUID(),
      createdAt: clock.now(),
    })
    .execute();
}

/**
 * Settles as much of a refund as the customer's bank has already taken back, and returns what is still owed.
 * The order is locked, and Paystack does not hold the refund.
 */
export async function settleRefundByChargeback(transaction, refund) {
  const unappliedKobo = await getUnappliedChargebackKobo(transaction, refund.paymentAttemptId);
  const amountKobo = Math.min(unappliedKobo, refund.amountKobo);
  if (amountKobo === 0) return refund.amountKobo;

  await addUnappliedChargeback(transaction, refund.paymentAttemptId, -amountKobo);
  await markProcessed(transaction, refund, amountKobo);
  await postEntries(transaction, {
    kind: "refund",
    orderId: refund.orderId,
    entries: [
      { account: "refunds_payable", amountKobo },
      { account: "platform_losses", amountKobo: -amountKobo },
    ],
  });
  return refund.amountKobo - amountKobo;
}
