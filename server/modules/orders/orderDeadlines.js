import { VENDOR_ACCEPT_TIMEOUT_MINUTES } from "@kawo/domain";
import { addMinutes } from "date-fns/addMinutes";

const PAYMENT_TIMEOUT_MINUTES = 35;
export const NO_RIDER_TIMEOUT_MINUTES = 30;

/** Returns the order's `deadlineAt`, counted from `now`, or null when no timeout applies to it. */
export function calculateOrderDeadline({ status, riderId }, now) {
  if (status === "pending_payment") return addMinutes(now, PAYMENT_TIMEOUT_MINUTES);
  if (status === "placed") return addMinutes(now, VENDOR_ACCEPT_TIMEOUT_MINUTES);
  if (status === "ready" && !riderId) return addMinutes(now, NO_RIDER_TIMEOUT_MINUTES);
  return null;
}

export function selectOverdueOrders(database, status, now) {
  return database.selectFrom("orders").where("deadlineAt", "<=", now).where("status", "=", status);
}
