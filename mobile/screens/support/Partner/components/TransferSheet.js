import { formatNaira, partnerTransferSchema } from "@kawo/domain";
import { CodeField, MoneyField, useSchemaForm } from "../../../../components/forms/index.js";
import { MoneySheet } from "../../../../components/support/MoneySheet.js";
import { Banner, Text } from "../../../../components/ui/index.js";
import { usePartnerAction } from "../../../../hooks/support/usePartners.js";
import { formatBankAccount } from "./PartnerDetails.js";

export function PayoutSheet({ partner, onClose }) {
  const recordPayout = usePartnerAction(partner.id, "payouts");
  const isOwed = partner.payableKobo > 0;
  return (
    <TransferSheet
      title={`Payout to ${partner.name}`}
      defaultAmountKobo={isOwed ? partner.payableKobo : null}
      mutation={recordPayout}
      onClose={onClose}
    >
      {isOwed ? (
        <PayoutInstructions partner={partner} />
      ) : (
        <Text variant="caption">Kawo owes nothing now. Record only money that you have already sent.</Text>
      )}
    </TransferSheet>
  );
}

function PayoutInstructions({ partner: { bankAccount, cashHeldKobo } }) {
  return (
    <>
      <Text variant="caption">
        Send the money from the bank first, then record it here.
        {cashHeldKobo > 0 && ` The rider keeps the ${formatNaira(cashHeldKobo)} in cash as part of their pay.`}
      </Text>
      {bankAccount && <Banner tone="control" icon="bank-outline" message={formatBankAccount(bankAccount)} />}
    </>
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
  const form = useSchemaForm(partnerTransferSchema, { amountKobo: defaultAmountKobo, bankReference: "" });
  return (
    <MoneySheet
      title={title}
      submitLabel="Record transfer"
      form={form}
      mutation={mutation}
      createConfirmation={({ amountKobo, bankReference }) => ({
        title: `Record ${formatNaira(amountKobo)}?`,
        message: `${title}, reference ${bankReference}. This can't be undone.`,
        confirmLabel: "Record",
      })}
      needsReason={false}
      onClose={onClose}
    >
      {children}
      <MoneyField control={form.control} name="amountKobo" label="Amount" />
      <CodeField control={form.control} name="bankReference" label="Bank reference" />
    </MoneySheet>
  );
}
