import { colors } from "../../constants/theme.js";
import { AmountRow, Column, Divider } from "../ui/index.js";

/** The lines of a quote's or an order's total. */
export function PriceBreakdown({ totals }) {
  return (
    <Column gap="md">
      <Column gap="xs">
        <AmountRow label="Subtotal" amountKobo={totals.subtotalKobo} />
        <AmountRow label="Delivery fee" amountKobo={totals.deliveryFeeKobo} />
        <AmountRow label="Service fee" amountKobo={totals.serviceFeeKobo} />
        {totals.discount && (
          <AmountRow label={totals.discount.label} amountKobo={-totals.discountKobo} color={colors.success} />
        )}
      </Column>
      <Divider />
      <AmountRow label="Total" amountKobo={totals.totalKobo} isTotal />
    </Column>
  );
}
