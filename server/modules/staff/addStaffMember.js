import { runInTransaction } from "../../database/runInTransaction.js";
import { RequestError } from "../../http/errors.js";
import { notifyUsers } from "../../realtime/notifyUsers.js";
import { grantRole } from "../accounts/changeRoles.js";
import { listVendorStaffIds } from "../accounts/userQueries.js";
import { lockStore } from "../store/lockStore.js";

// Includes the owner.
const MAX_STAFF_COUNT = 30;

async function lockUserByEmail({ database }, email) {
  // Users are keyed by Google's id, so a reassigned address can match two. The newest is its current holder.
  const user = await database
    .selectFrom("users")
    .selectAll()
    .where("email", "=", email)
    .orderBy("createdAt", "desc")
    .limit(1)
    .forNoKeyUpdate()
    .executeTakeFirst();
  // An agent cannot act on their own shop, so adding one would shield the shop from them.
  if (user?.phone && !user.deletionRequestedAt && !user.roles.includes("support")) return user;
  throw new RequestError(404, "account_not_found", "No Kawo account uses that email. Ask them to sign up first.");
}

async function checkUserHasNoVendor({ database }, { user, vendorId }) {
  if (user.vendorId === vendorId) throw new RequestError(409, "already_staff", "They already work in your shop.");
  if (user.vendorId) {
    throw new RequestError(409, "has_other_vendor", "They belong to another shop. They need to leave it first.");
  }
  const application = await database
    .selectFrom("vendors")
    .select("id")
    .where("ownerId", "=", user.id)
    .where("status", "=", "pending")
    .executeTakeFirst();
  if (application) throw new RequestError(409, "has_other_vendor", "They have applied to open a shop of their own.");
}

export function addStaffMember(context, { vendorId, email }) {
  return runInTransaction(context, async (transaction) => {
    const user = await lockUserByEmail(transaction, email);
    await checkUserHasNoVendor(transaction, { user, vendorId });

    const vendor = await lockStore(transaction, vendorId);
    const staffIds = await listVendorStaffIds(transaction, vendorId);
    if (staffIds.length >= MAX_STAFF_COUNT) {
      throw new RequestError(409, "too_many_staff", `A shop can have ${MAX_STAFF_COUNT} people. Remove someone first.`);
    }

    await grantRole(transaction, { userId: user.id, role: "vendor", vendorId });
    notifyUsers(transaction, [user.id], {
      role: "vendor",
      title: `${vendor.name} added you as staff`,
      body: "Switch to Vendor in Account to take its orders.",
    });
  });
}
