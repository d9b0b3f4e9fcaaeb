import { bankAccountChangeSchema } from "@kawo/domain";
import { useSchemaForm } from "../../../../components/forms/index.js";
import { BankAccountFields } from "../../../../components/partners/BankAccountFields.js";
import { MoneySheet } from "../../../../components/support/MoneySheet.js";
import { usePartnerAction } from "../../../../hooks/support/usePartners.js";

export function BankAccountSheet({ partner, onClose }) {
  const mutation = usePartnerAction(partner.id, "bank-account");
  const form = useSchemaForm(bankAccountChangeSchema, { bankAccount: partner.bankAccount, reason: "" });
  const createConfirmation = ({ bankAccount: { bankName, accountNumber } }) => ({
    title: `Pay ${partner.name} into a new account?`,
    message: `Payouts will go to ${accountNumber} at ${bankName}. Call the partner first to be sure that they asked.`,
  });

  return (
    <MoneySheet
      title="Bank account"
      submitLabel="Save account"
      form={form}
      mutation={mutation}
      createConfirmation={createConfirmation}
      onClose={onClose}
    >
      <BankAccountFields control={form.control} />
    </MoneySheet>
  );
}
