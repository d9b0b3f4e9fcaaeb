import { sql } from "kysely";
import { notifyUsers } from "../../realtime/notifyUsers.js";
import { listVendorStaffIds } from "../accounts/userQueries.js";

const MAX_CONSECUTIVE_TIMEOUT_COUNT = 2;

export function isClosedByTimeouts(vendor) {
  return !vendor.isOpenOverride && vendor.consecutiveTimeoutCount >= MAX_CONSECUTIVE_TIMEOUT_COUNT;
}

/** Counts an unanswered order, and turns on "closed now" at the second in a row. */
export async function recordAcceptanceTimeout(transaction, vendorId) {
  const { consecutiveTimeoutCount } = await transaction.database
    .updateTable("vendors")
    .set({
      consecutiveTimeoutCount: sql`consecutive_timeout_count + 1`,
      isOpenOverride: sql`is_open_override and consecutive_timeout_count + 1 < ${MAX_CONSECUTIVE_TIMEOUT_COUNT}`,
    })
    .where("id", "=", vendorId)
    .returning("consecutiveTimeoutCount")
    .executeTakeFirstOrThrow();
  if (consecutiveTimeoutCount !== MAX_CONSECUTIVE_TIMEOUT_COUNT) return;

  notifyUsers(transaction, await listVendorStaffIds(transaction, vendorId), {
    role: "vendor",
    title: "Your shop is now closed",
    body: "Two orders in a row were not answered. Open it again when you are ready.",
  });
}

export async function resetAcceptanceTimeouts({ database }, vendorId) {
  await database
    .updateTable("vendors")
    .set({ consecutiveTimeoutCount: 0 })
    .where("id", "=", vendorId)
    .where("isOpenOverride", "=", true)
    .where("consecutiveTimeoutCount", ">", 0)
    .execute();
}
