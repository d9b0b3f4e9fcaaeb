import { DISCOUNT_TYPES, promotionSchema } from "@kawo/domain";
import * as z from "zod";
import { runIdempotently } from "../../http/idempotency.js";
import {
  createPageSchema,
  idempotencyHeadersSchema,
  idParamsSchema,
  noContentResponse,
  pageQuerySchema,
} from "../../http/schemas.js";
import { createPromotion } from "./createPromotion.js";
import { listPromotions } from "./promotionQueries.js";
import { endPromotion, pausePromotion, resumePromotion } from "./updatePromotion.js";

const savedPromotionSchema = z.object({
  id: z.string(),
  status: z.enum(["scheduled", "running", "paused", "used_up", "ended"]),
  code: z.string().nullable(),
  type: z.enum(DISCOUNT_TYPES),
  value: z.int(),
  minSubtotalKobo: z.int(),
  startsAt: z.date(),
  endsAt: z.date().nullable(),
  maxUseCount: z.int().nullable(),
  maxUsesPerCustomer: z.int().nullable(),
  useCount: z.int(),
});

const ACTIONS = [
  { name: "pause", summary: "Pause a promotion", applyAction: pausePromotion },
  { name: "resume", summary: "Resume a paused promotion", applyAction: resumePromotion },
  { name: "end", summary: "End a promotion permanently", applyAction: endPromotion },
];

export function registerPromotionRoutes(app, context) {
  const config = { access: "vendorStaff" };

  app.get("/vendor/promotions", {
    config,
    schema: {
      summary: "List the shop's current or ended promotions",
      querystring: pageQuerySchema.extend({ isEnded: z.stringbool().default(false) }),
      response: { 200: createPageSchema(savedPromotionSchema) },
    },
    handler: ({ user, query }) => listPromotions(context, { ...query, vendorId: user.vendorId }),
  });

  app.post("/vendor/promotions", {
    config,
    schema: {
      summary: "Create a promotion",
      headers: idempotencyHeadersSchema,
      body: promotionSchema,
      response: { 200: z.object({ id: z.string() }) },
    },
    handler: async (request) => {
      const input = { ...request.body, vendorId: request.user.vendorId };
      return { id: await runIdempotently(context, request, (transaction) => createPromotion(transaction, input)) };
    },
  });

  for (const { name, summary, applyAction } of ACTIONS) {
    app.post(`/vendor/promotions/:id/${name}`, {
      config,
      schema: { summary, params: idParamsSchema, response: noContentResponse },
      handler: async ({ user, params }, reply) => {
        await applyAction(context, { vendorId: user.vendorId, promotionId: params.id });
        reply.status(204);
      },
    });
  }
}
