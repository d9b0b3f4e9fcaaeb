import { RequestError } from "../../http/errors.js";
import { checkNoDeletionRequest, lockUser } from "../accounts/userQueries.js";
import { closeOpenOffer } from "./closeOpenOffer.js";
import { lockRider, updateRider } from "./riderRows.js";

/** Sets a rider online at `position`. For an online rider this is "Update my position". */
export async function setRiderOnline(transaction, { user, position }) {
  checkNoDeletionRequest(await lockUser(transaction, user.id));
  const rider = await lockRider(transaction, user.id);
  if (rider.status !== "active") {
    throw new RequestError(409, "rider_suspended", "Your rider account is suspended. Contact support.");
  }
  await updateRider(transaction, user.id, { ...position, online: true, consecutiveExpiryCount: 0 });
}

/** Stops new offers and erases the dispatch position. An active job continues. */
export async function setRiderOffline(transaction, riderId) {
  await updateRider(transaction, riderId, { online: false, lat: null, lng: null });
  await closeOpenOffer(transaction, { riderId }, "withdrawn");
}
