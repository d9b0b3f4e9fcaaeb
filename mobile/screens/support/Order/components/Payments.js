import { AmountRow, Card, Column, Divider, Text } from "../../../../components/ui/index.js";
import { colors } from "../../../../constants/theme.js";
import { formatDayAndTime, joinDetails } from "../../../../utils/format.js";

const ATTEMPT_LABELS = {
  pending: "Payment started",
  failed: "Payment declined",
  paid: "Paid by card or transfer",
  surplus: "Extra payment",
  mismatched: "Payment doesn't match",
};

const REFUND_LABELS = {
  cancellation: "Refund on cancellation",
  line_removal: "Refund for a removed item",
  surplus: "Refund of an extra payment",
  failed_delivery: "Refund for a failed delivery",
  support: "Refund from support",
  chargeback: "Chargeback",
};

const REFUND_STATUS_LABELS = {
  queued: "Being sent to Paystack",
  submitted: "With Paystack",
  needs_attention: "Needs bank details",
  processed: "Paid out",
  failed: "Failed",
};

const BEARER_LABELS = { vendor: "The vendor pays", platform: "Kawo pays" };

export function Payments({ order }) {
  const isPaidInCash = order.paymentMethod === "cash" && order.paidKobo > 0;
  if (!isPaidInCash && order.paymentAttempts.length === 0) return null;

  return (
    <Card>
      <Text role="heading" variant="heading">
        Payments
      </Text>
      {order.paymentAttempts.map((attempt) => (
        <PaymentRow
          key={attempt.id}
          label={ATTEMPT_LABELS[attempt.status]}
          amountKobo={attempt.amountKobo}
          color={attempt.status === "paid" ? colors.text : colors.secondaryText}
          details={formatDayAndTime(attempt.createdAt)}
          reference={attempt.reference}
        />
      ))}
      {isPaidInCash && <AmountRow label="Cash paid to the rider" amountKobo={order.paidKobo} />}
      {order.refunds.map((refund) => (
        <PaymentRow
          key={refund.id}
          label={REFUND_LABELS[refund.cause]}
          amountKobo={-refund.amountKobo}
          details={joinDetails(
            formatDayAndTime(refund.createdAt),
            REFUND_STATUS_LABELS[refund.status],
            BEARER_LABELS[refund.bearer],
          )}
          reference={refund.bankReference}
        />
      ))}
      <Divider />
      <AmountRow label="Net paid" amountKobo={order.paidKobo - order.refundedKobo} isTotal />
    </Card>
  );
}

function PaymentRow({ details, reference, ...amountProps }) {
  return (
    <Column>
      <AmountRow {...amountProps} />
      <Text variant="caption">{details}</Text>
      {Boolean(reference) && (
        <Text selectable variant="caption">
          Reference {reference}
        </Text>
      )}
    </Column>
  );
}
