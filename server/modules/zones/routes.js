import { zoneSchema, zoneSuggestionSchema } from "@kawo/domain";
import * as z from "zod";
import { runIdempotently } from "../../http/idempotency.js";
import { coordinatesSchema, idempotencyHeadersSchema, idParamsSchema, noContentResponse } from "../../http/schemas.js";
import { deleteZone } from "./deleteZone.js";
import { listZones } from "./listZones.js";
import { createZone, updateZone } from "./saveZone.js";
import { suggestZone } from "./suggestZone.js";

const shapeSchema = z.object({ vertices: z.array(coordinatesSchema) });

const savedZoneSchema = shapeSchema.extend({
  id: z.string(),
  name: z.string(),
  deliveryFeeKobo: z.int(),
  minOrderKobo: z.int(),
});

export function registerZoneRoutes(app, context) {
  const config = { access: "vendorStaff" };

  app.get("/vendor/zones", {
    config,
    schema: { summary: "List the shop's delivery zones", response: { 200: z.array(savedZoneSchema) } },
    handler: ({ user }) => listZones(context, user.vendorId),
  });

  app.post("/vendor/zones", {
    config,
    schema: {
      summary: "Add a delivery zone",
      headers: idempotencyHeadersSchema,
      body: zoneSchema,
      response: { 200: z.object({ id: z.string() }) },
    },
    handler: async (request) => {
      const input = { vendorId: request.user.vendorId, zone: request.body };
      return { id: await runIdempotently(context, request, (transaction) => createZone(transaction, input)) };
    },
  });

  app.post("/vendor/zones/suggestion", {
    config,
    schema: {
      summary: "Calculate the shape of the area within a road distance of the shop",
      body: zoneSuggestionSchema,
      response: { 200: shapeSchema },
    },
    handler: ({ user, body }) => suggestZone(context, { ...body, vendorId: user.vendorId }),
  });

  app.put("/vendor/zones/:id", {
    config,
    schema: { summary: "Edit a delivery zone", params: idParamsSchema, body: zoneSchema, response: noContentResponse },
    handler: async ({ user, params, body }, reply) => {
      await updateZone(context, { vendorId: user.vendorId, zoneId: params.id, zone: body });
      reply.status(204);
    },
  });

  app.delete("/vendor/zones/:id", {
    config,
    schema: { summary: "Delete a delivery zone", params: idParamsSchema, response: noContentResponse },
    handler: async ({ user, params }, reply) => {
      await deleteZone(context, { vendorId: user.vendorId, zoneId: params.id });
      reply.status(204);
    },
  });
}
