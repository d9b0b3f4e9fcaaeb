import { VENDOR_ACCEPT_TIMEOUT_MINUTES } from "@kawo/domain";
import { processDueRows } from "../../database/processDueRows.js";
import { recordAcceptanceTimeout } from "../store/acceptanceTimeouts.js";
import { abortOrder } from "./abortOrder.js";
import { SYSTEM_ACTOR } from "./actors.js";
import { NO_RIDER_TIMEOUT_MINUTES, selectOverdueOrders } from "./orderDeadlines.js";

async function rejectUnacceptedOrder(transaction, order) {
  const reason = `The vendor didn't answer within ${VENDOR_ACCEPT_TIMEOUT_MINUTES} minutes.`;
  await abortOrder(transaction, { orderId: order.id, actor: SYSTEM_ACTOR, action: "reject", reason });
  await recordAcceptanceTimeout(transaction, order.vendorId);
}

export function rejectUnacceptedOrders(context) {
  const selectDueOrders = (database) => selectOverdueOrders(database, "placed", context.clock.now());
  return processDueRows(context, selectDueOrders, rejectUnacceptedOrder);
}

function cancelRiderlessOrder(transaction, order) {
  const reason = `We couldn't find a rider within ${NO_RIDER_TIMEOUT_MINUTES} minutes.`;
  return abortOrder(transaction, { orderId: order.id, actor: SYSTEM_ACTOR, action: "cancel", reason });
}

export function cancelRiderlessOrders(context) {
  const selectDueOrders = (database) => selectOverdueOrders(database, "ready", context.clock.now());
  return processDueRows(context, selectDueOrders, cancelRiderlessOrder);
}
