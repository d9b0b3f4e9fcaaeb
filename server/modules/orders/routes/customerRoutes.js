import * as z from "zod";
import { createPageSchema, idParamsSchema, pageQuerySchema } from "../../../http/schemas.js";
import { abortOrder } from "../abortOrder.js";
import { createActor } from "../actors.js";
import { getOrder, listOrders } from "../orderQueries.js";
import { customerOrderSchema } from "../schemas.js";
import { setOrderFavourite } from "../setOrderFavourite.js";
import { createActionRoute } from "./createActionRoute.js";

const role = "customer";

export function registerCustomerOrderRoutes(app, context) {
  const config = { access: "customer" };

  app.get("/orders", {
    config,
    schema: {
      summary: "List the customer's orders",
      querystring: pageQuerySchema.extend({ state: z.enum(["active", "past", "favourite"]) }),
      response: { 200: createPageSchema(customerOrderSchema) },
    },
    handler: ({ user, query }) => listOrders(context, { ...query, actor: createActor(role, user) }),
  });

  app.get("/orders/:id", {
    config,
    schema: { summary: "Get an order", params: idParamsSchema, response: { 200: customerOrderSchema } },
    handler: ({ user, params }) => getOrder(context, { orderId: params.id, actor: createActor(role, user) }),
  });

  app.post(
    "/orders/:id/cancel",
    createActionRoute(context, {
      role,
      summary: "Cancel an order that the vendor has not accepted",
      run: (transaction, input) =>
        abortOrder(transaction, { ...input, action: "cancel", reason: "Cancelled by the customer." }),
    }),
  );

  app.put(
    "/orders/:id/favourite",
    createActionRoute(context, {
      role,
      summary: "Mark or unmark a past order as a favourite",
      body: z.object({ isFavourite: z.boolean() }),
      run: setOrderFavourite,
    }),
  );
}
