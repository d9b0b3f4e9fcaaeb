import { useController } from "react-hook-form";
import { Chips, Column, Text } from "../ui/index.js";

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
