import { failedDeliverySchema, handoverSchema, reasonSchema } from "@kawo/domain";
import { runIdempotently } from "../../../http/idempotency.js";
import { createPageSchema, idParamsSchema, noContentResponse, pageQuerySchema } from "../../../http/schemas.js";
import { releaseJob } from "../../dispatch/unassignRider.js";
import { createActor } from "../actors.js";
import { deliverOrder } from "../deliverOrder.js";
import { failDelivery } from "../failDelivery.js";
import { listPastJobs } from "../listPastJobs.js";
import { pickUpOrder } from "../pickUpOrder.js";
import { pastJobSchema } from "../schemas.js";
import { verifyDeliveryCode } from "../verifyDeliveryCode.js";
import { createActionRoute } from "./createActionRoute.js";

const role = "rider";

const ACTIONS = {
  "pick-up": { summary: "Confirm the pickup", run: pickUpOrder },
  release: { summary: "Give up a job before pickup", body: reasonSchema, run: releaseJob },
  fail: { summary: "Report that the order cannot be delivered", body: failedDeliverySchema, run: failDelivery },
};

export function registerRiderOrderRoutes(app, context) {
  const config = { access: "rider" };

  app.get("/rider/jobs", {
    config,
    schema: {
      summary: "List the rider's past jobs",
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(pastJobSchema) },
    },
    handler: ({ user, query }) => listPastJobs(context, { ...query, actor: createActor(role, user) }),
  });

  app.post("/rider/jobs/:id/deliver", {
    config,
    schema: {
      summary: "Confirm the delivery with the customer's code and, for a cash order, the amount collected",
      params: idParamsSchema,
      body: handoverSchema,
      response: noContentResponse,
    },
    handler: async (request, reply) => {
      const input = { ...request.body, orderId: request.params.id, actor: createActor(role, request.user) };
      await verifyDeliveryCode(context, input);
      await runIdempotently(context, request, (transaction) => deliverOrder(transaction, input));
      reply.status(204);
    },
  });

  for (const [path, action] of Object.entries(ACTIONS)) {
    app.post(`/rider/jobs/:id/${path}`, createActionRoute(context, { ...action, role }));
  }
}
