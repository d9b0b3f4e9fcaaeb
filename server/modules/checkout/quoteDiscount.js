import { describeDiscount, formatNaira, selectLargestDiscount } from "@kawo/domain";
import { selectUsableVouchers } from "../loyalty/vouchers.js";
import { selectLivePromotions } from "../promotions/selectLivePromotions.js";

function toPromotionDiscount({ id, code, type, value }) {
  return { id, type, value, source: code ? "code" : "promotion", label: code ? `Code ${code}` : "Promotion" };
}

function toVoucherDiscount({ id, type, value }) {
  return { id, type, value, source: "voucher", label: "Voucher" };
}

function describeAppliedDiscount(discount) {
  if (!discount) return "It takes nothing off this order.";
  return `Only one discount applies, and “${describeDiscount(discount)}” saves you at least as much.`;
}

function findPromoCodeProblem({ promotion, discount, subtotalKobo }) {
  if (discount?.source === "code") return null;
  if (!promotion) return "That code isn't valid for this vendor, or it has been used up.";
  if (subtotalKobo < promotion.minSubtotalKobo) {
    return `Add ${formatNaira(promotion.minSubtotalKobo - subtotalKobo)} more to use this code.`;
  }
  return describeAppliedDiscount(discount);
}

function findVoucherProblem({ voucher, discount }) {
  if (discount?.source === "voucher") return null;
  if (!voucher) return "That voucher has been used or has expired.";
  return `${describeAppliedDiscount(discount)} You keep your voucher.`;
}

/** Picks the largest of the automatic promotions, the code and the voucher, and says why the others do not apply. */
export async function quoteDiscount(context, { customerId, vendorId, promoCode, voucherId }, amounts) {
  const { subtotalKobo } = amounts;
  const promotions = await selectLivePromotions(context.database, { customerId, now: context.clock.now() })
    .where("vendorId", "=", vendorId)
    .where((eb) => eb("code", "is", null).or("code", "=", promoCode ?? ""))
    .execute();
  const promotion = promotions.find(({ code }) => code);
  const voucher =
    voucherId && (await selectUsableVouchers(context, customerId).where("id", "=", voucherId).executeTakeFirst());

  // The earliest wins a tie, so a code or a voucher is spent only when it saves more.
  const candidates = [...promotions.filter(({ code }) => !code), ...(promotion ? [promotion] : [])]
    .filter(({ minSubtotalKobo }) => subtotalKobo >= minSubtotalKobo)
    .map(toPromotionDiscount);
  if (voucher) candidates.push(toVoucherDiscount(voucher));
  const discount = selectLargestDiscount(candidates, amounts);

  return {
    discount,
    promoCodeProblem: promoCode ? findPromoCodeProblem({ promotion, discount, subtotalKobo }) : null,
    voucherProblem: voucherId ? findVoucherProblem({ voucher, discount }) : null,
  };
}
