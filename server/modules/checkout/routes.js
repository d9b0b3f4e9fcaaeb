import { cartSchema, newOrderSchema } from "@kawo/domain";
import * as z from "zod";
import { runIdempotently } from "../../http/idempotency.js";
import { idempotencyHeadersSchema, idParamsSchema } from "../../http/schemas.js";
import { createActor } from "../orders/actors.js";
import { getOrder } from "../orders/orderQueries.js";
import { customerOrderSchema } from "../orders/schemas.js";
import { estimateDeliveryMinutes } from "../tracking/estimateDeliveryMinutes.js";
import { createOrder } from "./createOrder.js";
import { quoteCart } from "./quoteCart.js";
import { quoteReorder } from "./quoteReorder.js";
import { quotedLineSchema, quoteSchema } from "./schemas.js";

export function registerCheckoutRoutes(app, context) {
  const config = { access: "customer" };

  app.post("/orders/quote", {
    config,
    schema: {
      summary: "Price a cart",
      body: cartSchema,
      response: { 200: quoteSchema.extend({ estimatedMinutes: z.int().nullable() }) },
    },
    handler: async ({ user, body }) => {
      const quote = await quoteCart(context, { customer: user, cart: body });
      return { ...quote, estimatedMinutes: quote.problem ? null : await estimateDeliveryMinutes(context, quote) };
    },
  });

  app.post("/orders", {
    config,
    schema: {
      summary: "Create an order. Answers 409 with the new quote when expectedTotalKobo differs from it.",
      headers: idempotencyHeadersSchema,
      body: newOrderSchema,
      response: { 200: customerOrderSchema },
    },
    handler: async (request) => {
      const actor = createActor("customer", request.user);
      const orderId = await runIdempotently(context, request, (transaction) =>
        createOrder(transaction, { actor, newOrder: request.body }),
      );
      return getOrder(context, { orderId, actor });
    },
  });

  app.get("/orders/:id/reorder", {
    config,
    schema: {
      summary: "Price a past order's lines today",
      params: idParamsSchema,
      response: { 200: z.object({ lines: z.array(quotedLineSchema) }) },
    },
    handler: ({ user, params }) => quoteReorder(context, { orderId: params.id, actor: createActor("customer", user) }),
  });
}
