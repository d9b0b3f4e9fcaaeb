import { runInTransaction } from "../../database/runInTransaction.js";
import { RequestError } from "../../http/errors.js";
import { getUser, lockOpenAccount } from "./userQueries.js";

export async function updateProfile(context, { userId, name, phone }) {
  await runInTransaction(context, async (transaction) => {
    await lockOpenAccount(transaction, userId);
    await transaction.database.updateTable("users").set({ name, phone }).where("id", "=", userId).execute();
  });
  return getUser(context, userId);
}

export async function switchActiveRole(context, { user, role }) {
  if (!user.roles.includes(role)) throw new RequestError(403, "forbidden", "Your account doesn't have that role.");
  await context.database.updateTable("users").set({ activeRole: role }).where("id", "=", user.id).execute();
  return getUser(context, user.id);
}
