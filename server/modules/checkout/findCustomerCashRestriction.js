import { findCashRestriction } from "@kawo/domain";
import { sql } from "kysely";

/** Returns why `customer` cannot pay `totalKobo` in cash for one more order, or null. */
export async function findCustomerCashRestriction({ database }, customer, totalKobo) {
  const { openCashOrderCount } = await database
    .selectFrom("orders")
    .select(sql`count(*)`.as("openCashOrderCount"))
    .where("customerId", "=", customer.id)
    .where("endedAt", "is", null)
    .where("paymentMethod", "=", "cash")
    .executeTakeFirstOrThrow();
  return findCashRestriction({ totalKobo, openCashOrderCount, isCashDisabled: customer.isCashDisabled });
}
