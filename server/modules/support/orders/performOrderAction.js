import { addAuditEntry } from "../../audit/auditEntries.js";
import { lockOrder } from "../../orders/orderRows.js";
import { checkSupportActionAllowed } from "./allowedActions.js";
import { getSupportOrder } from "./getSupportOrder.js";

/**
 * Runs an entry of `ORDER_ACTIONS`: locks the order, checks that the agent may act, acts, and audits.
 * `run` gets `input` with the locked `order` and, when `refundId` names one of its refunds, that `refund`.
 */
export async function performOrderAction(transaction, { action, auditAction, run }, input) {
  const { orderId, refundId, actor, reason } = input;
  await lockOrder(transaction, orderId, actor);
  const order = await getSupportOrder(transaction, { orderId, actor });
  checkSupportActionAllowed(order, actor, action);

  const refund = order.refunds.find(({ id }) => id === refundId);
  await run(transaction, { ...input, order, refund });

  const amountKobo = input.amountKobo || refund?.amountKobo;
  await addAuditEntry(transaction, { agentId: actor.userId, action: auditAction, reason, amountKobo, orderId });
}
