import { createGoodwillVoucherSchema, formatNaira, VOUCHER_LIFETIME_DAYS } from "@kawo/domain";
import { MoneyField, useSchemaForm } from "../forms/index.js";
import { MoneySheet } from "./MoneySheet.js";

export function VoucherSheet({ customerName, voucherLimitKobo, mutation, onClose }) {
  const form = useSchemaForm(createGoodwillVoucherSchema({ voucherLimitKobo }), { amountKobo: null, reason: "" });
  return (
    <MoneySheet
      title="Give a voucher"
      submitLabel="Give voucher"
      form={form}
      mutation={mutation}
      createConfirmation={({ amountKobo }) => ({
        title: `Give a ${formatNaira(amountKobo)} voucher?`,
        message: `${customerName} can use it for ${VOUCHER_LIFETIME_DAYS} days. This can't be undone.`,
      })}
      onClose={onClose}
    >
      <MoneyField
        control={form.control}
        name="amountKobo"
        label="Amount"
        hint={`Up to ${formatNaira(voucherLimitKobo)}. Kawo pays for it when it is used.`}
      />
    </MoneySheet>
  );
}
