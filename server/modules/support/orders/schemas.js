import * as z from "zod";
import { addressSnapshotSchema, refundSchema, sharedOrderSchema, totalsSchema } from "../../orders/schemas.js";
import { queuedTicketSchema } from "../tickets/schemas.js";

const partySchema = z.object({ id: z.string(), name: z.string(), phone: z.string().nullable() });

const eventSchema = z.object({
  id: z.int(),
  type: z.string(),
  actorRole: z.string(),
  actorName: z.string().nullable(),
  note: z.string().nullable(),
  createdAt: z.date(),
});

const paymentAttemptSchema = z.object({
  id: z.string(),
  reference: z.string(),
  amountKobo: z.int(),
  status: z.enum(["pending", "failed", "paid", "surplus", "mismatched"]),
  createdAt: z.date(),
});

const supportRefundSchema = refundSchema.extend({
  paymentAttemptId: z.string().nullable(),
  bearer: z.enum(["vendor", "platform"]).nullable(),
  bankReference: z.string().nullable(),
  createdAt: z.date(),
  allowedActions: z.array(z.string()),
});

const sharedFields = {
  refundedKobo: z.int(),
  settlementStatus: z.enum(["due", "settled"]).nullable(),
  lateReason: z.string().nullable(),
};

export const orderSummarySchema = sharedOrderSchema
  .pick({ id: true, number: true, status: true, createdAt: true, endedAt: true })
  .extend({
    ...sharedFields,
    totalKobo: z.int(),
    vendorName: z.string(),
    customerName: z.string(),
    hasBlockedRefund: z.boolean(),
  });

/** An order as support sees it: with phone numbers, and without the delivery code. */
export const supportOrderSchema = sharedOrderSchema.extend({
  ...totalsSchema.shape,
  ...sharedFields,
  customer: partySchema.extend({ isCashDisabled: z.boolean() }),
  vendor: partySchema,
  rider: partySchema.nullable(),
  addressSnapshot: addressSnapshotSchema.nullable(),
  deliveryNote: z.string(),
  etaAt: z.date().nullable(),
  hasConflictOfInterest: z.boolean(),
  hasOpenDispute: z.boolean(),
  paidKobo: z.int(),
  riderPayKobo: z.int().nullable(),
  vendorEarningsKobo: z.int(),
  refundLimitKobo: z.int(),
  vendorRefundLimitKobo: z.int(),
  voucherLimitKobo: z.int(),
  events: z.array(eventSchema),
  paymentAttempts: z.array(paymentAttemptSchema),
  refunds: z.array(supportRefundSchema),
  tickets: z.array(queuedTicketSchema),
});
