import { createGoodwillVoucherSchema } from "@kawo/domain";
import { RequestError } from "../../../http/errors.js";
import { addAuditEntry } from "../../audit/auditEntries.js";
import { continueTicket } from "../../tickets/continueTicket.js";
import { publishTicketChange } from "../../tickets/publishTicketChange.js";
import { lockTicket } from "../../tickets/ticketRows.js";
import { checkInputLimits } from "../checkInputLimits.js";
import { checkNoConflictOfInterest } from "../conflictOfInterest.js";
import { describeGoodwillVoucher, issueGoodwillVoucher, VOUCHER_AUDIT_ACTION } from "../goodwillVouchers.js";
import { getSupportTicket } from "./ticketQueries.js";

const REFUSAL_MESSAGES = {
  reply: "This account is closed, so nobody would read a reply.",
  resolve: "This ticket is already resolved.",
  issueVoucher: "No more vouchers can be issued on this ticket.",
};

async function lockTicketForAction(transaction, { ticketId, actor }, action) {
  await lockTicket(transaction, { id: ticketId });
  const ticket = await getSupportTicket(transaction, { ticketId, actor });
  checkNoConflictOfInterest(ticket);
  if (ticket.allowedActions.includes(action)) return ticket;
  throw new RequestError(409, "action_not_allowed", REFUSAL_MESSAGES[action]);
}

function auditTicketAction(transaction, ticket, { actor, ...entry }) {
  return addAuditEntry(transaction, { ...entry, agentId: actor.userId, ticketId: ticket.id, orderId: ticket.orderId });
}

/** Returns the id of the ticket that received the reply. */
export async function replyToTicket(transaction, { ticketId, actor, message }) {
  const ticket = await lockTicketForAction(transaction, { ticketId, actor }, "reply");
  // The audit log outlives a data deletion, so it gets the subject and not the message.
  await auditTicketAction(transaction, ticket, { actor, action: "replied_to_ticket", reason: ticket.subject });
  return continueTicket(transaction, ticket, message);
}

export async function resolveTicket(transaction, { ticketId, actor, reason }) {
  const ticket = await lockTicketForAction(transaction, { ticketId, actor }, "resolve");
  await transaction.database
    .updateTable("tickets")
    .set({ status: "resolved", statusChangedAt: transaction.clock.now() })
    .where("id", "=", ticketId)
    .execute();
  await auditTicketAction(transaction, ticket, { actor, action: "resolved_ticket", reason });
  await publishTicketChange(transaction, ticket);
}

/** Issues a goodwill voucher and announces it in the conversation as the agent's reply. */
export async function issueTicketVoucher(transaction, { ticketId, actor, amountKobo, reason }) {
  const ticket = await lockTicketForAction(transaction, { ticketId, actor }, "issueVoucher");
  checkInputLimits(createGoodwillVoucherSchema(ticket), { amountKobo, reason });
  await issueGoodwillVoucher(transaction, { userId: ticket.userId, amountKobo });
  await auditTicketAction(transaction, ticket, { actor, action: VOUCHER_AUDIT_ACTION, reason, amountKobo });
  const body = describeGoodwillVoucher(amountKobo);
  await continueTicket(transaction, ticket, { senderType: "agent", senderId: actor.userId, body });
}
