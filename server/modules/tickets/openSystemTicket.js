import { addMessage } from "./addMessage.js";
import { createTicketColumns } from "./ticketRows.js";

/**
 * Alerts support about an order and tells its customer, or its rider when `role` is "rider".
 * Reuses that user's unresolved ticket for the order.
 */
export async function openSystemTicket(transaction, order, { role = "customer", subject, body }) {
  const userId = role === "rider" ? order.riderId : order.customerId;
  const ticket = await transaction.database
    .insertInto("tickets")
    .values({ ...createTicketColumns(order, transaction.clock.now()), userId, role, subject, isSystemAlert: true })
    .onConflict((conflict) =>
      conflict
        .columns(["userId", "orderId"])
        .where("status", "<>", "resolved")
        .doUpdateSet({ subject, isSystemAlert: true }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  await addMessage(transaction, ticket, { senderType: "system", body });
}
