import { formatNaira, partnerTransferSchema } from "@kawo/domain";
import { MoneyField, useSchemaForm } from "../../../../components/forms/index.js";
import { Sheet } from "../../../../components/layout/index.js";
import { CodeField } from "../../../../components/partners/applicationFields.js";
import { Banner, Button, Text } from "../../../../components/ui/index.js";
import { useDialog } from "../../../../context/DialogContext.js";
import { usePartnerAction } from "../../../../hooks/support/usePartners.js";
import { formatBankAccount } from "./PartnerDetails.js";

export function PayoutSheet({ partner, onClose }) {
  const { bankAccount, cashHeldKobo, payableKobo } = partner;
  const recordPayout = usePartnerAction(partner.id, "payouts");
  return (
    <TransferSheet
      title={`Payout to ${partner.name}`}
      defaultAmountKobo={payableKobo}
      mutation={recordPayout}
      onClose={onClose}
    >
      <Text variant="caption">
        Send the money from the bank first, then record it here.
        {cashHeldKobo > 0 && ` The rider keeps the ${formatNaira(cashHeldKobo)} in cash as part of their pay.`}
      </Text>
      {bankAccount && <Banner tone="control" icon="bank-outline" message={formatBankAccount(bankAccount)} />}
    </TransferSheet>
  );
}

export function RemittanceSheet({ partner, onClose }) {
  const recordRemittance = usePartnerAction(partner.id, "remittances");
  return (
    <TransferSheet
      title={`Cash from ${partner.name}`}
      defaultAmountKobo={partner.cashHeldKobo}
      mutation={recordRemittance}
      onClose={onClose}
    >
      <Text variant="caption">Record it once the money shows in the bank.</Text>
    </TransferSheet>
  );
}

function TransferSheet({ title, defaultAmountKobo, mutation, onClose, children }) {
  const dialog = useDialog();
  const { control, handleSubmit, formState } = useSchemaForm(partnerTransferSchema, {
    amountKobo: defaultAmountKobo,
    bankReference: "",
  });

  const submitTransfer = handleSubmit(async (transfer) => {
    const isConfirmed = await dialog.confirm({
      title: `Record ${formatNaira(transfer.amountKobo)}?`,
      message: `${title}, reference ${transfer.bankReference}. This can't be undone.`,
      confirmLabel: "Record",
    });
    if (isConfirmed) mutation.mutate(transfer, { onSuccess: onClose });
  });

  return (
    <Sheet
      title={title}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button label="Record transfer" requiresNetwork isPending={mutation.isPending} onPress={submitTransfer} />
      }
    >
      {children}
      <MoneyField control={control} name="amountKobo" label="Amount" />
      <CodeField control={control} name="bankReference" label="Bank reference" />
    </Sheet>
  );
}
