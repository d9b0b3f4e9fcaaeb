import { openingHoursSchema, VENDOR_CATEGORIES } from "@kawo/domain";
import * as z from "zod";
import { coordinatesSchema } from "../../http/schemas.js";

const MAX_WEEK_OFFSET = 520;

export const storeSchema = coordinatesSchema.extend({
  id: z.string(),
  name: z.string(),
  category: z.enum(VENDOR_CATEGORIES),
  addressLine: z.string(),
  phone: z.string(),
  logoId: z.string().nullable(),
  logoUrl: z.string().nullable(),
  prepMinutes: z.int(),
  status: z.enum(["active", "suspended"]),
  statusReason: z.string().nullable(),
  openingHours: openingHoursSchema.shape.openingHours,
  isOpenOverride: z.boolean(),
  isOpen: z.boolean(),
  opensAt: z.date().nullable(),
  closesAt: z.date().nullable(),
  isClosedByTimeouts: z.boolean(),
  hasItems: z.boolean(),
  hasZones: z.boolean(),
});

export const salesQuerySchema = z.object({
  weekOffset: z.coerce.number().int().min(0).max(MAX_WEEK_OFFSET).default(0),
});

export const salesSchema = z.object({
  days: z.array(z.object({ day: z.date(), orderCount: z.int(), salesKobo: z.int() })),
  bestSellers: z.array(z.object({ itemId: z.string(), name: z.string(), soldCount: z.int(), salesKobo: z.int() })),
});
