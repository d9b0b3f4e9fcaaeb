import { runInTransaction } from "../../database/runInTransaction.js";
import { checkPhotoOwner } from "../photos/checkPhotoOwner.js";

export function updateStoreProfile(context, { vendorId, profile }) {
  return runInTransaction(context, async (transaction) => {
    await checkPhotoOwner(transaction, { vendorId, photoId: profile.logoId });
    await transaction.database.updateTable("vendors").set(profile).where("id", "=", vendorId).execute();
  });
}
