import { createNotFoundError } from "../../http/errors.js";

/** Lists the default address first, then the newest. */
export function listAddresses({ database }, userId) {
  return database
    .selectFrom("addresses")
    .selectAll()
    .where("userId", "=", userId)
    .orderBy("isDefault", "desc")
    .orderBy("createdAt", "desc")
    .execute();
}

export function getAddress({ database }, { userId, addressId }) {
  return database
    .selectFrom("addresses")
    .selectAll()
    .where("id", "=", addressId)
    .where("userId", "=", userId)
    .executeTakeFirstOrThrow(() => createNotFoundError("address"));
}

/** Makes the newest address the default when the user has no default. */
export async function ensureDefaultAddress(transaction, userId) {
  const [address] = await listAddresses(transaction, userId);
  if (!address || address.isDefault) return;
  await transaction.database.updateTable("addresses").set({ isDefault: true }).where("id", "=", address.id).execute();
}
