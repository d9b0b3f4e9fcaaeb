import { runInTransaction } from "../../database/runInTransaction.js";
import { lockStore } from "./lockStore.js";

/** Replaces the hours of the whole week. */
export function setOpeningHours(context, { vendorId, openingHours }) {
  return runInTransaction(context, async (transaction) => {
    const { database } = transaction;
    await lockStore(transaction, vendorId);
    await database.deleteFrom("openingHours").where("vendorId", "=", vendorId).execute();
    const rows = openingHours.map((hours) => ({ ...hours, vendorId }));
    if (rows.length > 0) await database.insertInto("openingHours").values(rows).execute();
  });
}
