import { useController } from "react-hook-form";
import { FormField } from "../forms/index.js";
import { Chips, Column, Text } from "../ui/index.js";

export const EMPTY_BANK_ACCOUNT = { bankName: "", accountNumber: "", accountName: "" };

/** A field for an identifier that is copied from a document. */
export function CodeField(props) {
  return <FormField autoCapitalize="characters" autoCorrect={false} {...props} />;
}

/** A choice among the keys of `appearances`, each of which has a `label`. */
export function ChoiceField({ control, name, label, appearances }) {
  const { field } = useController({ control, name });
  const options = Object.entries(appearances).map(([value, appearance]) => ({ value, label: appearance.label }));
  return (
    <Column gap="xs" role="radiogroup" aria-label={label}>
      <Text variant="label">{label}</Text>
      <Chips options={options} value={field.value} onChange={field.onChange} />
    </Column>
  );
}
