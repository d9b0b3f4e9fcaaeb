import * as z from "zod";
import { createOptionalTextSchema, createRequiredTextSchema, phoneNumberSchema, pointSchema } from "./fields.js";

export const ROLES = ["customer", "vendor", "rider", "support"];
export const VENDOR_CATEGORIES = ["restaurant", "supermarket", "pharmacy", "store"];
export const VEHICLES = ["bike", "car"];

export const profileSchema = z.object({
  name: createRequiredTextSchema(80, "Enter your name."),
  phone: phoneNumberSchema,
});

export const addressSchema = pointSchema.extend({
  label: createRequiredTextSchema(30, "Give this address a label, such as Home."),
  line: createRequiredTextSchema(200, "Enter the house number and street."),
  notes: createOptionalTextSchema(300).default(""),
  isDefault: z.boolean().default(false),
});
