import { runInTransaction } from "../../database/runInTransaction.js";
import { SYSTEM_ACTOR } from "../orders/actors.js";
import { lockOrder } from "../orders/orderRows.js";
import { openSystemTicket } from "../tickets/openSystemTicket.js";

/** Opens a ticket for a chargeback, so that support answers it in Paystack's dashboard and does not also refund it. */
export function reportDispute(context, transactionReference) {
  return runInTransaction(context, async (transaction) => {
    const attempt = await transaction.database
      .selectFrom("paymentAttempts")
      .select("orderId")
      .where("reference", "=", transactionReference)
      .executeTakeFirst();
    if (!attempt) return;

    const order = await lockOrder(transaction, attempt.orderId, SYSTEM_ACTOR);
    await openSystemTicket(transaction, order, {
      subject: "Payment disputed at the bank",
      body: `Your bank has disputed the payment for order #${order.number}. Any refund for it now goes through your bank.`,
    });
  });
}
