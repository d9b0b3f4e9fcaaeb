import { notifyUsers } from "../../realtime/notifyUsers.js";
import { publishAccountChange } from "../accounts/publishAccountChange.js";
import { listVendorStaffIds } from "../accounts/userQueries.js";

/** Shows `{ title, body }` to an approved rider or to a vendor's staff, and makes their apps refetch. */
export async function notifyPartner(transaction, partner, notification) {
  const userIds = partner.type === "vendor" ? await listVendorStaffIds(transaction, partner.id) : [partner.userId];
  publishAccountChange(transaction, userIds);
  notifyUsers(transaction, userIds, { ...notification, role: partner.type });
}
