import { abortOrder } from "../orders/abortOrder.js";
import { failDelivery } from "../orders/failDelivery.js";
import { matchOrderParty } from "./deletionBlockers.js";

// Only support can end an order from every status. No agent is involved, so there is no userId.
const DELETION_ACTOR = { role: "support" };

/** Locks the orders that a user is a party to, has acted on or is quoted in, and returns their ids. */
export async function lockUserOrders({ database }, { userId, contactPattern }) {
  const orderIds = database
    .selectFrom("orders")
    .select("id")
    .where(matchOrderParty(userId))
    .union(database.selectFrom("orderEvents").select("orderId").where("actorId", "=", userId))
    .union(
      database
        .selectFrom("orders")
        .select("id")
        .where((eb) => eb("deliveryNote", "~*", contactPattern).or("statusReason", "~*", contactPattern)),
    );
  const orders = await database
    .selectFrom("orders")
    .select("id")
    .where("id", "in", orderIds)
    .orderBy("id")
    .forNoKeyUpdate()
    .execute();
  return orders.map((order) => order.id);
}

/** Cancels and refunds the user's open orders. One that has been picked up ends as a failed delivery. */
export async function endOpenOrders(transaction, userId) {
  const orders = await transaction.database
    .selectFrom("orders")
    .select(["id", "status"])
    .where(matchOrderParty(userId))
    .where("endedAt", "is", null)
    .execute();

  for (const order of orders) {
    const transition = { orderId: order.id, actor: DELETION_ACTOR, reason: "An account on this order was closed." };
    if (order.status === "picked_up") await failDelivery(transaction, transition);
    else await abortOrder(transaction, { ...transition, action: "cancel" });
  }
}
