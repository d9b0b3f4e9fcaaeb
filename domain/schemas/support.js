import * as z from "zod";
import { MAX_GOODWILL_VOUCHER_KOBO } from "../loyalty.js";
import { formatNaira } from "../money.js";
import { createAmountSchema, createRequiredTextSchema, idSchema, reasonSchema } from "./fields.js";
import { partnerTransferSchema } from "./partners.js";

export const MAX_MESSAGE_LENGTH = 2000;
export const TICKET_STATUSES = ["open", "waiting", "resolved"];
export const TICKET_ROLES = ["customer", "vendor", "rider"];

const bankReferenceSchema = partnerTransferSchema.shape.bankReference;

export const ticketMessageSchema = z.object({ body: createRequiredTextSchema(MAX_MESSAGE_LENGTH, "Type a message.") });

export const newTicketSchema = ticketMessageSchema.extend({ role: z.enum(TICKET_ROLES), orderId: idSchema.nullish() });

export const supportDeliverySchema = reasonSchema.extend({ cashCollectedKobo: z.int().min(0).nullish() });

export const refundRetrySchema = reasonSchema.extend({ refundId: idSchema });

export const refundTransferSchema = refundRetrySchema.extend({ bankReference: bankReferenceSchema });

// The schemas below take their limits from the order or ticket as support sees it. Without one they check the shape.

export function createGoodwillVoucherSchema({ voucherLimitKobo = MAX_GOODWILL_VOUCHER_KOBO } = {}) {
  return reasonSchema.extend({
    amountKobo: createAmountSchema({ minKobo: 1, maxKobo: voucherLimitKobo }),
  });
}

export function createRefundSchema({ paymentMethod, refundLimitKobo, vendorRefundLimitKobo = Infinity } = {}) {
  return reasonSchema
    .extend({
      amountKobo: createAmountSchema({ minKobo: 1, maxKobo: refundLimitKobo }),
      bearer: z.enum(["vendor", "platform"], "Choose who pays for the refund."),
      bankReference: paymentMethod === "cash" ? bankReferenceSchema : z.literal("").or(bankReferenceSchema).default(""),
    })
    .refine((refund) => refund.bearer !== "vendor" || refund.amountKobo <= vendorRefundLimitKobo, {
      path: ["amountKobo"],
      error: () => `The vendor can pay at most ${formatNaira(vendorRefundLimitKobo)}, its earnings from this order.`,
    });
}

/** Support's decision on an undelivered order. `amountKobo` is what the customer is refunded. */
export function createOrderSettlementSchema({ refundLimitKobo, rider } = {}) {
  return reasonSchema
    .extend({
      isVendorPaid: z.boolean(),
      isRiderPaid: z.boolean(),
      amountKobo: createAmountSchema({ maxKobo: refundLimitKobo }),
    })
    .refine((decision) => !decision.isRiderPaid || rider !== null, {
      path: ["isRiderPaid"],
      error: "This order had no rider.",
    });
}
