import { formatNaira } from "@kawo/domain";
import { useController } from "react-hook-form";
import { MoneyField } from "../../../../components/forms/index.js";
import { ChoiceRow, Column } from "../../../../components/ui/index.js";

/** The form's `amountKobo`, with a shortcut for everything that is left to refund. */
export function RefundAmountField({ control, limitKobo, ...fieldProps }) {
  const { field } = useController({ control, name: "amountKobo" });
  const isFullRefund = field.value === limitKobo;
  return (
    <Column>
      <MoneyField control={control} name="amountKobo" {...fieldProps} />
      <ChoiceRow
        role="checkbox"
        title={`Refund all ${formatNaira(limitKobo)}`}
        isChecked={isFullRefund}
        onPress={() => field.onChange(isFullRefund ? null : limitKobo)}
      />
    </Column>
  );
}
