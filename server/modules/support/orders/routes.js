import * as z from "zod";
import { createPageSchema, idParamsSchema, pageQuerySchema, searchTextSchema } from "../../../http/schemas.js";
import { createActor } from "../../orders/actors.js";
import { createSupportActionRoute } from "../createSupportActionRoute.js";
import { getSupportOrder } from "./getSupportOrder.js";
import { listCustomerOrders, listSupportOrders, searchOrders } from "./listSupportOrders.js";
import { ORDER_ACTIONS } from "./orderActions.js";
import { performOrderAction } from "./performOrderAction.js";
import { orderSummarySchema, supportOrderSchema } from "./schemas.js";

const orderPageSchema = createPageSchema(orderSummarySchema);

export function registerSupportOrderRoutes(app, context) {
  const config = { access: "support" };

  app.get("/support/orders", {
    config,
    schema: {
      summary: "List the live orders, late ones first, or the orders whose money waits for support",
      querystring: pageQuerySchema.extend({ state: z.enum(["live", "unsettled"]).default("live") }),
      response: { 200: orderPageSchema.extend({ counts: z.object({ live: z.int(), unsettled: z.int() }) }) },
    },
    handler: ({ query }) => listSupportOrders(context, query),
  });

  app.get("/support/orders/search", {
    config,
    schema: {
      summary: "Find orders by order number or phone number",
      querystring: pageQuerySchema.extend({ query: searchTextSchema }),
      response: { 200: orderPageSchema },
    },
    handler: ({ query }) => searchOrders(context, query),
  });

  app.get("/support/customers/:id/orders", {
    config,
    schema: {
      summary: "List a customer's orders, newest first",
      params: idParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: orderPageSchema },
    },
    handler: ({ params, query }) => listCustomerOrders(context, { ...query, customerId: params.id }),
  });

  app.get("/support/orders/:id", {
    config,
    schema: {
      summary: "Get an order with its timeline, payments and allowed actions",
      params: idParamsSchema,
      response: { 200: supportOrderSchema },
    },
    handler: ({ user, params }) =>
      getSupportOrder(context, { orderId: params.id, actor: createActor("support", user) }),
  });

  for (const [path, orderAction] of Object.entries(ORDER_ACTIONS)) {
    app.post(
      `/support/orders/:id/${path}`,
      createSupportActionRoute(context, {
        summary: orderAction.summary,
        body: orderAction.body,
        run: (transaction, orderId, input) => performOrderAction(transaction, orderAction, { ...input, orderId }),
      }),
    );
  }
}
