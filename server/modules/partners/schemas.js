import { VEHICLES, VENDOR_CATEGORIES } from "@kawo/domain";
import * as z from "zod";
import { createPageSchema } from "../../http/schemas.js";

const optionalTextSchema = z.string().nullable();
const balanceShape = { balanceKobo: z.int(), cashHeldKobo: z.int() };

/** A field that belongs to the other type of partner is null. */
const partnerSummarySchema = z.object({
  id: z.string(),
  type: z.enum(["vendor", "rider"]),
  name: z.string(),
  status: z.enum(["pending", "active", "suspended", "rejected", "closed"]),
  category: z.enum(VENDOR_CATEGORIES).nullable(),
  area: optionalTextSchema,
  vehicle: z.enum(VEHICLES).nullable(),
  plateNumber: optionalTextSchema,
  createdAt: z.date(),
});

export const applicationSchema = partnerSummarySchema.extend({
  statusReason: optionalTextSchema,
  phone: optionalTextSchema,
  addressLine: optionalTextSchema,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  cacNumber: optionalTextSchema,
  licenceNumber: optionalTextSchema,
  bankAccount: z.object({ bankName: z.string(), accountNumber: z.string(), accountName: z.string() }).nullable(),
});

export const partnerPageSchema = createPageSchema(partnerSummarySchema.extend(balanceShape)).extend({
  applicationCount: z.int(),
});

export const partnerDetailsSchema = applicationSchema.extend({
  ...balanceShape,
  payableKobo: z.int(),
  user: z.object({ name: z.string(), email: optionalTextSchema, deletionRequestedAt: z.date().nullable() }),
  similarVendors: z.array(z.object({ id: z.string(), name: z.string(), area: z.string() })),
  hasConflictOfInterest: z.boolean(),
  allowedActions: z.array(z.string()),
});

export const transferPageSchema = createPageSchema(
  z.object({
    id: z.string(),
    kind: z.enum(["payout", "remittance"]),
    amountKobo: z.int(),
    bankReference: z.string(),
    createdAt: z.date(),
  }),
);
