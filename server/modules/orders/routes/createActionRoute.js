import { createIdempotentRoute } from "../../../http/createIdempotentRoute.js";
import { createActor } from "../actors.js";

const ACCESS_RULES = { customer: "customer", vendor: "vendorStaff", rider: "rider" };

/**
 * Returns the options of a route that acts on the order `:id`. It calls
 * `run(transaction, { orderId, actor, ...body })` in one transaction, once per Idempotency-Key, and answers 204.
 */
export function createActionRoute(context, { role, run, ...schema }) {
  return createIdempotentRoute(context, {
    ...schema,
    access: ACCESS_RULES[role],
    run: (transaction, { user, params, body }) => {
      // A body is validated only when the route has a schema for it.
      const fields = schema.body ? body : {};
      return run(transaction, { ...fields, orderId: params.id, actor: createActor(role, user) });
    },
  });
}
