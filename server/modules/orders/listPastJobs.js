import { sql } from "kysely";
import { listOrders } from "./orderQueries.js";

/** Lists a page of a rider's ended jobs with `earnedKobo` from the ledger, which is 0 for a job that was not paid. */
export async function listPastJobs(context, { actor, cursor }) {
  const { rows, nextCursor } = await listOrders(context, { actor, state: "past", cursor });
  const entries = await context.database
    .selectFrom("ledgerEntries")
    .select(["orderId", "amountKobo"])
    .where("orderId", "=", sql`any(${rows.map((order) => order.id)})`)
    .where("kind", "=", "rider_pay")
    .execute();
  const earningsByOrderId = new Map(entries.map((entry) => [entry.orderId, -entry.amountKobo]));
  return { rows: rows.map((order) => ({ ...order, earnedKobo: earningsByOrderId.get(order.id) ?? 0 })), nextCursor };
}
