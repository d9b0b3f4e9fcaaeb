import { ReasonSheet } from "../../../../components/forms/index.js";
import { VoucherSheet } from "../../../../components/support/VoucherSheet.js";
import { useOrderAction } from "../../../../hooks/support/useSupportActions.js";

export function OrderVoucherSheet({ order, onClose }) {
  const issueVoucher = useOrderAction(order, "issue-voucher", "Voucher sent");
  return (
    <VoucherSheet
      customerName={order.customer.name}
      voucherLimitKobo={order.voucherLimitKobo}
      mutation={issueVoucher}
      onClose={onClose}
    />
  );
}

export function RestoreCashSheet({ order, onClose }) {
  const restoreCash = useOrderAction(order, "restore-cash", "Cash restored");
  return (
    <ReasonSheet
      title={`Let ${order.customer.name} pay cash again?`}
      message="Cash was switched off when they refused to pay for an order."
      submitLabel="Restore cash"
      mutation={restoreCash}
      onClose={onClose}
    />
  );
}
