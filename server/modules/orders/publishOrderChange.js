import { notifyUsers } from "../../realtime/notifyUsers.js";
import { listVendorStaffIds } from "../accounts/userQueries.js";

/**
 * Tells everyone on an order to refetch it. `notifications` maps a role to the `{ title, body }` that it is shown.
 */
export async function publishOrderChange(transaction, order, notifications = {}) {
  const userIdsByRole = {
    customer: [order.customerId],
    vendor: order.placedAt ? await listVendorStaffIds(transaction, order.vendorId) : [],
    rider: order.riderId ? [order.riderId] : [],
  };
  transaction.realtime.emitToUsers(Object.values(userIdsByRole).flat(), "order:status", {
    orderId: order.id,
    status: order.status,
  });
  for (const [role, notification] of Object.entries(notifications)) {
    notifyUsers(transaction, userIdsByRole[role], { ...notification, role, orderId: order.id });
  }
}
