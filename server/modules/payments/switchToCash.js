import { RequestError } from "../../http/errors.js";
import { checkNoDeletionRequest, lockUser } from "../accounts/userQueries.js";
import { findCustomerCashRestriction } from "../checkout/findCustomerCashRestriction.js";
import { checkActionAllowed } from "../orders/orderActions.js";
import { lockOrder } from "../orders/orderRows.js";
import { placeCashOrder } from "../orders/placeOrder.js";
import { checkVendorOpen } from "./checkVendorOpen.js";

/** Places an unpaid order as a cash order. One that turns out to be paid already is left as it is. */
export async function switchToCash(transaction, { orderId, actor }) {
  const order = await lockOrder(transaction, orderId, actor);
  if (order.paymentStatus === "paid") return;
  checkActionAllowed(order, actor, "switchToCash");
  await checkVendorOpen(transaction, order);

  const customer = await lockUser(transaction, order.customerId);
  checkNoDeletionRequest(customer);
  const restriction = await findCustomerCashRestriction(transaction, customer, order.totalKobo);
  if (restriction) throw new RequestError(409, "payment_method_not_allowed", restriction);
  await placeCashOrder(transaction, { orderId, actor });
}
