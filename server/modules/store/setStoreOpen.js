import { RequestError } from "../../http/errors.js";
import { getUser } from "../accounts/userQueries.js";
import { getVendor } from "../vendors/vendorQueries.js";

/** Sets the "closed now" switch. It only closes: an open switch leaves the decision to the opening hours. */
export async function setStoreOpen(context, { vendorId, isOpenOverride }) {
  const vendor = await getVendor(context, vendorId);
  const owner = await getUser(context, vendor.ownerId);
  if (isOpenOverride && owner.deletionRequestedAt) {
    throw new RequestError(409, "deletion_requested", "The shop stays closed while its owner's data is being deleted.");
  }
  await context.database
    .updateTable("vendors")
    .set({ isOpenOverride, consecutiveTimeoutCount: 0 })
    .where("id", "=", vendorId)
    .execute();
}
