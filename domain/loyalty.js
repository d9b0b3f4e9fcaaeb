const KOBO_PER_POINT = 100_00;
// Earns as many points as the service fee pays for. Without it, a vendor's own 100% code would create free vouchers.
const MAX_EARNING_DISCOUNT_KOBO = 50_000_00;

export const POINTS_LIFETIME_MONTHS = 12;
export const VOUCHER_LIFETIME_DAYS = 90;
export const MAX_GOODWILL_VOUCHER_KOBO = 5_000_00;

export const REWARDS = [
  { id: "voucher500", points: 500, type: "fixed", value: 500_00 },
  { id: "freeDelivery", points: 800, type: "freeDelivery", value: 0 },
];

/** Points follow the subtotal before discount, except for the part of a discount above ₦50,000. */
export function calculateEarnedPoints(subtotalKobo, discountKobo = 0) {
  return Math.floor((subtotalKobo - Math.max(discountKobo - MAX_EARNING_DISCOUNT_KOBO, 0)) / KOBO_PER_POINT);
}

/** Returns how many of an order's points all its refunds reverse together. */
export function calculateReversedPoints({ earnedPoints, expiredPoints, refundedKobo, totalKobo }) {
  return Math.min(Math.floor((earnedPoints * refundedKobo) / totalKobo), earnedPoints - expiredPoints);
}
