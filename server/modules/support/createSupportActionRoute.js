import { runIdempotently } from "../../http/idempotency.js";
import { idempotencyHeadersSchema, idParamsSchema, noContentResponse } from "../../http/schemas.js";
import { createActor } from "../orders/actors.js";

/**
 * Returns the options of a route that acts on the order or ticket `:id`. It calls
 * `run(transaction, id, { actor, ...body })` once per Idempotency-Key and answers 204.
 */
export function createSupportActionRoute(context, { summary, body, run }) {
  return {
    config: { access: "support" },
    schema: { summary, params: idParamsSchema, headers: idempotencyHeadersSchema, body, response: noContentResponse },
    handler: async (request, reply) => {
      const input = { ...request.body, actor: createActor("support", request.user) };
      await runIdempotently(context, request, (transaction) => run(transaction, request.params.id, input));
      reply.status(204);
    },
  };
}
