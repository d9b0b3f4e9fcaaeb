import { RequestError } from "../../http/errors.js";
import { lockOpenAccount } from "../accounts/userQueries.js";
import { findAreaName } from "../geocoding/findAreaName.js";
import { ensureDefaultAddress, getAddress, listAddresses } from "./addressQueries.js";

const MAX_ADDRESS_COUNT = 30;

async function insertAddress(transaction, userId, values) {
  const addresses = await listAddresses(transaction, userId);
  if (addresses.length >= MAX_ADDRESS_COUNT) {
    throw new RequestError(409, "too_many_addresses", `You can save ${MAX_ADDRESS_COUNT} addresses. Delete one first.`);
  }
  return transaction.database
    .insertInto("addresses")
    .values({ ...values, userId, createdAt: transaction.clock.now() })
    .returning("id")
    .executeTakeFirstOrThrow();
}

async function updateAddress(transaction, { userId, addressId }, values) {
  const address = await getAddress(transaction, { userId, addressId });
  await transaction.database.updateTable("addresses").set(values).where("id", "=", address.id).execute();
  return address;
}

/** Updates the address `addressId`, or adds one when it is undefined. Returns its id. */
export async function saveAddress(transaction, { userId, addressId, address }) {
  const { database } = transaction;
  await lockOpenAccount(transaction, userId);
  if (address.isDefault) {
    await database.updateTable("addresses").set({ isDefault: false }).where("userId", "=", userId).execute();
  }

  const values = { ...address, area: await findAreaName(transaction, address) };
  const { id } = addressId
    ? await updateAddress(transaction, { userId, addressId }, values)
    : await insertAddress(transaction, userId, values);

  await ensureDefaultAddress(transaction, userId);
  return id;
}
