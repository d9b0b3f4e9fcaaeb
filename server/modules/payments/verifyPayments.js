import { sql } from "kysely";
import { PaystackError } from "../../integrations/paystack/PaystackError.js";
import { OPEN_ATTEMPT_STATUSES, recordCharge } from "./recordCharge.js";

export const FIRST_VERIFY_DELAY_SECONDS = 30;
const BATCH_SIZE = 20;
// Older attempts are left to the webhook and the periodic check, so that one request makes few calls to Paystack.
const RECENT_ATTEMPT_COUNT = 3;

/** Returns false when Paystack gave no answer. The attempt then stays open and is verified again later. */
async function verifyAttempt(context, { reference }) {
  try {
    const charge = await context.paystack.verifyTransaction(reference);
    if (charge) await recordCharge(context, charge);
    return true;
  } catch (error) {
    if (!(error instanceof PaystackError)) throw error;
    context.logger.warn({ err: error }, "Paystack did not verify a transaction");
    return false;
  }
}

export async function verifyOrderPayments(context, orderId) {
  const attempts = await context.database
    .selectFrom("paymentAttempts")
    .select("reference")
    .where("orderId", "=", orderId)
    .where("status", "in", OPEN_ATTEMPT_STATUSES)
    .where("authorizationUrl", "is not", null)
    .orderBy("createdAt", "desc")
    .limit(RECENT_ATTEMPT_COUNT)
    .execute();
  await Promise.all(attempts.map((attempt) => verifyAttempt(context, attempt)));
}

/** Moves each due attempt's next check to half its age from now, which also keeps other processes off it. */
function claimDueAttempts({ database, clock }) {
  const now = clock.now();
  const dueIds = database.selectFrom("paymentAttempts").select("id").where("verifyAt", "<=", now).limit(BATCH_SIZE);
  return database
    .updateTable("paymentAttempts")
    .set({ verifyAt: sql`${now}::timestamptz + (${now}::timestamptz - created_at) / 2` })
    .where("id", "in", dueIds.forNoKeyUpdate().skipLocked())
    .returning(["id", "reference", sql`created_at < ${now}::timestamptz - interval '3 days'`.as("isLastCheck")])
    .execute();
}

/** Finds payments whose webhook was lost. After three days, only a webhook can still report one. */
export async function verifyDueAttempts(context) {
  const attempts = await claimDueAttempts(context);
  await Promise.all(
    attempts.map(async (attempt) => {
      const hasAnswer = await verifyAttempt(context, attempt);
      if (!hasAnswer || !attempt.isLastCheck) return;
      await context.database
        .updateTable("paymentAttempts")
        .set({ verifyAt: null })
        .where("id", "=", attempt.id)
        .execute();
    }),
  );
}
