import { sql } from "kysely";
import { notifyUsers } from "../../realtime/notifyUsers.js";
import { publishTicketChange } from "./publishTicketChange.js";

/**
 * Appends `message`, which is `{ senderType, senderId?, clientId?, body }`, and tells the ticket's user and the agents.
 * After an agent's message the ticket waits for the user. After any other it is open.
 */
export async function addMessage(transaction, ticket, message) {
  const { database, clock } = transaction;
  const now = clock.now();
  const status = message.senderType === "agent" ? "waiting" : "open";
  const isFromUser = message.senderType === "user";

  await database
    .updateTable("tickets")
    .set({
      status,
      statusChangedAt: sql`case when status = ${status} then status_changed_at else ${now} end`,
      lastMessageAt: now,
      unreadCount: isFromUser ? 0 : sql`unread_count + 1`,
    })
    .where("id", "=", ticket.id)
    .execute();
  await database
    .insertInto("messages")
    .values({ ...message, ticketId: ticket.id, createdAt: now })
    .execute();

  await publishTicketChange(transaction, ticket);
  if (!isFromUser) {
    const notification = { role: ticket.role, ticketId: ticket.id, title: "Kawo support", body: message.body };
    notifyUsers(transaction, [ticket.userId], notification);
  }
}
