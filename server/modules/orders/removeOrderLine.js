import { calculateOrderTotals, calculateSubtotalKobo, formatNaira } from "@kawo/domain";
import { createNotFoundError } from "../../http/errors.js";
import { refundOverpayment } from "../payments/createRefund.js";
import { abortOrder } from "./abortOrder.js";
import { checkActionAllowed } from "./orderActions.js";
import { addOrderEvent, lockOrder, updateOrder } from "./orderRows.js";
import { publishOrderChange } from "./publishOrderChange.js";

/**
 * Removes an unavailable line and recalculates with the same discount terms and no minimums.
 * Removing the last line ends the order.
 */
export async function removeOrderLine(transaction, { orderId, actor, lineId }) {
  const { database } = transaction;
  const previousOrder = await lockOrder(transaction, orderId, actor);
  checkActionAllowed(previousOrder, actor, "removeLine");

  const lines = await database
    .selectFrom("orderLines")
    .selectAll()
    .where("orderId", "=", orderId)
    .where("isRemoved", "=", false)
    .execute();
  const removedLine = lines.find((line) => line.id === lineId);
  if (!removedLine) throw createNotFoundError("item on this order");
  const title = `${removedLine.nameSnapshot} is unavailable`;

  if (lines.length === 1) {
    const action = previousOrder.status === "placed" ? "reject" : "cancel";
    await abortOrder(transaction, { orderId, actor, action, reason: `${title}.` });
    return;
  }

  await database.updateTable("orderLines").set({ isRemoved: true }).where("id", "=", lineId).execute();
  const subtotalKobo = calculateSubtotalKobo(lines.filter((line) => line !== removedLine));
  const order = await updateOrder(transaction, orderId, calculateOrderTotals({ ...previousOrder, subtotalKobo }));
  await refundOverpayment(transaction, order);

  await addOrderEvent(transaction, { orderId, type: "line_removed", actor, note: removedLine.nameSnapshot });
  await publishOrderChange(transaction, order, {
    customer: { title, body: `It was removed from your order. The total is now ${formatNaira(order.totalKobo)}.` },
  });
}
