import { ACTIVE_ORDER_STATUSES, ENDED_ORDER_STATUSES, VEHICLES, VENDOR_CATEGORIES } from "@kawo/domain";
import * as z from "zod";
import { coordinatesSchema } from "../../http/schemas.js";

const optionalDateSchema = z.date().nullable();

export const lineOptionsSchema = z.array(z.object({ choiceId: z.string(), name: z.string(), priceKobo: z.int() }));

export const totalsSchema = z.object({
  subtotalKobo: z.int(),
  deliveryFeeKobo: z.int(),
  serviceFeeKobo: z.int(),
  discountKobo: z.int(),
  totalKobo: z.int(),
  discount: z.object({ source: z.enum(["promotion", "code", "voucher"]), label: z.string() }).nullable(),
});

const lineSchema = z.object({
  id: z.string(),
  itemId: z.string(),
  nameSnapshot: z.string(),
  unitPriceKobo: z.int(),
  quantity: z.int(),
  options: lineOptionsSchema,
  isRemoved: z.boolean(),
});

const vendorSchema = z.object({
  id: z.string(),
  name: z.string(),
  category: z.enum(VENDOR_CATEGORIES),
  logoUrl: z.string().nullable(),
  addressLine: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
});

const customerSchema = z.object({ firstName: z.string() });
const riderSchema = z.object({ firstName: z.string(), vehicle: z.enum(VEHICLES), plateNumber: z.string() });
export const addressSnapshotSchema = coordinatesSchema.extend({
  line: z.string(),
  area: z.string(),
  notes: z.string(),
});

export const refundSchema = z.object({
  id: z.string(),
  cause: z.enum(["cancellation", "line_removal", "surplus", "failed_delivery", "support", "chargeback"]),
  amountKobo: z.int(),
  status: z.enum(["queued", "submitted", "needs_attention", "processed", "failed"]),
});

/** What every role sees. It has no delivery code, phone number or customer address. */
export const sharedOrderSchema = z.object({
  id: z.string(),
  number: z.string(),
  status: z.enum([...ACTIVE_ORDER_STATUSES, ...ENDED_ORDER_STATUSES]),
  statusReason: z.string().nullable(),
  allowedActions: z.array(z.string()),
  vendor: vendorSchema,
  lines: z.array(lineSchema),
  paymentMethod: z.enum(["online", "cash"]),
  paymentStatus: z.enum(["pending", "paid", "failed", "refunded", "cash_due", "cash_collected"]),
  prepMinutes: z.int().nullable(),
  createdAt: z.date(),
  placedAt: optionalDateSchema,
  prepDeadlineAt: optionalDateSchema,
  readyAt: optionalDateSchema,
  pickedUpAt: optionalDateSchema,
  endedAt: optionalDateSchema,
  deadlineAt: optionalDateSchema,
});

export const customerOrderSchema = sharedOrderSchema.extend({
  ...totalsSchema.shape,
  addressSnapshot: addressSnapshotSchema.extend({ label: z.string() }),
  deliveryNote: z.string(),
  deliveryCode: z.string(),
  etaAt: optionalDateSchema,
  rider: riderSchema.nullable(),
  paidKobo: z.int(),
  refundedKobo: z.int(),
  refunds: z.array(refundSchema),
  isFavourite: z.boolean(),
  review: z.object({ rating: z.int(), comment: z.string() }).nullable(),
});

export const vendorOrderSchema = sharedOrderSchema.extend({
  subtotalKobo: z.int(),
  customer: customerSchema,
  rider: riderSchema.nullable(),
  riderArrivalAt: optionalDateSchema,
});

/** A job as its rider sees it afterwards, without the customer's name or address. */
export const pastJobSchema = sharedOrderSchema.extend({ totalKobo: z.int(), earnedKobo: z.int() });

export const activeJobSchema = sharedOrderSchema.extend({
  totalKobo: z.int(),
  riderPayKobo: z.int(),
  customer: customerSchema,
  addressSnapshot: addressSnapshotSchema,
  deliveryNote: z.string(),
  isCodeLocked: z.boolean(),
});
