import { createOrderSettlementSchema, formatNaira } from "@kawo/domain";
import { useController } from "react-hook-form";
import { useSchemaForm } from "../../../../components/forms/index.js";
import { MoneySheet } from "../../../../components/support/MoneySheet.js";
import { ChoiceRow, Column } from "../../../../components/ui/index.js";
import { useOrderAction } from "../../../../hooks/support/useSupportActions.js";
import { RefundAmountField } from "./RefundAmountField.js";

const DEFAULT_VALUES = { isVendorPaid: false, isRiderPaid: false, reason: "" };

function describeDecision(order, { isVendorPaid, isRiderPaid, amountKobo }) {
  const describeShare = (name, shareKobo) => `The ${name} gets ${shareKobo ? formatNaira(shareKobo) : "nothing"}.`;
  const sentences = [
    describeShare("vendor", isVendorPaid ? order.vendorEarningsKobo : 0),
    order.rider && describeShare("rider", isRiderPaid ? order.riderPayKobo : 0),
    order.refundLimitKobo > 0 && describeShare("customer", amountKobo),
    "This can't be undone.",
  ];
  return sentences.filter(Boolean).join(" ");
}

export function SettlementSheet({ order, onClose }) {
  const settleOrder = useOrderAction(order, "settle", "Order settled");
  const isRefundable = order.refundLimitKobo > 0;
  // The refund starts empty, so that keeping a customer's money takes a typed zero.
  const form = useSchemaForm(createOrderSettlementSchema(order), {
    ...DEFAULT_VALUES,
    amountKobo: isRefundable ? null : 0,
  });
  const { control } = form;
  return (
    <MoneySheet
      title={`Who is paid for #${order.number}?`}
      submitLabel="Settle order"
      form={form}
      mutation={settleOrder}
      createConfirmation={(decision) => ({ title: "Settle this order?", message: describeDecision(order, decision) })}
      onClose={onClose}
    >
      <Column>
        <PayeeField
          control={control}
          name="isVendorPaid"
          title="Pay the vendor"
          subtitle={order.vendor.name}
          detail={formatNaira(order.vendorEarningsKobo)}
        />
        {order.rider && (
          <PayeeField
            control={control}
            name="isRiderPaid"
            title="Pay the rider"
            subtitle={order.rider.name}
            detail={formatNaira(order.riderPayKobo)}
          />
        )}
      </Column>
      {isRefundable && (
        <RefundAmountField
          control={control}
          label="Refund to the customer"
          placeholder="Enter 0 for no refund"
          limitKobo={order.refundLimitKobo}
        />
      )}
    </MoneySheet>
  );
}

function PayeeField({ control, name, ...rowProps }) {
  const { field } = useController({ control, name });
  return (
    <ChoiceRow role="checkbox" isChecked={field.value} onPress={() => field.onChange(!field.value)} {...rowProps} />
  );
}
