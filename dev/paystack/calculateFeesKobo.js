const FEE_PER_MILLE = 15;
const FLAT_FEE_KOBO = 100_00;
const FLAT_FEE_THRESHOLD_KOBO = 2_500_00;
const MAX_FEE_KOBO = 2_000_00;

/** Paystack's fee for a local payment: 1.5%, plus ₦100 from ₦2,500, capped at ₦2,000. */
export function calculateFeesKobo(amountKobo) {
  const flatFeeKobo = amountKobo >= FLAT_FEE_THRESHOLD_KOBO ? FLAT_FEE_KOBO : 0;
  return Math.min(Math.ceil((amountKobo * FEE_PER_MILLE) / 1000) + flatFeeKobo, MAX_FEE_KOBO);
}
