import { sql } from "kysely";

/** SQL condition on `orders`: `userId`, a value or an expression, is its customer, its rider or its vendor's owner. */
export function matchOrderParty(userId) {
  return sql`(
    orders.customer_id = ${userId} or orders.rider_id = ${userId}
    or orders.vendor_id = (select id from vendors where owner_id = ${userId})
  )`;
}

/** What delays a deletion, as SQL conditions on `users`. A rider's balance is net of the cash that they hold. */
const BLOCKER_CONDITIONS = {
  order: sql`exists (
    select from orders
    where ${matchOrderParty(sql.ref("users.id"))} and (ended_at is null or settlement_status = 'due')
  )`,
  refund: sql`exists (
    select from refunds join orders on orders.id = refunds.order_id
    where orders.customer_id = users.id and refunds.status <> 'processed'
  )`,
  balance: sql`exists (
    select from ledger_totals
    where partner_id in (users.id, (select id from vendors where owner_id = users.id))
    group by partner_id having sum(amount_kobo) <> 0
  )`,
};

export const BLOCKER_NAMES = Object.keys(BLOCKER_CONDITIONS);
export const HAS_BLOCKER = sql`(${sql.join(Object.values(BLOCKER_CONDITIONS), sql` or `)})`;

export async function listDeletionBlockers({ database }, userId) {
  const row = await database
    .selectFrom("users")
    .select(BLOCKER_NAMES.map((name) => BLOCKER_CONDITIONS[name].as(name)))
    .where("id", "=", userId)
    .executeTakeFirstOrThrow();
  return BLOCKER_NAMES.filter((name) => row[name]);
}
