import { listSupportAgentIds } from "../accounts/userQueries.js";

/** Tells the ticket's user and the agents to refetch it. */
export async function publishTicketChange(transaction, ticket) {
  const agentIds = await listSupportAgentIds(transaction);
  transaction.realtime.emitToUsers([ticket.userId, ...agentIds], "message", { ticketId: ticket.id });
}
