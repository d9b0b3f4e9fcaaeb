import { sql } from "kysely";
import { RequestError } from "../../http/errors.js";
import { lockOrder } from "../orders/orderRows.js";

export async function reviewOrder(transaction, { orderId, actor, rating, comment }) {
  const { database, clock } = transaction;
  const { status, vendorId, customerId } = await lockOrder(transaction, orderId, actor);
  if (status !== "delivered") throw new RequestError(409, "not_delivered", "You can rate an order once it arrives.");
  if (vendorId === actor.vendorId) throw new RequestError(403, "own_vendor", "You can't rate your own shop.");

  const review = await database
    .insertInto("reviews")
    .values({ orderId, vendorId, customerId, rating, comment, createdAt: clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirst();
  if (!review) throw new RequestError(409, "already_rated", "You have already rated this order.");

  await database
    .updateTable("vendors")
    .set({ ratingSum: sql`rating_sum + ${rating}`, ratingCount: sql`rating_count + 1` })
    .where("id", "=", vendorId)
    .execute();
}
