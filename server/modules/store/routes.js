import { VENDOR_CATEGORIES } from "@kawo/domain";
import * as z from "zod";
import { coordinatesSchema, noContentResponse } from "../../http/schemas.js";
import { getStore } from "./getStore.js";
import { setStoreOpen } from "./setStoreOpen.js";

const storeSchema = coordinatesSchema.extend({
  id: z.string(),
  name: z.string(),
  category: z.enum(VENDOR_CATEGORIES),
  logoUrl: z.string().nullable(),
  prepMinutes: z.int(),
  status: z.enum(["active", "suspended"]),
  statusReason: z.string().nullable(),
  isOpenOverride: z.boolean(),
  isOpen: z.boolean(),
  opensAt: z.date().nullable(),
  isClosedByTimeouts: z.boolean(),
});

export function registerStoreRoutes(app, context) {
  const config = { access: "vendorStaff" };

  app.get("/vendor/store", {
    config,
    schema: { summary: "Get the signed-in user's shop", response: { 200: storeSchema } },
    handler: ({ user }) => getStore(context, user.vendorId),
  });

  app.put("/vendor/store/open", {
    config,
    schema: {
      summary: 'Set the "closed now" switch',
      body: z.object({ isOpenOverride: z.boolean() }),
      response: noContentResponse,
    },
    handler: async ({ user, body }, reply) => {
      await setStoreOpen(context, { ...body, vendorId: user.vendorId });
      reply.status(204);
    },
  });
}
