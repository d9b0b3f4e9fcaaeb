import { DISCOUNT_TYPES, REWARDS } from "@kawo/domain";
import * as z from "zod";
import { runIdempotently } from "../../http/idempotency.js";
import { createPageSchema, idempotencyHeadersSchema, pageQuerySchema } from "../../http/schemas.js";
import { getRewards } from "./getRewards.js";
import { redeemReward } from "./redeemReward.js";

const discountSchema = z.object({ type: z.enum(DISCOUNT_TYPES), value: z.int() });

const historyEntrySchema = z.object({
  id: z.int(),
  points: z.int(),
  reason: z.enum(["earn", "redeem", "expire", "adjust"]),
  vendorName: z.string().nullable(),
  voucher: discountSchema.nullable(),
  createdAt: z.date(),
});

const rewardsSchema = createPageSchema(historyEntrySchema).extend({
  pointsBalance: z.int(),
  nextExpiry: z.object({ points: z.int(), expiresAt: z.date() }).nullable(),
  vouchers: z.array(discountSchema.extend({ id: z.string(), expiresAt: z.date() })),
});

export function registerLoyaltyRoutes(app, context) {
  const config = { access: "customer" };

  app.get("/rewards", {
    config,
    schema: {
      summary: "Get the points balance, the vouchers and a page of the history",
      querystring: pageQuerySchema,
      response: { 200: rewardsSchema },
    },
    handler: ({ user, query }) => getRewards(context, { ...query, userId: user.id }),
  });

  app.post("/rewards/redeem", {
    config,
    schema: {
      summary: "Exchange points for a voucher",
      headers: idempotencyHeadersSchema,
      body: z.object({ rewardId: z.enum(REWARDS.map((reward) => reward.id)) }),
      response: { 200: z.object({ voucherId: z.string() }) },
    },
    handler: async (request) => {
      const voucherId = await runIdempotently(context, request, (transaction) =>
        redeemReward(transaction, { ...request.body, userId: request.user.id }),
      );
      return { voucherId };
    },
  });
}
