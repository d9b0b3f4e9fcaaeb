export const SYSTEM_ACTOR = { role: "system" };

/** An actor is a user acting on an order in one role. The route's access rule has checked that they hold it. */
export function createActor(role, user) {
  return { role, userId: user.id, vendorId: user.vendorId };
}

/** Limits a query on `orders` to those that `actor` may see. */
export function restrictToActor(query, { role, userId, vendorId }) {
  if (role === "customer") return query.where("orders.customerId", "=", userId);
  if (role === "rider") return query.where("orders.riderId", "=", userId);
  if (role === "vendor") return query.where("orders.vendorId", "=", vendorId).where("orders.placedAt", "is not", null);
  if (role === "support" || role === "system") return query;
  throw new Error(`Unknown actor role: ${role}`);
}
