import { createDistanceFunction, MAX_RIDER_CASH_KOBO } from "@kawo/domain";

const MAX_PICKUP_DISTANCE_METERS = 15_000;
const IDLE_CANDIDATE_COUNT = 5;
const FINISHING_CANDIDATE_COUNT = 2;

export function isWithinCashLimit(rider, order) {
  return order.paymentMethod !== "cash" || rider.cashHeldKobo + order.totalKobo <= MAX_RIDER_CASH_KOBO;
}

/** Lists the riders who may take `order`, nearest first by straight line. Its customer and its vendor's staff may not. */
function listEligibleRiders(order, riders) {
  const formerRiderIds = order.offers.filter((offer) => offer.status === "accepted").map((offer) => offer.riderId);
  const getDistanceMeters = createDistanceFunction(order.pickup);
  return riders
    .filter((rider) => rider.id !== order.customerId && rider.vendorId !== order.vendorId)
    .filter((rider) => !formerRiderIds.includes(rider.id))
    .filter((rider) => isWithinCashLimit(rider, order))
    .map((rider) => ({ rider, distanceMeters: getDistanceMeters(rider) }))
    .filter(({ distanceMeters }) => distanceMeters <= MAX_PICKUP_DISTANCE_METERS)
    .sort((a, b) => a.distanceMeters - b.distanceMeters)
    .map(({ rider }) => rider);
}

/**
 * Returns the few `riders` worth routing for an order, and the `cycle` that an offer to one of them belongs to.
 * A cycle tries each rider once. The next starts when all were tried and the last offer's 45 seconds are over.
 */
export function selectCandidates(order, riders, now) {
  const eligibleRiders = listEligibleRiders(order, riders);
  const currentCycle = Math.max(1, ...order.offers.map((offer) => offer.cycle));
  const triedRiderIds = order.offers.filter((offer) => offer.cycle === currentCycle).map((offer) => offer.riderId);
  const untriedRiders = eligibleRiders.filter((rider) => !triedRiderIds.includes(rider.id));

  const isNewCycle = untriedRiders.length === 0 && order.offers.every((offer) => new Date(offer.expiresAt) <= now);
  const candidates = isNewCycle ? eligibleRiders : untriedRiders;
  return {
    cycle: isNewCycle ? currentCycle + 1 : currentCycle,
    riders: [
      ...candidates.filter((rider) => rider.isIdle).slice(0, IDLE_CANDIDATE_COUNT),
      ...candidates.filter((rider) => !rider.isIdle).slice(0, FINISHING_CANDIDATE_COUNT),
    ],
  };
}
