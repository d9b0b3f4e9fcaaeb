import { createNotFoundError } from "../../http/errors.js";
import { SYSTEM_ACTOR } from "../orders/actors.js";
import { lockOrder } from "../orders/orderRows.js";
import { getQueueRank } from "./queueRank.js";

/** Returns the columns that every new ticket starts with. `order` is null for a ticket without an order. */
export function createTicketColumns(order, now) {
  return {
    orderId: order?.id,
    queueRank: getQueueRank(order),
    status: "open",
    statusChangedAt: now,
    lastMessageAt: now,
    createdAt: now,
  };
}

/** Locks the ticket that matches the `filter` columns, after its order. That lock guards all the order's tickets. */
export async function lockTicket(transaction, filter) {
  const ticketQuery = transaction.database
    .selectFrom("tickets")
    .selectAll()
    .where((eb) => eb.and(filter));
  const { orderId } = await ticketQuery.executeTakeFirstOrThrow(() => createNotFoundError("conversation"));
  if (orderId) await lockOrder(transaction, orderId, SYSTEM_ACTOR);
  return ticketQuery.forNoKeyUpdate().executeTakeFirstOrThrow();
}

export async function findUnresolvedTicket({ database }, { userId, orderId }) {
  if (!orderId) return undefined;
  return database
    .selectFrom("tickets")
    .selectAll()
    .where("userId", "=", userId)
    .where("orderId", "=", orderId)
    .where("status", "<>", "resolved")
    .executeTakeFirst();
}
