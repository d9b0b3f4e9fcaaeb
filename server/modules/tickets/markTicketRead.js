import { createNotFoundError } from "../../http/errors.js";

export async function markTicketRead({ database }, { userId, ticketId }) {
  await database
    .updateTable("tickets")
    .set({ unreadCount: 0 })
    .where("id", "=", ticketId)
    .where("userId", "=", userId)
    .returning("id")
    .executeTakeFirstOrThrow(() => createNotFoundError("conversation"));
}
