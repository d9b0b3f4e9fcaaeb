import { sql } from "kysely";
import { listWeekDays, selectEntriesDuringDays, sumCreditsByDay } from "../ledger/dailyTotals.js";

const BEST_SELLER_COUNT = 10;

function listBestSellers({ database }, saleFilter) {
  return database
    .selectFrom("orderLines")
    .leftJoin("items", "items.id", "orderLines.itemId")
    .select([
      "itemId",
      // A deleted item keeps the name that it was sold under.
      sql`coalesce(items.name, max(name_snapshot))`.as("name"),
      sql`sum(quantity)`.as("soldCount"),
      sql`sum(quantity * unit_price_kobo)`.as("salesKobo"),
    ])
    .where("orderId", "in", selectEntriesDuringDays(database, saleFilter).select("orderId"))
    .where("isRemoved", "=", false)
    .groupBy(["itemId", "items.name"])
    .orderBy("soldCount", "desc")
    .orderBy("salesKobo", "desc")
    .orderBy("itemId")
    .limit(BEST_SELLER_COUNT)
    .execute();
}

/** Returns seven days of sales. They are read from the ledger's sale entries, so they agree with the statement. */
export async function getSales(context, { vendorId, weekOffset }) {
  const days = listWeekDays(context.clock.now(), weekOffset);
  const saleFilter = { partnerId: vendorId, account: "vendor_payable", kind: "sale", days };
  const [totals, bestSellers] = await Promise.all([
    sumCreditsByDay(context, saleFilter),
    listBestSellers(context, saleFilter),
  ]);
  return {
    days: totals.map(({ day, entryCount, creditKobo }) => ({ day, orderCount: entryCount, salesKobo: creditKobo })),
    bestSellers,
  };
}
