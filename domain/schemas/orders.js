import * as z from "zod";
import { MAX_PREP_MINUTES, MIN_PREP_MINUTES } from "../orderTransitions.js";
import { createIntegerSchema, createOptionalTextSchema, idSchema, pointSchema, reasonSchema } from "./fields.js";

export const MAX_LINE_QUANTITY = 99;
export const DELIVERY_CODE_LENGTH = 4;
export const MAX_DELIVERY_NOTE_LENGTH = 300;
export const MAX_PROMO_CODE_LENGTH = 20;

const DELIVERY_CODE_PATTERN = new RegExp(`^[0-9]{${DELIVERY_CODE_LENGTH}}$`);
const MAX_CART_LINE_COUNT = 100;

const cartLineSchema = z.object({
  itemId: idSchema,
  quantity: createIntegerSchema(1, MAX_LINE_QUANTITY),
  choiceIds: z.array(z.string().max(40)).max(100).default([]),
});

export const promoCodeSchema = createOptionalTextSchema(MAX_PROMO_CODE_LENGTH).toUpperCase();

export const cartSchema = z.object({
  vendorId: idSchema,
  addressId: idSchema,
  lines: z
    .array(cartLineSchema)
    .min(1, "Your cart is empty.")
    .max(MAX_CART_LINE_COUNT, `An order can have at most ${MAX_CART_LINE_COUNT} different items.`),
  promoCode: promoCodeSchema.nullish(),
  voucherId: idSchema.nullish(),
});

export const newOrderSchema = cartSchema.extend({
  paymentMethod: z.enum(["online", "cash"]),
  deliveryNote: createOptionalTextSchema(MAX_DELIVERY_NOTE_LENGTH).default(""),
  expectedTotalKobo: z.int().min(0),
});

export const prepMinutesSchema = createIntegerSchema(MIN_PREP_MINUTES, MAX_PREP_MINUTES);

export const handoverSchema = z.object({
  deliveryCode: z.string().regex(DELIVERY_CODE_PATTERN, `Enter the customer's ${DELIVERY_CODE_LENGTH}-digit code.`),
  cashCollectedKobo: z.int().min(0).nullish(),
});

export const failedDeliverySchema = reasonSchema.extend({ isCashRefused: z.boolean().default(false) });

export const riderLocationSchema = pointSchema.extend({
  heading: z.number().min(0).max(360).nullish(),
  recordedAt: z.iso.datetime({ offset: true }).transform((text) => new Date(text)),
});

export const reviewSchema = z.object({
  rating: z.int("Choose from 1 to 5 stars.").min(1, "Choose from 1 to 5 stars.").max(5, "Choose from 1 to 5 stars."),
  comment: createOptionalTextSchema(500).default(""),
});
