import { getOrder } from "../orders/orderQueries.js";
import { quoteLines } from "./quoteLines.js";

/** Prices a past order's lines today. Those with a `problem` keep the name that they were ordered under. */
export async function quoteReorder(context, { orderId, actor }) {
  const order = await getOrder(context, { orderId, actor });
  const cartLines = order.lines.map(({ itemId, quantity, options }) => ({
    itemId,
    quantity,
    choiceIds: options.map((option) => option.choiceId),
  }));
  const lines = await quoteLines(context, { vendorId: order.vendorId, lines: cartLines });
  return { lines: lines.map((line, index) => ({ ...line, name: line.name ?? order.lines[index].nameSnapshot })) };
}
