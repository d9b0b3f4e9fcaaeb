import { runIdempotently } from "./idempotency.js";
import { idParamsSchema, noContentResponse } from "./schemas.js";

/**
 * Returns the options of a route that acts on the resource `:id`. It calls `run(transaction, request)` once per
 * Idempotency-Key and answers 204. The other options are the route's schema.
 */
export function createIdempotentRoute(context, { access, run, ...schema }) {
  return {
    config: { access },
    schema: { ...schema, params: idParamsSchema, response: noContentResponse },
    handler: async (request, reply) => {
      await runIdempotently(context, request, async (transaction) => {
        await run(transaction, request);
      });
      reply.status(204);
    },
  };
}
