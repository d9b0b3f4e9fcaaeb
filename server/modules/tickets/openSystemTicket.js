import { addMessage } from "./addMessage.js";
import { getQueueRank } from "./queueRank.js";

/**
 * Alerts support about an order and tells its customer, or its rider when `role` is "rider".
 * Reuses that user's unresolved ticket for the order.
 */
export async function openSystemTicket(transaction, order, { role = "customer", subject, body }) {
  const now = transaction.clock.now();
  const ticket = await transaction.database
    .insertInto("tickets")
    .values({
      userId: role === "rider" ? order.riderId : order.customerId,
      role,
      orderId: order.id,
      subject,
      isSystemAlert: true,
      queueRank: getQueueRank(order),
      status: "open",
      statusChangedAt: now,
      lastMessageAt: now,
      createdAt: now,
    })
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
