import { createNotFoundError, RequestError } from "../../http/errors.js";
import { getUser } from "../accounts/userQueries.js";
import { SYSTEM_ACTOR } from "../orders/actors.js";
import { lockOrder } from "../orders/orderRows.js";
import { deleteCallRoutes } from "./callRoutes.js";

function createUnavailableError() {
  return new RequestError(409, "call_unavailable", "We can't connect a call right now. Support can pass on a message.");
}

/** Stores both directions. Returns false when either phone already uses `proxyNumber` for another order. */
async function reserveProxyNumber(transaction, { orderId, proxyNumber, customerPhone, riderPhone }) {
  await deleteCallRoutes(transaction, orderId);
  const routes = await transaction.database
    .insertInto("callRoutes")
    .values([
      { orderId, proxyNumber, callerPhone: customerPhone, calleePhone: riderPhone },
      { orderId, proxyNumber, callerPhone: riderPhone, calleePhone: customerPhone },
    ])
    .onConflict((conflict) => conflict.doNothing())
    .returning("orderId")
    .execute();
  return routes.length === 2;
}

/** Returns the number through which an active order's customer and rider reach each other. */
export async function allocateProxyNumber(transaction, { orderId, userId }) {
  const order = await lockOrder(transaction, orderId, SYSTEM_ACTOR);
  if (userId !== order.customerId && userId !== order.riderId) throw createNotFoundError("order");
  if (!order.riderId || order.endedAt) throw createUnavailableError();

  const { phone: customerPhone } = await getUser(transaction, order.customerId);
  const { phone: riderPhone } = await getUser(transaction, order.riderId);
  const currentRoute = await transaction.database
    .selectFrom("callRoutes")
    .select("proxyNumber")
    .where((eb) => eb.and({ orderId, callerPhone: customerPhone, calleePhone: riderPhone }))
    .executeTakeFirst();
  if (currentRoute) return currentRoute.proxyNumber;

  for (const proxyNumber of transaction.config.callProxyNumbers) {
    if (await reserveProxyNumber(transaction, { orderId, proxyNumber, customerPhone, riderPhone })) return proxyNumber;
  }
  throw createUnavailableError();
}
