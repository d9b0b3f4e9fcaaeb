import { pointSchema } from "@kawo/domain";
import * as z from "zod";
import { runInTransaction } from "../../database/runInTransaction.js";
import { runIdempotently } from "../../http/idempotency.js";
import { coordinatesSchema, idParamsSchema, noContentResponse } from "../../http/schemas.js";
import { createActor } from "../orders/actors.js";
import { activeJobSchema } from "../orders/schemas.js";
import { acceptOffer, declineOffer } from "./answerOffer.js";
import { getRiderStatus } from "./getRiderStatus.js";
import { setRiderOffline, setRiderOnline } from "./riderAvailability.js";

const offerSchema = z.object({
  id: z.string(),
  payKobo: z.int(),
  cashDueKobo: z.int().nullable(),
  vendor: coordinatesSchema.extend({ name: z.string(), area: z.string() }),
  dropoffArea: z.string(),
  pickupDistanceMeters: z.int(),
  deliveryDistanceMeters: z.int(),
  expiresAt: z.date(),
});

const riderStatusSchema = z.object({
  status: z.enum(["active", "suspended"]),
  statusReason: z.string().nullable(),
  online: z.boolean(),
  isOfflineByExpiries: z.boolean(),
  position: coordinatesSchema.nullable(),
  cashHeldKobo: z.int(),
  offer: offerSchema.nullable(),
  job: activeJobSchema.nullable(),
});

const OFFER_ANSWERS = {
  accept: { summary: "Accept an offer", run: acceptOffer },
  decline: { summary: "Decline an offer", run: declineOffer },
};

export function registerDispatchRoutes(app, context) {
  const config = { access: "rider" };

  app.get("/rider/status", {
    config,
    schema: {
      summary: "Get the rider's availability, open offer and active job",
      response: { 200: riderStatusSchema },
    },
    handler: ({ user }) => getRiderStatus(context, createActor("rider", user)),
  });

  app.post("/rider/online", {
    config,
    schema: { summary: "Go online at a position, or update it", body: pointSchema, response: noContentResponse },
    handler: async ({ user, body }, reply) => {
      await runInTransaction(context, (transaction) => setRiderOnline(transaction, { user, position: body }));
      reply.status(204);
    },
  });

  app.post("/rider/offline", {
    config,
    schema: { summary: "Go offline", response: noContentResponse },
    handler: async ({ user }, reply) => {
      await runInTransaction(context, (transaction) => setRiderOffline(transaction, user.id));
      reply.status(204);
    },
  });

  for (const [path, { summary, run }] of Object.entries(OFFER_ANSWERS)) {
    app.post(`/rider/offers/:id/${path}`, {
      config,
      schema: { summary, params: idParamsSchema, response: noContentResponse },
      handler: async (request, reply) => {
        const input = { offerId: request.params.id, actor: createActor("rider", request.user) };
        await runIdempotently(context, request, (transaction) => run(transaction, input));
        reply.status(204);
      },
    });
  }
}
