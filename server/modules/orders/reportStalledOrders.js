import { subMinutes } from "date-fns/subMinutes";
import { sql } from "kysely";
import { processDueRows } from "../../database/processDueRows.js";
import { openSystemTicket } from "../tickets/openSystemTicket.js";
import { SYSTEM_ACTOR } from "./actors.js";
import { addOrderEvent, updateOrder } from "./orderRows.js";

/** The ways in which an active order is late. `createCondition(now)` gives an SQL condition on `orders`. */
const STALL_RULES = [
  {
    eventType: "stalled_without_rider",
    createCondition: (now) => sql`(orders.rider_id is null and orders.ready_at <= ${subMinutes(now, 10)})`,
    subject: "No rider after 10 minutes",
    problem: "is ready, but we haven't found a rider yet",
  },
  {
    eventType: "stalled_before_pickup",
    createCondition: (now) => sql`(orders.picked_up_at is null and orders.prep_deadline_at <= ${subMinutes(now, 20)})`,
    subject: "Pickup is 20 minutes late",
    problem: "should have been picked up by now",
  },
  {
    eventType: "stalled_after_pickup",
    createCondition: (now) => sql`(orders.picked_up_at <= ${subMinutes(now, 90)})`,
    subject: "Not delivered after 90 minutes",
    problem: "should have reached you by now",
  },
];

function selectUnreportedOrders(database, rule, now) {
  return database
    .selectFrom("orders")
    .where("endedAt", "is", null)
    .where(rule.createCondition(now))
    .where(sql`not ${rule.eventType} = any(reported_stalls)`);
}

async function reportStalledOrder(transaction, order, rule) {
  await updateOrder(transaction, order.id, { reportedStalls: [...order.reportedStalls, rule.eventType] });
  await addOrderEvent(transaction, { orderId: order.id, type: rule.eventType, actor: SYSTEM_ACTOR });
  await openSystemTicket(transaction, order, {
    subject: rule.subject,
    body: `Order #${order.number} ${rule.problem}. We're sorry, and our team is on it.`,
  });
}

/** Opens a ticket, once for each rule, when an order is late. */
export async function reportStalledOrders(context) {
  for (const rule of STALL_RULES) {
    await processDueRows(
      context,
      (database) => selectUnreportedOrders(database, rule, context.clock.now()),
      (transaction, order) => reportStalledOrder(transaction, order, rule),
    );
  }
}
