import { RequestError } from "../../http/errors.js";

export function isOrderParty(actor, { customerId, riderId, vendorId }) {
  return actor.userId === customerId || actor.userId === riderId || actor.vendorId === vendorId;
}

/** `ticket` has its order's `customerId`, `riderId` and `vendorId`, and `userVendorId` when a vendor opened it. */
export function isTicketParty(actor, ticket) {
  if (actor.userId === ticket.userId) return true;
  if (ticket.userVendorId !== null && actor.vendorId === ticket.userVendorId) return true;
  return ticket.orderId !== null && isOrderParty(actor, ticket);
}

export function checkNoConflictOfInterest({ hasConflictOfInterest }) {
  if (!hasConflictOfInterest) return;
  throw new RequestError(403, "conflict_of_interest", "You are involved in this, so another agent must handle it.");
}
