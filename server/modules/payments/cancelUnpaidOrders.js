import { processDueRows } from "../../database/processDueRows.js";
import { abortOrder } from "../orders/abortOrder.js";
import { SYSTEM_ACTOR } from "../orders/actors.js";
import { selectOverdueOrders } from "../orders/orderDeadlines.js";
import { verifyOrderPayments } from "./verifyPayments.js";

const BATCH_SIZE = 20;

function cancelUnpaidOrder(transaction, order) {
  const reason = "We didn't receive the payment in time.";
  return abortOrder(transaction, { orderId: order.id, actor: SYSTEM_ACTOR, action: "cancel", reason });
}

/** Asks Paystack once more about each overdue order, then cancels those that are still unpaid. */
export async function cancelUnpaidOrders(context) {
  const selectDueOrders = (database) => selectOverdueOrders(database, "pending_payment", context.clock.now());
  const orders = await selectDueOrders(context.database).select("id").limit(BATCH_SIZE).execute();
  if (orders.length === 0) return;

  const orderIds = orders.map((order) => order.id);
  await Promise.all(orderIds.map((orderId) => verifyOrderPayments(context, orderId)));
  await processDueRows(context, (database) => selectDueOrders(database).where("id", "in", orderIds), cancelUnpaidOrder);
}
