import { z } from "zod";

// These schemas are allowlists: zod drops every other key, including `authorization` (card data) and `customer`.

const idSchema = z.union([z.number(), z.string()]).transform(String);

export const checkoutSchema = z
  .object({ authorization_url: z.url() })
  .transform((checkout) => ({ authorizationUrl: checkout.authorization_url }));

export const refundSchema = z.object({ id: idSchema, status: z.string() });

export const refundListSchema = z.array(
  refundSchema.extend({ reference: z.string().nullish(), amount: z.coerce.number(), transaction: idSchema.nullish() }),
);

/** `expectedDomain` is "test" or "live". */
export function createChargeSchema(expectedDomain) {
  return z
    .object({
      id: idSchema,
      reference: z.string(),
      status: z.string(),
      amount: z.int(),
      requested_amount: z.int().nullish(),
      currency: z.string(),
      domain: z.string(),
      fees: z.int().nullish(),
      channel: z.string().nullish(),
      gateway_response: z.string().nullish(),
    })
    .transform((transaction) => ({
      id: transaction.id,
      reference: transaction.reference,
      status: transaction.status,
      amountKobo: transaction.amount,
      requestedAmountKobo: transaction.requested_amount ?? transaction.amount,
      currency: transaction.currency,
      isExpectedDomain: transaction.domain === expectedDomain,
      feesKobo: transaction.fees ?? 0,
      channel: transaction.channel ?? null,
      gatewayResponse: transaction.gateway_response ?? null,
    }));
}

const DISPUTE_STATUSES = { "merchant-accepted": "accepted", "auto-accepted": "accepted", declined: "declined" };

export const disputeSchema = z
  .object({
    id: idSchema,
    resolution: z.string().nullish(),
    refund_amount: z.int().nullish(),
    transaction: z.object({ reference: z.string(), amount: z.int() }),
  })
  .transform((dispute) => ({
    id: dispute.id,
    transactionReference: dispute.transaction.reference,
    status: DISPUTE_STATUSES[dispute.resolution] ?? "open",
    amountKobo: dispute.refund_amount ?? dispute.transaction.amount,
  }));

/** An unknown or malformed event parses as `ignored`, since redelivery would not change it. */
export function createWebhookSchema(chargeSchema) {
  const chargeEventSchema = z
    .object({ event: z.literal("charge.success"), data: chargeSchema })
    .transform(({ data }) => ({ type: "charge", charge: data }));
  const refundEventSchema = z
    .object({ event: z.string().startsWith("refund."), data: z.object({ transaction_reference: z.string() }) })
    .transform(({ data }) => ({ type: "refund", transactionReference: data.transaction_reference }));
  const disputeEventSchema = z
    .object({ event: z.string().startsWith("charge.dispute."), data: disputeSchema })
    .transform(({ data }) => ({ type: "dispute", dispute: data }));
  return z.union([chargeEventSchema, refundEventSchema, disputeEventSchema]).catch({ type: "ignored" });
}
