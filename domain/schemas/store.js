import * as z from "zod";
import { MAX_ZONE_RADIUS_KM } from "../zones.js";
import {
  createAmountSchema,
  createIntegerSchema,
  createRequiredTextSchema,
  idSchema,
  phoneNumberSchema,
  pointSchema,
} from "./fields.js";
import { prepMinutesSchema, promoCodeSchema } from "./orders.js";
import { vendorApplicationSchema } from "./partners.js";

const MAX_DELIVERY_FEE_KOBO = 50_000_00;
const MAX_PROMOTION_USE_COUNT = 1_000_000;

const optionalMinimumSchema = createAmountSchema()
  .nullish()
  .transform((amountKobo) => amountKobo ?? 0);

export const storeProfileSchema = z.object({
  name: vendorApplicationSchema.shape.name,
  phone: phoneNumberSchema,
  prepMinutes: prepMinutesSchema,
  logoId: idSchema.nullable(),
});

const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, "Choose a time from 00:00 to 23:59.");

/** A weekday without a row is closed. */
export const openingHoursSchema = z.object({
  openingHours: z
    .array(z.object({ weekday: createIntegerSchema(0, 6), opens: timeOfDaySchema, closes: timeOfDaySchema }))
    .refine((rows) => new Set(rows.map((row) => row.weekday)).size === rows.length, "Give each day's hours once."),
});

/** The shape of `vertices` depends on the vendor's position, so `findZoneShapeError` checks it. */
export const zoneSchema = z.object({
  name: createRequiredTextSchema(60, "Give this zone a name."),
  deliveryFeeKobo: createAmountSchema({ maxKobo: MAX_DELIVERY_FEE_KOBO }),
  minOrderKobo: optionalMinimumSchema,
  vertices: z.array(pointSchema),
});

export const zoneSuggestionSchema = z.object({ distanceKm: createIntegerSchema(1, MAX_ZONE_RADIUS_KM) });

const useLimitSchema = createIntegerSchema(1, MAX_PROMOTION_USE_COUNT).nullable().default(null);

const promotionTermsSchema = z.object({
  code: promoCodeSchema
    .regex(/^([A-Z0-9]{3,})?$/, "Use at least 3 letters or digits, with no spaces.")
    .nullish()
    .transform((code) => code || null),
  minSubtotalKobo: optionalMinimumSchema,
  startDate: z.iso.date("Choose the first day."),
  endDate: z.iso.date("Choose the last day.").nullable().default(null),
  maxUseCount: useLimitSchema,
  maxUsesPerCustomer: useLimitSchema,
});

/** `startDate` and `endDate` are Lagos days, both included. A promotion without a `code` applies automatically. */
export const promotionSchema = z
  .discriminatedUnion("type", [
    promotionTermsSchema.extend({ type: z.literal("percent"), value: createIntegerSchema(1, 100) }),
    promotionTermsSchema.extend({ type: z.literal("fixed"), value: createAmountSchema({ minKobo: 1_00 }) }),
    promotionTermsSchema.extend({ type: z.literal("freeDelivery"), value: z.literal(0).default(0) }),
  ])
  .refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, {
    path: ["endDate"],
    message: "The last day can't be before the first day.",
  });

export const staffMemberSchema = z.object({
  email: z.string().trim().toLowerCase().pipe(z.email("Enter an email address, such as ada@gmail.com.")),
});
