import { calculatePercentage, formatNaira } from "./money.js";

export const DISCOUNT_TYPES = ["percent", "fixed", "freeDelivery"];

/** `value` is a percentage for a `percent` discount and kobo for a `fixed` one. */
export function calculateDiscountKobo({ type, value }, { subtotalKobo, deliveryFeeKobo }) {
  if (type === "freeDelivery") return deliveryFeeKobo;
  if (type === "percent") return calculatePercentage(subtotalKobo, value);
  return Math.min(value, subtotalKobo);
}

/** Returns the discount worth the most kobo, the earliest on a tie, or null when none is worth anything. */
export function selectLargestDiscount(discounts, amounts) {
  let largestDiscount = null;
  let largestKobo = 0;
  for (const discount of discounts) {
    const discountKobo = calculateDiscountKobo(discount, amounts);
    if (discountKobo > largestKobo) {
      largestDiscount = discount;
      largestKobo = discountKobo;
    }
  }
  return largestDiscount;
}

/** Describes a promotion or voucher: "10% off from ₦15,000.00". */
export function describeDiscount({ type, value, minSubtotalKobo = 0 }) {
  const minimum = formatNaira(minSubtotalKobo);
  if (type === "freeDelivery") return minSubtotalKobo > 0 ? `Free delivery from ${minimum}` : "Free delivery";
  const amount = type === "percent" ? `${value}%` : formatNaira(value);
  return minSubtotalKobo > 0 ? `${amount} off from ${minimum}` : `${amount} off`;
}
