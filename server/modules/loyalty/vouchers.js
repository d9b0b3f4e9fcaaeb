import { VOUCHER_LIFETIME_DAYS } from "@kawo/domain";
import { addDays } from "date-fns/addDays";

export function issueVoucher({ database, clock }, { userId, type, value }) {
  const now = clock.now();
  return database
    .insertInto("vouchers")
    .values({ userId, type, value, expiresAt: addDays(now, VOUCHER_LIFETIME_DAYS), createdAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function selectUsableVouchers({ database, clock }, userId) {
  return database
    .selectFrom("vouchers")
    .selectAll()
    .where("userId", "=", userId)
    .where("usedOrderId", "is", null)
    .where("expiresAt", ">", clock.now())
    .orderBy("expiresAt");
}

/** The caller holds the owner's lock and has found the voucher usable under it. */
export async function spendVoucher({ database }, { voucherId, orderId }) {
  await database.updateTable("vouchers").set({ usedOrderId: orderId }).where("id", "=", voucherId).execute();
}

export async function releaseVoucher({ database }, orderId) {
  await database.updateTable("vouchers").set({ usedOrderId: null }).where("usedOrderId", "=", orderId).execute();
}
