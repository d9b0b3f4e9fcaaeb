import { createNotFoundError } from "../../http/errors.js";

export async function deleteZone({ database }, { vendorId, zoneId }) {
  await database
    .deleteFrom("zones")
    .where("id", "=", zoneId)
    .where("vendorId", "=", vendorId)
    .returning("id")
    .executeTakeFirstOrThrow(() => createNotFoundError("zone"));
}
