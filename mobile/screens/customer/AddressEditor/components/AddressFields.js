import { Controller } from "react-hook-form";
import { FormField } from "../../../../components/forms/index.js";
import { CardList, Chips, ChoiceRow } from "../../../../components/ui/index.js";

const LABEL_OPTIONS = ["Home", "Work"].map((label) => ({ value: label, label }));

export function AddressFields({ control }) {
  return (
    <>
      <FormField control={control} name="line" label="House number and street" autoComplete="street-address" />
      <FormField control={control} name="label" label="Label" placeholder="Home, Work, Mum's place" />
      <Controller
        control={control}
        name="label"
        render={({ field }) => <Chips options={LABEL_OPTIONS} value={field.value} onChange={field.onChange} />}
      />
      <FormField
        control={control}
        name="notes"
        label="Directions (optional)"
        placeholder="Green gate opposite the chemist"
        multiline
      />
      <CardList>
        <Controller
          control={control}
          name="isDefault"
          render={({ field }) => (
            <ChoiceRow
              role="checkbox"
              title="Make this my default address"
              isChecked={field.value}
              onPress={() => field.onChange(!field.value)}
            />
          )}
        />
      </CardList>
    </>
  );
}
