import { sql } from "kysely";
import { revokeSessions } from "../accounts/sessions.js";
import { getUser, lockUser } from "../accounts/userQueries.js";
import { getUserPartners } from "../partners/partnerRows.js";
import { closeRider, closeVendor } from "./closePartners.js";
import { resolveUserTickets } from "./deletionTickets.js";
import { eraseFreeText } from "./eraseFreeText.js";
import { eraseLocations } from "./eraseLocations.js";
import { loadDetailPatterns } from "./loadDetailPatterns.js";
import { endOpenOrders, lockUserOrders } from "./userOrders.js";

const ANONYMOUS_USER = {
  authId: null,
  email: null,
  name: "Anonymous",
  phone: null,
  roles: ["customer"],
  activeRole: "customer",
  vendorId: null,
};

/** Returns false when another process is deleting the user, or has done so. Their row cannot be locked this early. */
async function claimDeletion(transaction, userId) {
  const { isLocked } = await transaction.database
    .selectNoFrom(sql`pg_try_advisory_xact_lock(hashtextextended(${`deletion:${userId}`}, 0))`.as("isLocked"))
    .executeTakeFirstOrThrow();
  return isLocked && !(await getUser(transaction, userId)).deletedAt;
}

/** Paystack's checkout page shows the payer's email. */
async function eraseCheckoutUrls({ database }, userId) {
  await database
    .updateTable("paymentAttempts")
    .set({ authorizationUrl: null })
    .where("orderId", "in", database.selectFrom("orders").select("id").where("customerId", "=", userId))
    .execute();
}

/** Erases a user's personal data. The user's row, their orders' amounts and the ledger stay. */
export async function deleteAccount(transaction, userId) {
  const { database, clock } = transaction;
  if (!(await claimDeletion(transaction, userId))) return;

  const { vendor, rider } = await getUserPartners(transaction, userId);
  const partners = [vendor, rider].filter(Boolean);
  const patterns = await loadDetailPatterns(transaction, { userId, partners });

  const orderIds = await lockUserOrders(transaction, { userId, contactPattern: patterns.contactPattern });
  const user = await lockUser(transaction, userId);
  // A withdrawal in the last moment of its period may have committed since the user was listed.
  if (!user.deletionRequestedAt) return;

  await endOpenOrders(transaction, userId);
  await eraseFreeText(transaction, { userId, orderIds, partnerIds: partners.map((partner) => partner.id) }, patterns);
  await eraseLocations(transaction, userId);
  await eraseCheckoutUrls(transaction, userId);
  await resolveUserTickets(transaction, userId);
  if (rider) await closeRider(transaction, rider);
  if (vendor) await closeVendor(transaction, vendor);

  await revokeSessions(transaction, "userId", "=", userId);
  await database.deleteFrom("idempotencyKeys").where("userId", "=", userId).execute();
  await database
    .updateTable("users")
    .set({ ...ANONYMOUS_USER, deletedAt: clock.now() })
    .where("id", "=", userId)
    .execute();
}
