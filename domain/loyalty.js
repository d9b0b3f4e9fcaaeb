const KOBO_PER_POINT = 100_00;

export const POINTS_LIFETIME_MONTHS = 12;
export const VOUCHER_LIFETIME_DAYS = 90;
export const MAX_GOODWILL_VOUCHER_KOBO = 5_000_00;

export const REWARDS = [
  { id: "voucher500", points: 500, type: "fixed", value: 500_00 },
  { id: "freeDelivery", points: 800, type: "freeDelivery", value: 0 },
];

export function calculateEarnedPoints(subtotalKobo) {
  return Math.floor(subtotalKobo / KOBO_PER_POINT);
}

/** Returns how many of an order's points all its refunds reverse together. */
export function calculateReversedPoints({ earnedPoints, expiredPoints, refundedKobo, totalKobo }) {
  return Math.min(Math.floor((earnedPoints * refundedKobo) / totalKobo), earnedPoints - expiredPoints);
}
