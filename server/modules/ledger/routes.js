import * as z from "zod";
import { createPageSchema, pageQuerySchema } from "../../http/schemas.js";
import { getRiderBalance, getVendorBalance } from "./balanceQueries.js";
import { listDailyEarnings } from "./listDailyEarnings.js";
import { listStatementEntries } from "./listStatementEntries.js";

const statementEntrySchema = z.object({
  id: z.int(),
  kind: z.enum(["sale", "promotion", "commission", "refund", "payout"]),
  amountKobo: z.int(),
  orderNumber: z.string().nullable(),
  bankReference: z.string().nullable(),
  createdAt: z.date(),
});

const vendorStatementSchema = createPageSchema(statementEntrySchema).extend({
  salesKobo: z.int(),
  promotionsKobo: z.int(),
  commissionKobo: z.int(),
  refundsKobo: z.int(),
  payoutsKobo: z.int(),
  balanceKobo: z.int(),
});

const riderEarningsSchema = z.object({
  balanceKobo: z.int(),
  cashHeldKobo: z.int(),
  days: z.array(z.object({ day: z.date(), jobCount: z.int(), earningsKobo: z.int() })),
});

export function registerLedgerRoutes(app, context) {
  app.get("/vendor/statement", {
    config: { access: "vendorOwner" },
    schema: {
      summary: "Get the shop's balance and a page of its ledger entries",
      querystring: pageQuerySchema,
      response: { 200: vendorStatementSchema },
    },
    handler: async ({ user, query }) => ({
      ...(await getVendorBalance(context, user.vendorId)),
      ...(await listStatementEntries(context, { ...query, partnerId: user.vendorId, account: "vendor_payable" })),
    }),
  });

  app.get("/rider/earnings", {
    config: { access: "rider" },
    schema: { summary: "Get the rider's balance, cash held and daily pay", response: { 200: riderEarningsSchema } },
    handler: async ({ user }) => ({
      ...(await getRiderBalance(context, user.id)),
      days: await listDailyEarnings(context, user.id),
    }),
  });
}
