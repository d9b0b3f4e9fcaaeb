import { listSupportAgentIds } from "../accounts/userQueries.js";

/** Tells the ticket's user and the agents to refetch it. `messageId` is null when only the status changed. */
export async function publishTicketChange(transaction, ticket, messageId = null) {
  const agentIds = await listSupportAgentIds(transaction);
  transaction.realtime.emitToUsers([ticket.userId, ...agentIds], "message", { ticketId: ticket.id, messageId });
}
