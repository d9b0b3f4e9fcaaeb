import * as z from "zod";
import { VEHICLES, VENDOR_CATEGORIES } from "./accounts.js";
import {
  createAmountSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  phoneNumberSchema,
  pointSchema,
  reasonSchema,
} from "./fields.js";

export const DELETION_WITHDRAWAL_DAYS = 14;
export const DELETION_DEADLINE_DAYS = 30;

const SEPARATOR_PATTERN = /[\s.:#/\u2010-\u2015\u202a-\u202e-]/g;
const CAC_NUMBER_PATTERN = /^(?:CAC)?(RC|BN|IT|LP|LLP)?(?:NO)?(\d{3,8})$/;
// Current plates read "KJA 482 QL", and older ones "QL 482 KJA".
const PLATE_NUMBER_PATTERN = /^([A-Z]{2,3})(\d{2,3})([A-Z]{2,3})$/;

/** Text that matches `pattern` once it is in upper case and without separators. `format` rewrites the match. */
function createCodeSchema({ pattern, format = "$&", message }) {
  return z
    .string()
    .transform((text) => text.replace(SEPARATOR_PATTERN, "").toUpperCase())
    .pipe(z.string().regex(pattern, message))
    .transform((code) => code.replace(pattern, format));
}

const bankAccountSchema = z.object({
  bankName: createRequiredTextSchema(60, "Enter the name of your bank."),
  accountNumber: createCodeSchema({ pattern: /^\d{10}$/, message: "Enter the 10-digit account number." }),
  accountName: createRequiredTextSchema(100, "Enter the name on the account."),
});

export const bankAccountChangeSchema = reasonSchema.extend({ bankAccount: bankAccountSchema });

const vendorAddressSchema = pointSchema.extend({
  addressLine: createRequiredTextSchema(200, "Enter the shop's number and street."),
});

export const vendorAddressChangeSchema = vendorAddressSchema.extend(reasonSchema.shape);

export const vendorApplicationSchema = vendorAddressSchema
  .extend({
    name: createRequiredTextSchema(80, "Enter your shop's name."),
    category: z.enum(VENDOR_CATEGORIES, "Choose what kind of shop it is."),
    phone: phoneNumberSchema,
    cacNumber: createCodeSchema({
      pattern: CAC_NUMBER_PATTERN,
      format: "$1$2",
      message: "Enter the number on your CAC certificate, such as RC 1234567.",
    }),
    licenceNumber: createOptionalTextSchema(40).toUpperCase().nullish(),
    bankAccount: bankAccountSchema,
  })
  .refine(({ licenceNumber }) => Boolean(licenceNumber), {
    path: ["licenceNumber"],
    message: "Enter your pharmacy's licence number.",
    // Unlike a condition in the refinement, this also reports the error while other fields are invalid.
    when: ({ value }) => value?.category === "pharmacy",
  });

export const riderApplicationSchema = z.object({
  vehicle: z.enum(VEHICLES, "Choose your vehicle."),
  plateNumber: createCodeSchema({
    pattern: PLATE_NUMBER_PATTERN,
    format: "$1 $2 $3",
    message: "Enter a plate number, such as KJA 482 QL.",
  }),
  licenceNumber: createCodeSchema({ pattern: /^[A-Z\d]{6,20}$/, message: "Enter the number on your licence." }),
  bankAccount: bankAccountSchema,
});

/** A payout or a cash remittance. */
export const partnerTransferSchema = z.object({
  amountKobo: createAmountSchema({ minKobo: 1 }),
  bankReference: z
    .string()
    .transform((text) => text.replace(/\s/g, "").toUpperCase())
    .pipe(z.string().regex(/^[\w/|.:-]{4,60}$/, "Enter the reference on the bank's receipt.")),
});
