import * as z from "zod";
import { runInTransaction } from "../../database/runInTransaction.js";
import { runIdempotently } from "../../http/idempotency.js";
import { idempotencyHeadersSchema, idParamsSchema } from "../../http/schemas.js";
import { createActor } from "../orders/actors.js";
import { getOrder } from "../orders/orderQueries.js";
import { customerOrderSchema } from "../orders/schemas.js";
import { registerPaystackRoutes } from "./paystackRoutes.js";
import { createPaymentAttempt, openCheckout } from "./startPayment.js";
import { switchToCash } from "./switchToCash.js";
import { verifyOrderPayments } from "./verifyPayments.js";

// Each of these requests calls Paystack, whose own limit is shared by every customer.
const MAX_REQUESTS_PER_MINUTE = 30;

/** Checks that the order is the caller's and verifies its open attempts. Returns `{ orderId, actor }`. */
async function verifyOwnOrder(context, { user, params }) {
  const input = { orderId: params.id, actor: createActor("customer", user) };
  const order = await getOrder(context, input);
  await verifyOrderPayments(context, order.id);
  return input;
}

export function registerPaymentRoutes(app, context) {
  const config = { access: "customer", rateLimit: { max: MAX_REQUESTS_PER_MINUTE } };
  registerPaystackRoutes(app, context);

  app.post("/orders/:id/pay", {
    config,
    schema: {
      summary: "Start a card or transfer payment",
      params: idParamsSchema,
      headers: idempotencyHeadersSchema,
      response: { 200: z.object({ authorizationUrl: z.string(), reference: z.string() }) },
    },
    handler: async (request) => {
      const input = await verifyOwnOrder(context, request);
      const attemptId = await runIdempotently(context, request, (transaction) =>
        createPaymentAttempt(transaction, input),
      );
      return openCheckout(context, { attemptId, email: request.user.email });
    },
  });

  app.post("/orders/:id/verify-payment", {
    config,
    schema: {
      summary: "Ask Paystack about the order's open payment attempts",
      params: idParamsSchema,
      response: { 200: customerOrderSchema },
    },
    handler: async (request) => getOrder(context, await verifyOwnOrder(context, request)),
  });

  app.post("/orders/:id/switch-to-cash", {
    config,
    schema: {
      summary: "Place an unpaid order as a cash order",
      params: idParamsSchema,
      response: { 200: customerOrderSchema },
    },
    handler: async (request) => {
      const input = await verifyOwnOrder(context, request);
      await runInTransaction(context, (transaction) => switchToCash(transaction, input));
      return getOrder(context, input);
    },
  });
}
