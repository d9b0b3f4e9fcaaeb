import { FormField } from "../forms/index.js";

export function ProfileFields({ control }) {
  return (
    <>
      <FormField control={control} name="name" label="Full name" autoComplete="name" autoCapitalize="words" />
      <FormField
        control={control}
        name="phone"
        label="Phone number"
        placeholder="0801 234 5678"
        inputMode="tel"
        autoComplete="tel"
        hint="Use the number you call from. Calls go through Kawo, so customers and riders never see each other's number."
      />
    </>
  );
}
