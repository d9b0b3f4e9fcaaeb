import * as z from "zod";
import { lineOptionsSchema, totalsSchema } from "../orders/schemas.js";

export const quotedLineSchema = z.object({
  itemId: z.string(),
  name: z.string().nullable(),
  unitPriceKobo: z.int(),
  quantity: z.int(),
  options: lineOptionsSchema,
  problem: z.string().nullable(),
});

export const quoteSchema = totalsSchema.extend({
  lines: z.array(quotedLineSchema),
  earnedPoints: z.int(),
  problem: z.string().nullable(),
  promoCodeProblem: z.string().nullable(),
  voucherProblem: z.string().nullable(),
  cashRestriction: z.string().nullable(),
  onlineRestriction: z.string().nullable(),
});
