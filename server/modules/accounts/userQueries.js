import { sql } from "kysely";
import { RequestError } from "../../http/errors.js";

/** The only part of a name that other parties to an order see. */
export const FIRST_NAME_COLUMN = sql`split_part(users.name, ' ', 1)`.as("firstName");

export function selectUsers(database) {
  return database
    .selectFrom("users")
    .leftJoin("vendors", "vendors.id", "users.vendorId")
    .selectAll("users")
    .select(sql`coalesce(vendors.owner_id = users.id, false)`.as("isVendorOwner"));
}

export function getUser({ database }, userId) {
  return selectUsers(database).where("users.id", "=", userId).executeTakeFirstOrThrow();
}

/** Serialises changes to one user's orders, points and addresses. Lock an order before its customer. */
export function lockUser({ database }, userId) {
  return database.selectFrom("users").selectAll().where("id", "=", userId).forNoKeyUpdate().executeTakeFirstOrThrow();
}

/** Locks a user before their personal data is written. A request can wait here while their account is deleted. */
export async function lockOpenAccount(transaction, userId) {
  const { deletedAt } = await lockUser(transaction, userId);
  if (deletedAt) throw new RequestError(401, "unauthorized", "This account has been deleted.");
}

export async function listVendorStaffIds({ database }, vendorId) {
  const users = await database.selectFrom("users").select("id").where("vendorId", "=", vendorId).execute();
  return users.map((user) => user.id);
}

export async function listSupportAgentIds({ database }) {
  const users = await database
    .selectFrom("users")
    .select("id")
    .where(sql`'support' = any(roles)`)
    .execute();
  return users.map((user) => user.id);
}

export function checkNoDeletionRequest(user) {
  if (!user.deletionRequestedAt) return;
  throw new RequestError(
    409,
    "deletion_requested",
    "You asked us to delete your data. Withdraw that request in Account to continue.",
  );
}
