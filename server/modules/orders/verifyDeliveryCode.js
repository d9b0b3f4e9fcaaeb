import { runInTransaction } from "../../database/runInTransaction.js";
import { RequestError } from "../../http/errors.js";
import { openSystemTicket } from "../tickets/openSystemTicket.js";
import { checkActionAllowed, MAX_WRONG_CODE_COUNT } from "./orderActions.js";
import { addOrderEvent, lockOrder, updateOrder } from "./orderRows.js";

function createCodeLockedError() {
  return new RequestError(409, "code_locked", "Too many wrong codes. Support has been told and can unlock it.");
}

async function recordWrongCode(transaction, order, actor) {
  const wrongCodeCount = order.wrongCodeCount + 1;
  await updateOrder(transaction, order.id, { wrongCodeCount });

  const remainingCount = MAX_WRONG_CODE_COUNT - wrongCodeCount;
  if (remainingCount > 0) {
    const message = `That code is wrong. You have ${remainingCount} more ${remainingCount === 1 ? "try" : "tries"}.`;
    return new RequestError(409, "wrong_code", message);
  }

  await addOrderEvent(transaction, { orderId: order.id, type: "code_locked", actor });
  await openSystemTicket(transaction, order, {
    role: "rider",
    subject: "Delivery code locked",
    body: `The code for order #${order.number} was entered wrongly ${MAX_WRONG_CODE_COUNT} times. Keep the order with you until we reply.`,
  });
  return createCodeLockedError();
}

/** Throws unless `deliveryCode` is the order's. Uses its own transaction, because a wrong entry must be counted. */
export async function verifyDeliveryCode(context, { orderId, actor, deliveryCode }) {
  const error = await runInTransaction(context, async (transaction) => {
    const order = await lockOrder(transaction, orderId, actor);
    // A repeated request goes on to be answered from its Idempotency-Key.
    if (order.status === "delivered") return null;
    checkActionAllowed(order, actor, "deliver");
    if (order.wrongCodeCount >= MAX_WRONG_CODE_COUNT) return createCodeLockedError();
    return deliveryCode === order.deliveryCode ? null : recordWrongCode(transaction, order, actor);
  });
  if (error) throw error;
}
