import { sql } from "kysely";
import { RequestError } from "../../http/errors.js";
import { lockUser } from "../accounts/userQueries.js";
import { createActor } from "../orders/actors.js";
import { lockOrder } from "../orders/orderRows.js";
import { addMessage } from "./addMessage.js";
import { createTicketColumns, findUnresolvedTicket } from "./ticketRows.js";

const MAX_OPEN_QUESTION_COUNT = 3;

/** Limits the unanswered tickets without an order, so that one user cannot fill the queue. */
async function checkOpenQuestionLimit(transaction, userId) {
  await lockUser(transaction, userId);
  const { ticketCount } = await transaction.database
    .selectFrom("tickets")
    .select(sql`count(*)`.as("ticketCount"))
    .where((eb) => eb.and({ userId, orderId: null, status: "open", isSystemAlert: false }))
    .executeTakeFirstOrThrow();
  if (ticketCount < MAX_OPEN_QUESTION_COUNT) return;
  const message = `We're still working on ${ticketCount} of your questions. Add this to one of them.`;
  throw new RequestError(409, "too_many_tickets", message);
}

async function insertTicket(transaction, { userId, role, order }) {
  if (!order) await checkOpenQuestionLimit(transaction, userId);
  const subject = order ? "Help with an order" : "General question";
  return transaction.database
    .insertInto("tickets")
    .values({ ...createTicketColumns(order, transaction.clock.now()), userId, role, subject })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Creates a ticket with its first `message`, or reuses the user's unresolved one for the order. Returns its id. */
export async function openTicket(transaction, { user, role, orderId, message }) {
  if (!user.roles.includes(role)) throw new RequestError(403, "forbidden", `You don't have a ${role} account.`);
  const order = orderId ? await lockOrder(transaction, orderId, createActor(role, user)) : null;
  const ticket =
    (await findUnresolvedTicket(transaction, { userId: user.id, orderId })) ??
    (await insertTicket(transaction, { userId: user.id, role, order }));
  await addMessage(transaction, ticket, message);
  return ticket.id;
}
