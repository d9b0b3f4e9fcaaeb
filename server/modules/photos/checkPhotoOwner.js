import { createNotFoundError } from "../../http/errors.js";

/** Throws unless `photoId` is null or a photo of `vendorId`. In a transaction, it also blocks the photo's deletion. */
export async function checkPhotoOwner({ database }, { vendorId, photoId }) {
  if (!photoId) return;
  await database
    .selectFrom("photos")
    .select("id")
    .where("id", "=", photoId)
    .where("vendorId", "=", vendorId)
    .forKeyShare()
    .executeTakeFirstOrThrow(() => createNotFoundError("photo"));
}
