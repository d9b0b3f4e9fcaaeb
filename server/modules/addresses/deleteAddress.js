import { runInTransaction } from "../../database/runInTransaction.js";
import { lockUser } from "../accounts/userQueries.js";
import { ensureDefaultAddress, getAddress } from "./addressQueries.js";

export function deleteAddress(context, { userId, addressId }) {
  return runInTransaction(context, async (transaction) => {
    await lockUser(transaction, userId);
    const address = await getAddress(transaction, { userId, addressId });
    await transaction.database.deleteFrom("addresses").where("id", "=", address.id).execute();
    await ensureDefaultAddress(transaction, userId);
  });
}
