import { formatNaira, REFUND_ARRIVAL_MESSAGE } from "@kawo/domain";
import { Banner } from "../../../../components/ui/index.js";

const CAUSE_MESSAGES = {
  line_removal: "This is for an item that was unavailable.",
  surplus: "This payment wasn't needed for your order.",
  chargeback: "Your bank asked for it back.",
};

const PROBLEM_MESSAGES = {
  failed: "It didn't go through. Support has been told and will send it again.",
  needs_attention: "Support needs your bank details to send it. Tap Get Help.",
};

export function RefundBanner({ refund }) {
  const amount = formatNaira(refund.amountKobo);
  const problem = PROBLEM_MESSAGES[refund.status];
  if (problem) return <Banner tone="danger" title={`Your ${amount} refund is delayed`} message={problem} />;

  const message = [CAUSE_MESSAGES[refund.cause], REFUND_ARRIVAL_MESSAGE].filter(Boolean).join(" ");
  return <Banner tone="info" icon="cash-refund" title={`Refunded ${amount}`} message={message} />;
}
