import { selectUsers } from "../accounts/userQueries.js";

/** Lists a vendor's users: the owner, then the others by name. */
export function listStaff({ database }, vendorId) {
  return selectUsers(database)
    .where("users.vendorId", "=", vendorId)
    .orderBy("isVendorOwner", "desc")
    .orderBy("users.name")
    .execute();
}
