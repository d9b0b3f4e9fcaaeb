import { runInTransaction } from "../../database/runInTransaction.js";
import { createNotFoundError, RequestError } from "../../http/errors.js";
import { notifyUsers } from "../../realtime/notifyUsers.js";
import { revokeRole } from "../accounts/changeRoles.js";
import { getVendor } from "../vendors/vendorQueries.js";

async function revokeMembership(transaction, { vendorId, userId }) {
  const member = await transaction.database
    .selectFrom("users")
    .select("name")
    .where("id", "=", userId)
    .where("vendorId", "=", vendorId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError("staff member"));
  const vendor = await getVendor(transaction, vendorId);
  if (vendor.ownerId === userId) {
    throw new RequestError(409, "owner_cannot_leave", "The owner can't leave the shop. Contact support to close it.");
  }
  await revokeRole(transaction, { userId, role: "vendor" });
  return { member, vendor };
}

export function removeStaffMember(context, { vendorId, userId }) {
  return runInTransaction(context, async (transaction) => {
    const { vendor } = await revokeMembership(transaction, { vendorId, userId });
    notifyUsers(transaction, [userId], {
      role: "customer",
      title: `${vendor.name} removed you from its staff`,
      body: "You can still order with your account.",
    });
  });
}

export function leaveVendor(context, { vendorId, userId }) {
  return runInTransaction(context, async (transaction) => {
    const { member, vendor } = await revokeMembership(transaction, { vendorId, userId });
    notifyUsers(transaction, [vendor.ownerId], {
      role: "vendor",
      title: `${member.name} left your shop`,
      body: "They no longer see your orders.",
    });
  });
}
