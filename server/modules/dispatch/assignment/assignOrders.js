import { MINUTE_MS } from "@kawo/domain";
import { findMinimumCostMatching } from "./findMinimumCostMatching.js";

/** An order takes part in the assignment once its `readyAt` is within this horizon. */
export const ORDER_HORIZON_MINUTES = 25;
/** A rider on a job takes part in the assignment once their `availableAt` is within this horizon. */
export const RIDER_HORIZON_MINUTES = 15;

const OFFER_LEAD_MINUTES = 3;
// The time from a rider's arrival at the vendor to the pickup.
const PICKUP_SERVICE_MINUTES = 2;
// How long after `readyAt` an order may wait for a rider on a job while an idle candidate has no order.
const MAX_DEFERRAL_MINUTES = 5;
// The cost of a minute of any other term, relative to a minute of pickup delay.
const SECONDARY_COST_WEIGHT = 0.3;

/** Returns 0 when `end` is before `start`. */
function getMinutesBetween(start, end) {
  return Math.max(0, (end.getTime() - start.getTime()) / MINUTE_MS);
}

/** Returns `{ order, rider, travelMinutes, cost }`, or null when the pickup would be after the rider's `offlineAt`. */
function evaluatePair({ order, rider, travelMinutes, now }) {
  const busyMinutes = rider.isIdle ? 0 : getMinutesBetween(now, rider.availableAt);
  const remainingPrepMinutes = getMinutesBetween(now, order.readyAt);
  const minutesUntilPickup = Math.max(busyMinutes + travelMinutes + PICKUP_SERVICE_MINUTES, remainingPrepMinutes);
  // `offlineAt` is known only where riders work shifts, as in the dispatch benchmark.
  if (rider.offlineAt && minutesUntilPickup > getMinutesBetween(now, rider.offlineAt)) return null;

  const pickupDelayMinutes = minutesUntilPickup - remainingPrepMinutes;
  // Riding time is capacity that later orders lose.
  const ridingMinutes = travelMinutes + order.deliverySeconds / 60;
  // Priority is equal for all of an order's riders, so it matters only when orders compete for a rider.
  const priorityMinutes = getMinutesBetween(order.placedAt, now) - remainingPrepMinutes;
  const cost = pickupDelayMinutes + SECONDARY_COST_WEIGHT * (ridingMinutes - priorityMinutes);
  return { order, rider, travelMinutes, cost };
}

function listCandidatePairs({ orders, riders, getTravelSeconds, now }) {
  const upcomingOrders = orders.filter((order) => getMinutesBetween(now, order.readyAt) <= ORDER_HORIZON_MINUTES);
  const availableRiders = riders.filter(
    (rider) => rider.isIdle || getMinutesBetween(now, rider.availableAt) <= RIDER_HORIZON_MINUTES,
  );
  const pairs = [];
  for (const order of upcomingOrders) {
    for (const rider of availableRiders) {
      const travelSeconds = getTravelSeconds(rider, order);
      if (travelSeconds === null) continue;
      const pair = evaluatePair({ order, rider, travelMinutes: travelSeconds / 60, now });
      if (pair) pairs.push(pair);
    }
  }
  return pairs;
}

// `availableAt` is an estimate: without this fallback, a rider who never finishes would block an order indefinitely.
function rematchOverdueOrders({ pairs, matches, now }) {
  const matchedRiders = new Set(matches.map((match) => match.rider));
  const overdueOrders = new Set(
    matches
      .filter(({ order, rider }) => !rider.isIdle && getMinutesBetween(order.readyAt, now) >= MAX_DEFERRAL_MINUTES)
      .map((match) => match.order),
  );
  return findMinimumCostMatching(
    pairs.filter(({ order, rider }) => rider.isIdle && !matchedRiders.has(rider) && overdueOrders.has(order)),
  );
}

function isOfferDue({ order, rider, travelMinutes }, now) {
  return rider.isIdle && getMinutesBetween(now, order.readyAt) <= travelMinutes + OFFER_LEAD_MINUTES;
}

/**
 * Returns the offers to send at `now`, as `[{ order, rider }]`. A match with a rider who is still on a job, or with an
 * order that is not yet due, yields no offer; the next round decides it again. Times are Dates.
 *
 * - `orders`: `[{ id, placedAt, readyAt, deliverySeconds }]`
 * - `riders`: `[{ id, isIdle, availableAt, offlineAt? }]`; `availableAt` is read only when `isIdle` is false.
 * - `getTravelSeconds(rider, order)`: the road time to the vendor from where the rider becomes available, or null
 *   when the rider is not a candidate for the order.
 */
export function assignOrders({ orders, riders, getTravelSeconds, now }) {
  const pairs = listCandidatePairs({ orders, riders, getTravelSeconds, now });
  const matches = findMinimumCostMatching(pairs);
  return [...matches, ...rematchOverdueOrders({ pairs, matches, now })]
    .filter((match) => isOfferDue(match, now))
    .map(({ order, rider }) => ({ order, rider }));
}
