import { formatNaira } from "@kawo/domain";
import { ConflictBanner } from "../../../../components/support/ConflictBanner.js";
import { Banner } from "../../../../components/ui/index.js";

/** What needs an agent's attention on an order. */
export function Alerts({ order }) {
  const mismatchedAttempts = order.paymentAttempts.filter((attempt) => attempt.status === "mismatched");
  return (
    <>
      {order.hasConflictOfInterest && <ConflictBanner />}
      {order.lateReason && <Banner tone="danger" icon="clock-alert-outline" title={order.lateReason} />}
      {order.allowedActions.includes("unlockCode") && (
        <Banner
          tone="danger"
          icon="lock-outline"
          title="The delivery code is locked"
          message="The rider entered too many wrong codes."
        />
      )}
      {order.hasOpenDispute && (
        <Banner
          tone="danger"
          icon="bank-outline"
          title="The bank is disputing this payment"
          message="Answer it in Paystack's dashboard. Refunds on this order wait until it is resolved."
        />
      )}
      {order.refunds.map((refund) => (
        <RefundAlert key={refund.id} order={order} refund={refund} />
      ))}
      {mismatchedAttempts.map((attempt) => (
        <Banner
          key={attempt.id}
          title="A payment doesn't match this order"
          message={`Kawo hasn't accepted it. Check it and refund it in Paystack's dashboard, under reference ${attempt.reference}.`}
        />
      ))}
    </>
  );
}

function RefundAlert({ order, refund }) {
  const amount = formatNaira(refund.amountKobo);
  if (refund.status === "failed") {
    return (
      <Banner tone="danger" title={`The ${amount} refund failed`} message="The customer is still owed this money." />
    );
  }
  if (refund.status !== "needs_attention") return null;

  const attempt = order.paymentAttempts.find(({ id }) => id === refund.paymentAttemptId);
  return (
    <Banner
      title={`The ${amount} refund needs bank details`}
      message={`Ask the customer for an account and enter it in Paystack's dashboard, under reference ${attempt.reference}.`}
    />
  );
}
