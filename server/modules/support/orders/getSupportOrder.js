import { calculateVendorEarnings } from "@kawo/domain";
import { sql } from "kysely";
import { jsonObjectFrom } from "kysely/helpers/postgres";
import { getOrder } from "../../orders/orderQueries.js";
import { createLateReasonExpression } from "../../orders/stallRules.js";
import { selectOpenDisputes } from "../../payments/openDisputes.js";
import { isOrderParty } from "../conflictOfInterest.js";
import { getVoucherLimitKobo } from "../goodwillVouchers.js";
import { selectSupportTickets } from "../tickets/ticketQueries.js";
import { listRefundActions, listSupportActions } from "./allowedActions.js";

function selectParty(eb, table, idColumn) {
  return jsonObjectFrom(eb.selectFrom(table).selectAll().whereRef(`${table}.id`, "=", idColumn));
}

/** SQL subquery: what the vendor earned on the order, less the refunds that it has borne. */
function selectVendorRefundLimit(eb) {
  return eb
    .selectFrom("ledgerEntries")
    .select(sql`greatest(-sum(amount_kobo), 0)`.as("limitKobo"))
    .whereRef("orderId", "=", "orders.id")
    .where("account", "=", "vendor_payable");
}

function getSupportFields({ database, clock }, orderId) {
  return database
    .selectFrom("orders")
    .select((eb) => [
      selectParty(eb, "users", "orders.customerId").as("customer"),
      selectParty(eb, "users", "orders.riderId").as("rider"),
      selectParty(eb, "vendors", "orders.vendorId").as("vendor"),
      selectVendorRefundLimit(eb).as("vendorRefundLimitKobo"),
      eb.exists(selectOpenDisputes(eb).whereRef("orderId", "=", "orders.id")).as("hasOpenDispute"),
      createLateReasonExpression(clock.now()).as("lateReason"),
    ])
    .where("id", "=", orderId)
    .executeTakeFirstOrThrow();
}

async function getOrderHistory({ database }, orderId) {
  const listOrderRows = (table) =>
    database.selectFrom(table).selectAll().where("orderId", "=", orderId).orderBy("createdAt").execute();
  return {
    paymentAttempts: await listOrderRows("paymentAttempts"),
    refunds: await listOrderRows("refunds"),
    events: await database
      .selectFrom("orderEvents")
      .leftJoin("users", "users.id", "orderEvents.actorId")
      .selectAll("orderEvents")
      .select("users.name as actorName")
      .where("orderId", "=", orderId)
      .orderBy("orderEvents.id")
      .execute(),
    tickets: await selectSupportTickets(database).where("orderId", "=", orderId).orderBy("tickets.createdAt").execute(),
  };
}

/** An agent who is a party to the order gets no more of the other parties' numbers than any customer or rider. */
function hidePhoneNumbers({ customer, rider }) {
  return { customer: { ...customer, phone: null }, rider: rider && { ...rider, phone: null } };
}

/** Returns an order with its parties, its history, the limits on what support can pay out, and `actor`'s actions. */
export async function getSupportOrder(context, { orderId, actor }) {
  const row = await getOrder(context, { orderId, actor });
  const supportFields = await getSupportFields(context, orderId);
  const order = {
    ...row,
    ...supportFields,
    ...(await getOrderHistory(context, orderId)),
    hasConflictOfInterest: isOrderParty(actor, row),
    vendorEarningsKobo: calculateVendorEarnings(row).earningsKobo,
    // The bank may yet take a disputed payment back, and the customer would then have it twice.
    refundLimitKobo: supportFields.hasOpenDispute ? 0 : row.paidKobo - row.refundedKobo,
    voucherLimitKobo: await getVoucherLimitKobo(context, { orderId }),
  };
  return {
    ...order,
    ...(order.hasConflictOfInterest && hidePhoneNumbers(order)),
    allowedActions: listSupportActions(order),
    refunds: order.refunds.map((refund) => ({ ...refund, allowedActions: listRefundActions(order, refund) })),
  };
}
