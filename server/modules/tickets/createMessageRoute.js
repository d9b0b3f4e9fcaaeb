import * as z from "zod";
import { runIdempotently } from "../../http/idempotency.js";
import { idempotencyHeadersSchema } from "../../http/schemas.js";

const ACCESS_RULES = { user: "signedIn", agent: "support" };
// Every message makes each agent's app refetch the queue.
const MAX_MESSAGES_PER_MINUTE = 60;

/**
 * Returns the options of a route that stores one message per Idempotency-Key. `run(transaction, request, message)`
 * returns the id of the ticket that received it.
 */
export function createMessageRoute(context, { senderType, run, ...schema }) {
  return {
    config: { access: ACCESS_RULES[senderType], rateLimit: { max: MAX_MESSAGES_PER_MINUTE } },
    schema: { ...schema, headers: idempotencyHeadersSchema, response: { 200: z.object({ ticketId: z.string() }) } },
    handler: async (request) => {
      const { user, headers, body } = request;
      const message = { senderType, senderId: user.id, clientId: headers["idempotency-key"], body: body.body };
      return { ticketId: await runIdempotently(context, request, (transaction) => run(transaction, request, message)) };
    },
  };
}
