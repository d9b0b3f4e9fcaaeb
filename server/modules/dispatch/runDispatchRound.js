import { runInTransaction } from "../../database/runInTransaction.js";
import { getTravelEstimates } from "../tracking/getTravelEstimates.js";
import { assignOrders } from "./assignment/assignOrders.js";
import { createOffer } from "./createOffer.js";
import { listAvailableRiders, listUnassignedOrders } from "./dispatchQueries.js";
import { selectCandidates } from "./selectCandidates.js";

/** Adds the order's `cycle` and `ridesByRiderId`: the road estimate from each of its candidates to the vendor. */
async function addCandidateRides(context, order, riders, now) {
  const { cycle, riders: candidates } = selectCandidates(order, riders, now);
  const rides = await getTravelEstimates(context, candidates, order.pickup);
  return { ...order, cycle, ridesByRiderId: new Map(candidates.map((rider, index) => [rider.id, rides[index]])) };
}

/** Matches waiting orders to riders and sends the offers that are due. */
export async function runDispatchRound(context) {
  const now = context.clock.now();
  const unassignedOrders = await listUnassignedOrders(context, now);
  if (unassignedOrders.length === 0) return;
  const riders = await listAvailableRiders(context, now);

  const orders = await Promise.all(unassignedOrders.map((order) => addCandidateRides(context, order, riders, now)));
  const getTravelSeconds = (rider, order) => order.ridesByRiderId.get(rider.id)?.durationSeconds ?? null;

  for (const { order, rider } of assignOrders({ orders, riders, getTravelSeconds, now })) {
    const offer = {
      orderId: order.id,
      riderId: rider.id,
      cycle: order.cycle,
      pickupDistanceMeters: order.ridesByRiderId.get(rider.id).distanceMeters,
      deliveryDistanceMeters: order.deliveryMeters,
    };
    await runInTransaction(context, (transaction) => createOffer(transaction, offer));
  }
}
