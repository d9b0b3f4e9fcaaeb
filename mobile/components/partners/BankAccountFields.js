import { FormField } from "../forms/index.js";

/** The fields of a form's `bankAccount`. */
export function BankAccountFields({ control }) {
  return (
    <>
      <FormField control={control} name="bankAccount.bankName" label="Bank" autoCapitalize="words" />
      <FormField
        control={control}
        name="bankAccount.accountNumber"
        label="Account number"
        placeholder="10 digits"
        inputMode="numeric"
      />
      <FormField control={control} name="bankAccount.accountName" label="Account name" autoCapitalize="words" />
    </>
  );
}
