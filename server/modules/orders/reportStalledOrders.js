import { sql } from "kysely";
import { processDueRows } from "../../database/processDueRows.js";
import { openSystemTicket } from "../tickets/openSystemTicket.js";
import { SYSTEM_ACTOR } from "./actors.js";
import { addOrderEvent, updateOrder } from "./orderRows.js";
import { STALL_RULES } from "./stallRules.js";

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
