import { randomUUID } from "node:crypto";
import { addSeconds } from "date-fns/addSeconds";
import { RequestError } from "../../http/errors.js";
import { PaystackError } from "../../integrations/paystack/PaystackError.js";
import { checkNoDeletionRequest, getUser } from "../accounts/userQueries.js";
import { checkActionAllowed } from "../orders/orderActions.js";
import { calculateOrderDeadline } from "../orders/orderDeadlines.js";
import { lockOrder, updateOrder } from "../orders/orderRows.js";
import { checkVendorOpen } from "./checkVendorOpen.js";
import { FIRST_VERIFY_DELAY_SECONDS } from "./verifyPayments.js";

// Each attempt is verified for days, and Paystack limits how often it may be asked.
const MAX_ATTEMPTS_PER_ORDER = 15;

/** Stores an attempt before calling Paystack, so that no payment can have an unknown reference. Returns its id. */
export async function createPaymentAttempt(transaction, { orderId, actor }) {
  const { database, clock } = transaction;
  const order = await lockOrder(transaction, orderId, actor);
  checkActionAllowed(order, actor, "pay");
  await checkVendorOpen(transaction, order);
  checkNoDeletionRequest(await getUser(transaction, order.customerId));

  const attempts = await database.selectFrom("paymentAttempts").select("id").where("orderId", "=", orderId).execute();
  if (attempts.length >= MAX_ATTEMPTS_PER_ORDER) {
    throw new RequestError(409, "too_many_attempts", "Too many payment attempts. Pay with cash, or order again.");
  }

  const now = clock.now();
  await updateOrder(transaction, orderId, { paymentStatus: "pending", deadlineAt: calculateOrderDeadline(order, now) });
  const { id } = await database
    .insertInto("paymentAttempts")
    .values({
      orderId,
      reference: `${order.number}-${randomUUID()}`,
      amountKobo: order.totalKobo,
      status: "pending",
      verifyAt: addSeconds(now, FIRST_VERIFY_DELAY_SECONDS),
      createdAt: now,
    })
    .returning("id")
    .executeTakeFirstOrThrow();
  return id;
}

async function initializeTransaction({ paystack, config, logger }, { reference, amountKobo }, email) {
  try {
    const callbackUrl = `${config.publicApiUrl}/payments/return`;
    return await paystack.initializeTransaction({ email, amountKobo, reference, callbackUrl });
  } catch (error) {
    if (!(error instanceof PaystackError)) throw error;
    logger.warn({ err: error }, "Paystack did not initialize a transaction");
    const message = "Card and transfer payments aren't working right now. Try again, or pay with cash.";
    throw new RequestError(503, "payments_unavailable", message);
  }
}

/** Returns the attempt with its `authorizationUrl`, which Paystack is asked for once. */
export async function openCheckout(context, { attemptId, email }) {
  const { database } = context;
  const attempt = await database
    .selectFrom("paymentAttempts")
    .selectAll()
    .where("id", "=", attemptId)
    .executeTakeFirstOrThrow();
  if (attempt.authorizationUrl) return attempt;

  const { authorizationUrl } = await initializeTransaction(context, attempt, email);
  await database.updateTable("paymentAttempts").set({ authorizationUrl }).where("id", "=", attemptId).execute();
  return { ...attempt, authorizationUrl };
}
