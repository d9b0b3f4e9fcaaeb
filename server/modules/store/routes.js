import { openingHoursSchema, storeProfileSchema } from "@kawo/domain";
import * as z from "zod";
import { noContentResponse } from "../../http/schemas.js";
import { getSales } from "./getSales.js";
import { getStore } from "./getStore.js";
import { salesQuerySchema, salesSchema, storeSchema } from "./schemas.js";
import { setOpeningHours } from "./setOpeningHours.js";
import { setStoreOpen } from "./setStoreOpen.js";
import { updateStoreProfile } from "./updateStoreProfile.js";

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

  app.put("/vendor/store/profile", {
    config,
    schema: { summary: "Edit the shop's profile", body: storeProfileSchema, response: noContentResponse },
    handler: async ({ user, body }, reply) => {
      await updateStoreProfile(context, { vendorId: user.vendorId, profile: body });
      reply.status(204);
    },
  });

  app.put("/vendor/store/hours", {
    config,
    schema: { summary: "Replace the week's opening hours", body: openingHoursSchema, response: noContentResponse },
    handler: async ({ user, body }, reply) => {
      await setOpeningHours(context, { ...body, vendorId: user.vendorId });
      reply.status(204);
    },
  });

  app.get("/vendor/store/sales", {
    config: { access: "vendorOwner" },
    schema: {
      summary: "Get the daily sales and best sellers of the seven days that ended weekOffset weeks ago",
      querystring: salesQuerySchema,
      response: { 200: salesSchema },
    },
    handler: ({ user, query }) => getSales(context, { ...query, vendorId: user.vendorId }),
  });
}
