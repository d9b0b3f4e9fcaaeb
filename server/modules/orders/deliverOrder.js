import { formatNaira } from "@kawo/domain";
import { RequestError } from "../../http/errors.js";
import { endDispatch } from "../dispatch/endDispatch.js";
import { postSettlement } from "../ledger/postSettlement.js";
import { creditOrderPoints } from "../loyalty/orderPoints.js";
import { checkActionAllowed } from "./orderActions.js";
import { lockOrder } from "./orderRows.js";
import { transitionOrder } from "./transitionOrder.js";

function confirmCash(order, cashCollectedKobo) {
  if (cashCollectedKobo !== order.totalKobo) {
    throw new RequestError(409, "cash_not_confirmed", `Confirm that ${formatNaira(order.totalKobo)} was collected.`);
  }
  return { paymentStatus: "cash_collected", paidKobo: cashCollectedKobo };
}

/** Ends a picked-up order as delivered, credits the points and pays the vendor and the rider. */
export async function deliverOrder(transaction, { orderId, actor, cashCollectedKobo, reason }) {
  const previousOrder = await lockOrder(transaction, orderId, actor);
  checkActionAllowed(previousOrder, actor, "deliver");
  const cashChanges = previousOrder.paymentMethod === "cash" ? confirmCash(previousOrder, cashCollectedKobo) : {};

  const changes = { ...cashChanges, settlementStatus: "settled" };
  const order = await transitionOrder(transaction, { orderId, actor, action: "deliver", reason, changes });
  await creditOrderPoints(transaction, order);
  await endDispatch(transaction, order);
  await postSettlement(transaction, order, { isVendorPaid: true, isRiderPaid: true });
}
