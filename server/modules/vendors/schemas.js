import { DISCOUNT_TYPES, idSchema, VENDOR_CATEGORIES } from "@kawo/domain";
import * as z from "zod";
import { pageQuerySchema, searchTextSchema } from "../../http/schemas.js";

const optionGroupSchema = z.object({
  id: z.string(),
  name: z.string(),
  minCount: z.int(),
  maxCount: z.int(),
  choices: z.array(z.object({ id: z.string(), name: z.string(), priceKobo: z.int() })),
});

export const menuItemSchema = z.object({
  id: z.string(),
  sectionId: z.string(),
  name: z.string(),
  description: z.string(),
  priceKobo: z.int(),
  photoUrl: z.string().nullable(),
  inStock: z.boolean(),
  options: z.array(optionGroupSchema),
});

export const itemQuerySchema = pageQuerySchema.extend({
  sectionId: idSchema.optional(),
  query: searchTextSchema.optional(),
});

export const vendorSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  category: z.enum(VENDOR_CATEGORIES),
  logoUrl: z.string().nullable(),
  rating: z.number().nullable(),
  ratingCount: z.int(),
  prepMinutes: z.int(),
  zone: z.object({ deliveryFeeKobo: z.int(), minOrderKobo: z.int() }).nullable(),
  promotions: z.array(
    z.object({ id: z.string(), type: z.enum(DISCOUNT_TYPES), value: z.int(), minSubtotalKobo: z.int() }),
  ),
});

export const vendorDetailsSchema = vendorSummarySchema.extend({
  licenceNumber: z.string().nullable(),
  isOpen: z.boolean(),
  opensAt: z.date().nullable(),
  closesAt: z.date().nullable(),
  sections: z.array(z.object({ id: z.string(), name: z.string() })),
});
