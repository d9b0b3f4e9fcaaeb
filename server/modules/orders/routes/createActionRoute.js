import { runIdempotently } from "../../../http/idempotency.js";
import { idParamsSchema, noContentResponse } from "../../../http/schemas.js";
import { createActor } from "../actors.js";

const ACCESS_RULES = { customer: "customer", vendor: "vendorStaff", rider: "rider", support: "support" };

/**
 * Returns the options of a route that acts on the order `:id`. It calls
 * `run(transaction, { orderId, actor, ...body })` in one transaction, once per Idempotency-Key, and answers 204.
 */
export function createActionRoute(context, { role, summary, body, run }) {
  return {
    config: { access: ACCESS_RULES[role] },
    schema: { summary, params: idParamsSchema, ...(body && { body }), response: noContentResponse },
    handler: async (request, reply) => {
      const fields = body ? request.body : {};
      const input = { ...fields, orderId: request.params.id, actor: createActor(role, request.user) };
      await runIdempotently(context, request, async (transaction) => {
        await run(transaction, input);
      });
      reply.status(204);
    },
  };
}
