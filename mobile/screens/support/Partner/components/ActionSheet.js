import { ReasonSheet } from "../../../../components/forms/index.js";
import { usePartnerAction } from "../../../../hooks/support/usePartners.js";
import { BankAccountSheet } from "./BankAccountSheet.js";
import { PayoutSheet, RemittanceSheet } from "./TransferSheet.js";

const REASON_SHEET_PROPS = {
  reject: {
    verb: "Reject",
    submitLabel: "Reject application",
    message: "The applicant reads your reason and can apply again.",
    suggestions: ["We couldn't verify your papers", "Check your bank details"],
    isDestructive: true,
  },
  suspend: {
    verb: "Suspend",
    submitLabel: "Suspend now",
    message: "New work stops at once, and each open order gets a ticket. The partner reads your reason.",
    suggestions: ["Repeated complaints", "Your papers have expired"],
    isDestructive: true,
  },
  reinstate: {
    verb: "Reinstate",
    submitLabel: "Reinstate now",
    message: "The partner can take new work again. Your reason goes in the audit log.",
    suggestions: ["The problem is resolved", "Suspended by mistake"],
  },
};

/** The sheet that collects the input of `action`, one of the partner's `allowedActions`. */
export function ActionSheet({ action, ...props }) {
  if (action === "changeBankAccount") return <BankAccountSheet {...props} />;
  if (action === "recordPayout") return <PayoutSheet {...props} />;
  if (action === "recordRemittance") return <RemittanceSheet {...props} />;
  return <StatusSheet action={action} {...props} />;
}

function StatusSheet({ action, partner, onClose }) {
  const mutation = usePartnerAction(partner.id, action);
  const { verb, ...sheetProps } = REASON_SHEET_PROPS[action];
  return <ReasonSheet title={`${verb} ${partner.name}?`} mutation={mutation} onClose={onClose} {...sheetProps} />;
}
