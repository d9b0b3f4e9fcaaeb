import { createRefundSchema, formatNaira } from "@kawo/domain";
import { useController } from "react-hook-form";
import { CodeField, FieldError, useSchemaForm } from "../../../../components/forms/index.js";
import { MoneySheet } from "../../../../components/support/MoneySheet.js";
import { Banner, ChoiceRow, Column, Text } from "../../../../components/ui/index.js";
import { useOrderAction } from "../../../../hooks/support/useSupportActions.js";
import { RefundAmountField } from "./RefundAmountField.js";

const DEFAULT_VALUES = { amountKobo: null, bearer: null, bankReference: "", reason: "" };

export function RefundSheet({ order, onClose }) {
  const issueRefund = useOrderAction(order, "refund", "Refund issued");
  const form = useSchemaForm(createRefundSchema(order), DEFAULT_VALUES);
  return (
    <MoneySheet
      title={`Refund #${order.number}`}
      submitLabel="Refund"
      form={form}
      mutation={issueRefund}
      createConfirmation={({ amountKobo, bearer }) => ({
        title: `Refund ${formatNaira(amountKobo)} to ${order.customer.name}?`,
        message: `${bearer === "vendor" ? order.vendor.name : "Kawo"} pays for it. This can't be undone.`,
      })}
      onClose={onClose}
    >
      {order.refundedKobo > 0 && (
        <Banner tone="info" icon="cash-refund" title={`${formatNaira(order.refundedKobo)} is already refunded`} />
      )}
      <RefundAmountField control={form.control} label="Amount" limitKobo={order.refundLimitKobo} />
      <BearerField control={form.control} order={order} />
      {order.paymentMethod === "cash" && (
        <CodeField
          control={form.control}
          name="bankReference"
          label="Bank reference"
          hint="The order was paid in cash. Transfer the refund first, then record it here."
        />
      )}
    </MoneySheet>
  );
}

function BearerField({ control, order }) {
  const { field, fieldState } = useController({ control, name: "bearer" });
  return (
    <Column role="radiogroup" aria-label="Who pays for it">
      <Text variant="label">Who pays for it</Text>
      <ChoiceRow title="Kawo" isChecked={field.value === "platform"} onPress={() => field.onChange("platform")} />
      <ChoiceRow
        title={order.vendor.name}
        subtitle={`Up to ${formatNaira(order.vendorRefundLimitKobo)} of its earnings`}
        disabled={order.vendorRefundLimitKobo === 0}
        isChecked={field.value === "vendor"}
        onPress={() => field.onChange("vendor")}
      />
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}
