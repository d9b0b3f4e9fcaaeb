import { calculateRiderPayKobo, formatNaira, OFFER_TIMEOUT_SECONDS } from "@kawo/domain";
import { addSeconds } from "date-fns/addSeconds";
import { notifyUsers } from "../../realtime/notifyUsers.js";
import { SYSTEM_ACTOR } from "../orders/actors.js";
import { lockOrder } from "../orders/orderRows.js";
import { selectReachableRiders } from "./dispatchQueries.js";
import { lockRider } from "./riderRows.js";
import { isWithinCashLimit } from "./selectCandidates.js";

/** The round read the order and the rider without locks, so both are checked again under them. */
async function isPairStillFree(transaction, orderId, riderId) {
  const order = await lockOrder(transaction, orderId, SYSTEM_ACTOR);
  if (order.riderId || order.endedAt) return false;

  await lockRider(transaction, riderId);
  const rider = await selectReachableRiders(transaction.database, transaction.clock.now())
    .where("riders.userId", "=", riderId)
    .where("orders.id", "is", null)
    .executeTakeFirst();
  return Boolean(rider) && isWithinCashLimit(rider, order);
}

/** Sends an offer. The unique indexes drop it when another process has made a conflicting one. */
export async function createOffer(transaction, offer) {
  const { database, clock, config, realtime } = transaction;
  if (!(await isPairStillFree(transaction, offer.orderId, offer.riderId))) return;

  const now = clock.now();
  const payKobo = calculateRiderPayKobo(offer.deliveryDistanceMeters, config.riderPay);
  const createdOffer = await database
    .insertInto("offers")
    .values({ ...offer, status: "open", payKobo, expiresAt: addSeconds(now, OFFER_TIMEOUT_SECONDS), createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning(["id as offerId", "status", "expiresAt"])
    .executeTakeFirst();
  if (!createdOffer) return;

  realtime.emitToUsers([offer.riderId], "offer", createdOffer);
  notifyUsers(transaction, [offer.riderId], {
    role: "rider",
    needsAnswer: true,
    title: `New job: ${formatNaira(payKobo)}`,
    body: `Accept it within ${OFFER_TIMEOUT_SECONDS} seconds.`,
  });
}
