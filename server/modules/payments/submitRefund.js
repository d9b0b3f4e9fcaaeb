import { PaystackError } from "../../integrations/paystack/PaystackError.js";
import { selectOpenDisputes } from "./openDisputes.js";
import { recordPaystackRefund } from "./settleRefund.js";

async function requestRefund({ paystack, logger }, refund) {
  try {
    return await paystack.ensureRefund(refund);
  } catch (error) {
    if (!(error instanceof PaystackError) || error.isRetryable) throw error;
    logger.error({ err: error, orderId: refund.orderId }, "Paystack refused a refund");
    return { id: null, status: "failed" };
  }
}

/**
 * The job that sends a queued refund to Paystack. A thrown error retries it with the same reference.
 * A disputed order's refund stays queued, and the dispute's resolution enqueues it again.
 */
export async function submitRefund(context, { refundId }) {
  const refund = await context.database
    .selectFrom("refunds")
    .innerJoin("paymentAttempts", "paymentAttempts.id", "refunds.paymentAttemptId")
    .select(["refunds.orderId", "refunds.reference", "refunds.amountKobo"])
    .select("paymentAttempts.reference as transactionReference")
    .where("refunds.id", "=", refundId)
    .where("refunds.status", "=", "queued")
    .where((eb) => eb.not(eb.exists(selectOpenDisputes(eb).whereRef("disputes.orderId", "=", "refunds.orderId"))))
    .executeTakeFirst();
  if (refund) await recordPaystackRefund(context, refund, await requestRefund(context, refund));
}
