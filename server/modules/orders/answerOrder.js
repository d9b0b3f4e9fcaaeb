import { VENDOR_ACCEPT_TIMEOUT_MINUTES } from "@kawo/domain";
import { addMinutes } from "date-fns/addMinutes";
import { RequestError } from "../../http/errors.js";
import { resetAcceptanceTimeouts } from "../store/acceptanceTimeouts.js";
import { refreshDeliveryAfterCommit } from "../tracking/deliveryLifecycle.js";
import { getVendor } from "../vendors/vendorQueries.js";
import { abortOrder } from "./abortOrder.js";
import { lockOrder } from "./orderRows.js";
import { transitionOrder } from "./transitionOrder.js";

export async function acceptOrder(transaction, { orderId, actor, prepMinutes }) {
  const order = await lockOrder(transaction, orderId, actor);
  const now = transaction.clock.now();
  if (order.status === "placed" && order.deadlineAt <= now) {
    const message = `The ${VENDOR_ACCEPT_TIMEOUT_MINUTES} minutes to accept this order have passed.`;
    throw new RequestError(409, "deadline_passed", message);
  }
  const vendor = await getVendor(transaction, order.vendorId);
  if (vendor.status !== "active") {
    throw new RequestError(409, "vendor_suspended", "Your shop is suspended, so it can't accept orders.");
  }

  const changes = { prepMinutes, prepDeadlineAt: addMinutes(now, prepMinutes) };
  await transitionOrder(transaction, { orderId, actor, action: "accept", changes });
  await resetAcceptanceTimeouts(transaction, order.vendorId);
  refreshDeliveryAfterCommit(transaction, orderId);
}

export async function rejectOrder(transaction, { orderId, actor, reason }) {
  const order = await abortOrder(transaction, { orderId, actor, action: "reject", reason });
  await resetAcceptanceTimeouts(transaction, order.vendorId);
}
