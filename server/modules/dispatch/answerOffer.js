import { createNotFoundError, RequestError } from "../../http/errors.js";
import { SYSTEM_ACTOR } from "../orders/actors.js";
import { addOrderEvent, lockOrder, updateOrder } from "../orders/orderRows.js";
import { publishOrderChange } from "../orders/publishOrderChange.js";
import { startRiderTracking } from "../tracking/deliveryLifecycle.js";
import { closeOpenOffer } from "./closeOpenOffer.js";
import { lockRider, updateRider } from "./riderRows.js";

/** Closes the rider's offer as `status` if it is still open and in time. Returns it with the locked rider. */
async function answerOffer(transaction, { offerId, actor }, status) {
  const offer = await transaction.database
    .selectFrom("offers")
    .selectAll()
    .where("id", "=", offerId)
    .where("riderId", "=", actor.userId)
    .executeTakeFirstOrThrow(() => createNotFoundError("offer"));
  await lockOrder(transaction, offer.orderId, SYSTEM_ACTOR);
  const rider = await lockRider(transaction, actor.userId);

  const isInTime = transaction.clock.now() < offer.expiresAt;
  const closedOffer = isInTime && (await closeOpenOffer(transaction, { id: offerId }, status));
  if (!closedOffer) throw new RequestError(409, "offer_closed", "That offer is no longer available.");

  await updateRider(transaction, rider.userId, { consecutiveExpiryCount: 0 });
  return { offer, rider };
}

export async function acceptOffer(transaction, { offerId, actor }) {
  const { offer, rider } = await answerOffer(transaction, { offerId, actor }, "accepted");
  const { orderId, riderId, payKobo } = offer;
  const order = await updateOrder(transaction, orderId, { riderId, riderPayKobo: payKobo, deadlineAt: null });
  await addOrderEvent(transaction, { orderId, type: "rider_assigned", actor });
  await publishOrderChange(transaction, order);
  await startRiderTracking(transaction, orderId, rider);
}

export async function declineOffer(transaction, { offerId, actor }) {
  await answerOffer(transaction, { offerId, actor }, "declined");
}
