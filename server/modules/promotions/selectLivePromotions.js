import { sql } from "kysely";

/** SQL subquery: how many orders use the current row of `promotions`. A rejected or cancelled order releases its use. */
export function selectPromotionUseCount(eb) {
  return eb
    .selectFrom("orders")
    .select(sql`count(*)`.as("useCount"))
    .whereRef("orders.promotionId", "=", "promotions.id")
    .where("orders.status", "not in", ["rejected", "cancelled"]);
}

/** Unpaid orders cost nothing, so one customer's may hold only one use of a limited promotion. */
function hasUseLeft(eb, customerId) {
  const unpaidUseCount = selectPromotionUseCount(eb)
    .where("orders.customerId", "=", customerId)
    .where("orders.status", "=", "pending_payment");
  return eb("maxUseCount", ">", selectPromotionUseCount(eb)).and(unpaidUseCount, "=", 0);
}

/** Selects the promotions that are running at `now` and that `customerId` may still use. */
export function selectLivePromotions(database, { customerId, now }) {
  return database
    .selectFrom("promotions")
    .select(["promotions.id", "code", "type", "value", "minSubtotalKobo"])
    .where("active", "=", true)
    .where("startsAt", "<=", now)
    .where((eb) => eb("endsAt", "is", null).or("endsAt", ">", now))
    .where((eb) => eb("maxUseCount", "is", null).or(hasUseLeft(eb, customerId)))
    .where((eb) =>
      eb("maxUsesPerCustomer", "is", null).or(
        "maxUsesPerCustomer",
        ">",
        selectPromotionUseCount(eb).where("orders.customerId", "=", customerId),
      ),
    )
    .orderBy("promotions.createdAt", "desc");
}
