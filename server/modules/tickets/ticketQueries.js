import { sql } from "kysely";
import { fetchPage } from "../../database/fetchPage.js";
import { createNotFoundError } from "../../http/errors.js";
import { FIRST_NAME_COLUMN } from "../accounts/userQueries.js";

const PREVIEW_LENGTH = 140;
const MESSAGE_PAGE_SIZE = 30;

/** Selects tickets with their order's number and status and the start of their last message. */
export function selectTickets(database) {
  return database
    .selectFrom("tickets")
    .leftJoin("orders", "orders.id", "tickets.orderId")
    .selectAll("tickets")
    .select(["orders.number as orderNumber", "orders.status as orderStatus"])
    .select((eb) =>
      eb
        .selectFrom("messages")
        .select(sql`left(body, ${PREVIEW_LENGTH})`.as("preview"))
        .whereRef("ticketId", "=", "tickets.id")
        .orderBy("sequenceNumber", "desc")
        .limit(1)
        .as("preview"),
    );
}

export function listUserTickets({ database }, { userId, cursor }) {
  const tickets = selectTickets(database).where("tickets.userId", "=", userId);
  return fetchPage(database, tickets, { sortKeys: ["lastMessageAt", "id"], cursor });
}

export function getUserTicket({ database }, { userId, ticketId }) {
  return selectTickets(database)
    .where("tickets.id", "=", ticketId)
    .where("tickets.userId", "=", userId)
    .executeTakeFirstOrThrow(() => createNotFoundError("conversation"));
}

export function countUnreadMessages({ database }, userId) {
  return database
    .selectFrom("tickets")
    .select(sql`coalesce(sum(unread_count), 0)`.as("unreadCount"))
    .where("userId", "=", userId)
    .executeTakeFirstOrThrow();
}

/** Lists a page of a ticket's messages, newest first. */
export function listMessages({ database }, { ticketId, cursor }) {
  const messages = database
    .selectFrom("messages")
    .leftJoin("users", "users.id", "messages.senderId")
    .selectAll("messages")
    .select(FIRST_NAME_COLUMN)
    .where("ticketId", "=", ticketId);
  return fetchPage(database, messages, { sortKeys: ["sequenceNumber"], cursor, pageSize: MESSAGE_PAGE_SIZE });
}
