import { SYSTEM_ACTOR } from "../orders/actors.js";
import { lockOrder } from "../orders/orderRows.js";

/** Returns the `attempt` with `reference` and its locked `order`, or null when the reference is not Kawo's. */
export async function lockAttempt(transaction, reference) {
  const attemptQuery = transaction.database.selectFrom("paymentAttempts").where("reference", "=", reference);
  const knownAttempt = await attemptQuery.select("orderId").executeTakeFirst();
  if (!knownAttempt) return null;

  // The order's lock guards its attempts, so the attempt is read again under it.
  const order = await lockOrder(transaction, knownAttempt.orderId, SYSTEM_ACTOR);
  return { order, attempt: await attemptQuery.selectAll().executeTakeFirstOrThrow() };
}
