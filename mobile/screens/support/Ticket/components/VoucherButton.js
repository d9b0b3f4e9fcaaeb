import { useState } from "react";
import { VoucherSheet } from "../../../../components/support/VoucherSheet.js";
import { IconButton } from "../../../../components/ui/index.js";
import { useTicketAction } from "../../../../hooks/support/useSupportActions.js";

export function VoucherButton({ ticket }) {
  const issueVoucher = useTicketAction(ticket, "issue-voucher", "Voucher sent");
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {ticket.allowedActions.includes("issueVoucher") && (
        <IconButton
          icon="gift-outline"
          tone="primary"
          label="Give a voucher"
          requiresNetwork
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && (
        <VoucherSheet
          customerName={ticket.userName}
          voucherLimitKobo={ticket.voucherLimitKobo}
          mutation={issueVoucher}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
