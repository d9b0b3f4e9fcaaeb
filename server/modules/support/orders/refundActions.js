import { randomUUID } from "node:crypto";
import { createRefundSchema, formatNaira, REFUND_ARRIVAL_MESSAGE } from "@kawo/domain";
import { createNotFoundError, RequestError } from "../../../http/errors.js";
import { enqueueJob, SUBMIT_REFUND_QUEUE } from "../../../jobs/createJobQueue.js";
import { publishOrderChange } from "../../orders/publishOrderChange.js";
import { refundOrder } from "../../payments/createRefund.js";
import { settleRefundByBank } from "../../payments/settleRefund.js";
import { checkInputLimits } from "../checkInputLimits.js";

export async function issueRefund(transaction, { order, ...input }) {
  checkInputLimits(createRefundSchema(order), input);
  const { amountKobo, bearer, bankReference } = input;
  await refundOrder(transaction, order, { cause: "support", amountKobo, bearer, bankReference });
}

function checkRefundFailed(refund) {
  if (!refund) throw createNotFoundError("refund");
  if (refund.status !== "failed") throw new RequestError(409, "action_not_allowed", "This refund is not a failed one.");
}

function announceResentRefund(transaction, { order, refund }, body) {
  const title = `Your ${formatNaira(refund.amountKobo)} refund was sent again`;
  return publishOrderChange(transaction, order, { customer: { title, body } });
}

/** Queues a failed refund under a new reference, because Paystack answers the old one with the old failure. */
export async function retryRefund(transaction, { order, refund }) {
  checkRefundFailed(refund);
  await transaction.database
    .updateTable("refunds")
    .set({ status: "queued", reference: randomUUID(), paystackRefundId: null })
    .where("id", "=", refund.id)
    .execute();
  await enqueueJob(transaction, SUBMIT_REFUND_QUEUE, { refundId: refund.id });
  await announceResentRefund(transaction, { order, refund }, REFUND_ARRIVAL_MESSAGE);
}

export async function recordRefundTransfer(transaction, { order, refund, bankReference }) {
  checkRefundFailed(refund);
  await settleRefundByBank(transaction, refund, bankReference);
  await announceResentRefund(transaction, { order, refund }, "We paid it by bank transfer.");
}
