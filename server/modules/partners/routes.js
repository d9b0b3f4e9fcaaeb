import * as z from "zod";
import { idParamsSchema, pageQuerySchema, searchTextSchema } from "../../http/schemas.js";
import { registerActionRoutes } from "./actionRoutes.js";
import { registerApplicationRoutes } from "./applicationRoutes.js";
import { getPartnerDetails } from "./getPartnerDetails.js";
import { listPartners } from "./listPartners.js";
import { listTransfers } from "./listTransfers.js";
import { partnerDetailsSchema, partnerPageSchema, transferPageSchema } from "./schemas.js";

export function registerPartnerRoutes(app, context) {
  const config = { access: "support" };
  registerApplicationRoutes(app, context);
  registerActionRoutes(app, context);

  app.get("/support/partners", {
    config,
    schema: {
      summary: "List or search applications, vendors or riders",
      querystring: pageQuerySchema.extend({
        list: z.enum(["application", "vendor", "rider"]),
        filter: z.enum(["all", "unsettled", "suspended"]).default("all"),
        query: searchTextSchema.optional(),
      }),
      response: { 200: partnerPageSchema },
    },
    handler: ({ query }) => listPartners(context, query),
  });

  app.get("/support/partners/:id", {
    config,
    schema: {
      summary: "Get a vendor or rider with its balance",
      params: idParamsSchema,
      response: { 200: partnerDetailsSchema },
    },
    handler: ({ user, params }) => getPartnerDetails(context, { partnerId: params.id, agent: user }),
  });

  app.get("/support/partners/:id/transfers", {
    config,
    schema: {
      summary: "List a partner's payouts and cash remittances",
      params: idParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: transferPageSchema },
    },
    handler: ({ params, query }) => listTransfers(context, { ...query, partnerId: params.id }),
  });
}
