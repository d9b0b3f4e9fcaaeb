import { sql } from "kysely";
import { recordPaystackRefund } from "./settleRefund.js";

const BATCH_SIZE = 50;

async function verifyRefunds(context, refundQuery) {
  const refunds = await refundQuery.selectAll("refunds").limit(BATCH_SIZE).execute();
  const results = await Promise.allSettled(
    refunds.map(async (refund) => {
      await recordPaystackRefund(context, refund, await context.paystack.getRefund(refund.paystackRefundId));
    }),
  );
  const failure = results.find((result) => result.status === "rejected");
  if (failure) throw failure.reason;
}

/** A refund webhook does not say which refund it means, so every unfinished one of its transaction is read again. */
export function verifyTransactionRefunds(context, transactionReference) {
  const refundQuery = context.database
    .selectFrom("refunds")
    .innerJoin("paymentAttempts", "paymentAttempts.id", "refunds.paymentAttemptId")
    .where("paymentAttempts.reference", "=", transactionReference)
    .where("refunds.verifyAt", "is not", null);
  return verifyRefunds(context, refundQuery);
}

/** Finds outcomes whose webhook was lost. The random order keeps refunds that cannot be read from blocking others. */
export function verifyDueRefunds(context) {
  const dueRefunds = context.database.selectFrom("refunds").where("verifyAt", "<=", context.clock.now());
  return verifyRefunds(context, dueRefunds.orderBy(sql`random()`));
}
