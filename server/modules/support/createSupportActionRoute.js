import { createIdempotentRoute } from "../../http/createIdempotentRoute.js";
import { idempotencyHeadersSchema } from "../../http/schemas.js";
import { createActor } from "../orders/actors.js";

/**
 * Returns the options of a route that acts on the order or ticket `:id`. It calls
 * `run(transaction, id, { actor, ...body })` once per Idempotency-Key and answers 204.
 */
export function createSupportActionRoute(context, { run, ...schema }) {
  return createIdempotentRoute(context, {
    ...schema,
    access: "support",
    headers: idempotencyHeadersSchema,
    run: (transaction, { user, params, body }) =>
      run(transaction, params.id, { ...body, actor: createActor("support", user) }),
  });
}
