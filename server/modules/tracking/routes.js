import { riderLocationSchema } from "@kawo/domain";
import * as z from "zod";
import { coordinatesSchema, idParamsSchema } from "../../http/schemas.js";
import { getTracking } from "./getTracking.js";
import { recordRiderLocation } from "./recordRiderLocation.js";

const trackingSchema = z.object({
  orderId: z.string(),
  revision: z.int(),
  etaAt: z.date().nullable(),
  etaQuality: z.enum(["road", "approximate", "stale"]).nullable(),
  routePolyline: z.string().nullable(),
  travelledMeters: z.int(),
  riderLocation: coordinatesSchema.extend({ heading: z.number().nullable() }).nullable(),
  locationUpdatedAt: z.date().nullable(),
});

export function registerTrackingRoutes(app, context) {
  app.get("/orders/:id/tracking", {
    config: { access: "signedIn" },
    schema: {
      summary: "Get an order's route, rider position and ETA. The socket's `eta` event updates them.",
      params: idParamsSchema,
      response: { 200: trackingSchema },
    },
    handler: ({ user, params }) => getTracking(context, { orderId: params.id, userId: user.id }),
  });

  app.post("/rider/location", {
    config: { access: "rider" },
    schema: {
      summary: "Send a job position when the socket's `location` event is unavailable",
      body: riderLocationSchema,
      response: { 200: z.object({ isOnJob: z.boolean() }) },
    },
    handler: ({ user, body }) => recordRiderLocation(context, { riderId: user.id, location: body }),
  });
}
