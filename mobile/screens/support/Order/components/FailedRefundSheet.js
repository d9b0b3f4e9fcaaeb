import { formatNaira, refundRetrySchema, refundTransferSchema } from "@kawo/domain";
import { useState } from "react";
import { CodeField, useSchemaForm } from "../../../../components/forms/index.js";
import { MoneySheet } from "../../../../components/support/MoneySheet.js";
import { ChoiceRow, Column } from "../../../../components/ui/index.js";
import { useOrderAction } from "../../../../hooks/support/useSupportActions.js";

const RETRY = {
  action: "retry-refund",
  schema: refundRetrySchema,
  title: "Try Paystack again",
  submitLabel: "Send again",
  confirmation: "Paystack will try to pay it again, so don't transfer it as well.",
};

const TRANSFER = {
  action: "record-refund-transfer",
  schema: refundTransferSchema,
  title: "I paid it by bank transfer",
  submitLabel: "Record transfer",
  confirmation: "It is recorded as paid from Kawo's bank account. This can't be undone.",
};

export function FailedRefundSheet({ order, refund, onClose }) {
  const [method, setMethod] = useState(RETRY);
  const settleRefund = useOrderAction(order, method.action, "Refund sent");
  const form = useSchemaForm(method.schema, { refundId: refund.id, bankReference: "", reason: "" });
  const amount = formatNaira(refund.amountKobo);

  return (
    <MoneySheet
      title={`Resend ${amount}`}
      submitLabel={method.submitLabel}
      form={form}
      mutation={settleRefund}
      createConfirmation={() => ({ title: `Settle the ${amount} refund?`, message: method.confirmation })}
      onClose={onClose}
    >
      <Column role="radiogroup" aria-label="How it is paid">
        {[RETRY, TRANSFER].map((option) => (
          <ChoiceRow
            key={option.action}
            title={option.title}
            isChecked={option === method}
            onPress={() => setMethod(option)}
          />
        ))}
      </Column>
      {method === TRANSFER && <CodeField control={form.control} name="bankReference" label="Bank reference" />}
    </MoneySheet>
  );
}
