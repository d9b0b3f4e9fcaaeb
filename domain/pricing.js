import { calculateDiscountKobo } from "./discounts.js";
import { calculatePercentage, formatNaira } from "./money.js";
import { sumBy } from "./numbers.js";

const SERVICE_FEE_PERCENT = 5;
const MAX_SERVICE_FEE_KOBO = 500_00;
const MAX_CASH_TOTAL_KOBO = 50_000_00;
const MIN_ONLINE_TOTAL_KOBO = 100_00;
const MAX_OPEN_CASH_ORDER_COUNT = 3;

export const MAX_RIDER_CASH_KOBO = 100_000_00;

export function calculateSubtotalKobo(lines) {
  return sumBy(lines, (line) => line.unitPriceKobo * line.quantity);
}

/** `discount` is `{ type, value }` or null. */
export function calculateOrderTotals({ subtotalKobo, deliveryFeeKobo, discount }) {
  const serviceFeeKobo = Math.min(calculatePercentage(subtotalKobo, SERVICE_FEE_PERCENT), MAX_SERVICE_FEE_KOBO);
  const discountKobo = discount ? calculateDiscountKobo(discount, { subtotalKobo, deliveryFeeKobo }) : 0;
  const totalKobo = subtotalKobo + deliveryFeeKobo + serviceFeeKobo - discountKobo;
  return { subtotalKobo, deliveryFeeKobo, serviceFeeKobo, discountKobo, totalKobo };
}

/** Returns why the customer cannot pay cash, or null when they can. */
export function findCashRestriction({ totalKobo, openCashOrderCount, isCashDisabled }) {
  if (isCashDisabled) return "Cash is switched off for your account. Contact support to restore it.";
  if (totalKobo > MAX_CASH_TOTAL_KOBO) return `Cash is for totals up to ${formatNaira(MAX_CASH_TOTAL_KOBO)}.`;
  if (openCashOrderCount >= MAX_OPEN_CASH_ORDER_COUNT) {
    return `You already have ${MAX_OPEN_CASH_ORDER_COUNT} cash orders on the way.`;
  }
  return null;
}

/** Returns why the customer cannot pay online, or null when they can. */
export function findOnlineRestriction({ totalKobo }) {
  return totalKobo < MIN_ONLINE_TOTAL_KOBO
    ? `Card or transfer is for totals from ${formatNaira(MIN_ONLINE_TOTAL_KOBO)}.`
    : null;
}

/** The vendor funds its own promotion; the platform funds a voucher. */
export function calculateVendorEarnings({ subtotalKobo, discountKobo, promotionId, commissionPercent }) {
  const promotionKobo = promotionId ? discountKobo : 0;
  const commissionKobo = calculatePercentage(Math.max(subtotalKobo - promotionKobo, 0), commissionPercent);
  return { promotionKobo, commissionKobo, earningsKobo: subtotalKobo - promotionKobo - commissionKobo };
}

export function calculateRiderPayKobo(distanceMeters, { baseKobo, perKilometerKobo, minimumKobo }) {
  return Math.max(baseKobo + Math.floor((perKilometerKobo * distanceMeters) / 1000), minimumKobo);
}
