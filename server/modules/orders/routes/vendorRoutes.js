import { createIntegerSchema, idSchema, prepMinutesSchema, reasonSchema } from "@kawo/domain";
import * as z from "zod";
import { createPageSchema, idParamsSchema, pageQuerySchema } from "../../../http/schemas.js";
import { abortOrder } from "../abortOrder.js";
import { createActor } from "../actors.js";
import { acceptOrder, rejectOrder } from "../answerOrder.js";
import { getOrder, listOrders } from "../orderQueries.js";
import { addPrepTime, markOrderReady, startPreparingOrder } from "../prepareOrder.js";
import { removeOrderLine } from "../removeOrderLine.js";
import { vendorOrderSchema } from "../schemas.js";
import { createActionRoute } from "./createActionRoute.js";

const role = "vendor";

const ACTIONS = {
  accept: { summary: "Accept an order", body: z.object({ prepMinutes: prepMinutesSchema }), run: acceptOrder },
  reject: { summary: "Reject an order", body: reasonSchema, run: rejectOrder },
  "start-preparing": { summary: "Start preparing an order", run: startPreparingOrder },
  "mark-ready": { summary: "Mark an order ready for pickup", run: markOrderReady },
  "add-prep-time": {
    summary: "Add prep time to an order",
    body: z.object({ minutes: createIntegerSchema(5, 60) }),
    run: addPrepTime,
  },
  "remove-line": {
    summary: "Remove an unavailable line and refund the difference",
    body: z.object({ lineId: idSchema }),
    run: removeOrderLine,
  },
  cancel: {
    summary: "Cancel an accepted order",
    body: reasonSchema,
    run: (transaction, input) => abortOrder(transaction, { ...input, action: "cancel" }),
  },
};

export function registerVendorOrderRoutes(app, context) {
  const config = { access: "vendorStaff" };

  app.get("/vendor/orders", {
    config,
    schema: {
      summary: "List the shop's orders",
      querystring: pageQuerySchema.extend({ state: z.enum(["active", "past"]) }),
      response: { 200: createPageSchema(vendorOrderSchema) },
    },
    handler: ({ user, query }) => listOrders(context, { ...query, actor: createActor(role, user) }),
  });

  app.get("/vendor/orders/:id", {
    config,
    schema: { summary: "Get one of the shop's orders", params: idParamsSchema, response: { 200: vendorOrderSchema } },
    handler: ({ user, params }) => getOrder(context, { orderId: params.id, actor: createActor(role, user) }),
  });

  for (const [path, action] of Object.entries(ACTIONS)) {
    app.post(`/vendor/orders/:id/${path}`, createActionRoute(context, { ...action, role }));
  }
}
