import { addMessage } from "./addMessage.js";
import { findUnresolvedTicket } from "./ticketRows.js";

/**
 * Adds `message` to a locked ticket and returns the id of the ticket that received it. A user has one unresolved
 * ticket per order, so a message to a resolved ticket goes to its successor when there is one.
 */
export async function continueTicket(transaction, ticket, message) {
  const currentTicket = (await findUnresolvedTicket(transaction, ticket)) ?? ticket;
  await addMessage(transaction, currentTicket, message);
  return currentTicket.id;
}
