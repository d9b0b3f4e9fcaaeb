import { endDispatch } from "../dispatch/endDispatch.js";
import { openSystemTicket } from "../tickets/openSystemTicket.js";
import { transitionOrder } from "./transitionOrder.js";

/** Ends a picked-up order as undelivered. No money moves until support decides who is paid or refunded. */
export async function failDelivery(transaction, { orderId, actor, reason, isCashRefused }) {
  const changes = { settlementStatus: "due" };
  const order = await transitionOrder(transaction, { orderId, actor, action: "failDelivery", reason, changes });

  if (isCashRefused && order.paymentMethod === "cash") {
    await transaction.database
      .updateTable("users")
      .set({ isCashDisabled: true })
      .where("id", "=", order.customerId)
      .execute();
  }
  await endDispatch(transaction, order);
  await openSystemTicket(transaction, order, {
    subject: "Delivery failed",
    body: `We couldn't deliver order #${order.number}. An agent will look into it and reply here.`,
  });
}
