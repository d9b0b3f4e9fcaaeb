import { sql } from "kysely";
import { fetchPage } from "../../../database/fetchPage.js";
import { createLateReasonExpression } from "../../orders/stallRules.js";
import { parseSearchQuery } from "../parseSearchQuery.js";

function selectBlockedRefunds(queryCreator) {
  return queryCreator
    .selectFrom("refunds")
    .select("refunds.orderId as id")
    .where("refunds.status", "in", ["failed", "needs_attention"]);
}

/** For each state of the list, selects the ids of its orders. */
const ID_SELECTORS = {
  live: (database) => database.selectFrom("orders").select("id").where("endedAt", "is", null),
  unsettled: (database) =>
    database
      .selectFrom("orders")
      .select("id")
      .where("settlementStatus", "=", "due")
      .union(selectBlockedRefunds(database)),
};

function selectOrderSummaries({ database, clock }) {
  const lateReason = createLateReasonExpression(clock.now());
  return database
    .selectFrom("orders")
    .select(["id", "number", "status", "totalKobo", "refundedKobo", "settlementStatus", "createdAt", "endedAt"])
    .select([lateReason.as("lateReason"), sql`${lateReason} is null`.as("isOnTime")])
    .select((eb) => [
      eb.selectFrom("vendors").select("name").whereRef("vendors.id", "=", "orders.vendorId").as("vendorName"),
      eb.selectFrom("users").select("name").whereRef("users.id", "=", "orders.customerId").as("customerName"),
      eb.exists(selectBlockedRefunds(eb).whereRef("refunds.orderId", "=", "orders.id")).as("hasBlockedRefund"),
    ]);
}

async function countOrders(database, state) {
  const { orderCount } = await database
    .selectFrom(ID_SELECTORS[state](database).as("ids"))
    .select(sql`count(*)`.as("orderCount"))
    .executeTakeFirstOrThrow();
  return orderCount;
}

/** Lists a page of "live" orders, or of "unsettled" ones whose money waits for support: late first, then oldest. */
export async function listSupportOrders(context, { state, cursor }) {
  const { database } = context;
  const orders = selectOrderSummaries(context).where("id", "in", ID_SELECTORS[state](database));
  const page = await fetchPage(database, orders, {
    sortKeys: ["isOnTime", "createdAt", "id"],
    direction: "asc",
    cursor,
  });
  const counts = { live: await countOrders(database, "live"), unsettled: await countOrders(database, "unsettled") };
  return { ...page, counts };
}

function listNewestOrders(context, condition, cursor) {
  const orders = selectOrderSummaries(context).where(condition);
  return fetchPage(context.database, orders, { sortKeys: ["createdAt", "id"], cursor });
}

export function listCustomerOrders(context, { customerId, cursor }) {
  return listNewestOrders(context, sql`customer_id = ${customerId}`, cursor);
}

/** An order number finds that order. A phone number finds a customer's orders and a rider's current job. */
export async function searchOrders(context, { query, cursor }) {
  const { phone, orderNumber } = parseSearchQuery(query);
  if (!phone) return listNewestOrders(context, sql`number = ${orderNumber}`, cursor);

  // With a subquery in place of these ids, PostgreSQL would scan every order.
  const users = await context.database.selectFrom("users").select("id").where("phone", "=", phone).execute();
  const userIds = users.map((user) => user.id);
  const condition = sql`(customer_id = any(${userIds}) or (rider_id = any(${userIds}) and ended_at is null))`;
  return listNewestOrders(context, condition, cursor);
}
