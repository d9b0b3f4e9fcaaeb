import { RequestError } from "../../http/errors.js";
import { lockOrder, updateOrder } from "./orderRows.js";

export async function setOrderFavourite(transaction, { orderId, actor, isFavourite }) {
  const order = await lockOrder(transaction, orderId, actor);
  if (!order.endedAt) throw new RequestError(409, "order_active", "You can save an order once it has ended.");
  await updateOrder(transaction, orderId, { isFavourite });
}
