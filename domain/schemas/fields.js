import * as z from "zod";
import { formatNaira } from "../money.js";
import { normalizePhoneNumber } from "../phoneNumbers.js";

export const MAX_SEARCH_LENGTH = 80;
export const MIN_PLACE_QUERY_LENGTH = 2;

const MAX_AMOUNT_KOBO = 10_000_000_00;
const OUTSIDE_NIGERIA_MESSAGE = "Choose a spot in Nigeria.";

export const idSchema = z.guid();

/** Trimmed text that may be empty. */
export function createOptionalTextSchema(maxLength) {
  return z.string().trim().max(maxLength, `Use at most ${maxLength} characters.`);
}

/** Trimmed text. `emptyMessage` tells the user what to enter. */
export function createRequiredTextSchema(maxLength, emptyMessage) {
  return createOptionalTextSchema(maxLength).min(1, emptyMessage);
}

/** An amount in integer kobo, with messages in naira. */
export function createAmountSchema({ minKobo = 0, maxKobo = MAX_AMOUNT_KOBO } = {}) {
  return z
    .int("Enter an amount in naira, such as 1,500.")
    .min(minKobo, `Enter at least ${formatNaira(minKobo)}.`)
    .max(maxKobo, `Enter at most ${formatNaira(maxKobo)}.`);
}

export function createIntegerSchema(min, max) {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
}

export const phoneNumberSchema = z
  .string()
  .transform(normalizePhoneNumber)
  .pipe(z.string("Enter a Nigerian number, such as 0801 234 5678."));

/** A point within Nigeria's bounding box. */
export const pointSchema = z.object({
  lat: z.number("Place the pin on the map.").min(4, OUTSIDE_NIGERIA_MESSAGE).max(14, OUTSIDE_NIGERIA_MESSAGE),
  lng: z.number("Place the pin on the map.").min(2.6, OUTSIDE_NIGERIA_MESSAGE).max(14.8, OUTSIDE_NIGERIA_MESSAGE),
});

export const reasonSchema = z.object({ reason: createRequiredTextSchema(300, "Give a reason.") });
