import { getTravelEstimates } from "./getTravelEstimates.js";

const ROUNDING_MINUTES = 5;

/** Estimates the vendor's usual prep time plus the ride to `address`, rounded up. */
export async function estimateDeliveryMinutes(context, { vendor, address }) {
  const [{ durationSeconds }] = await getTravelEstimates(context, [vendor], address);
  return Math.ceil((vendor.prepMinutes + durationSeconds / 60) / ROUNDING_MINUTES) * ROUNDING_MINUTES;
}
