import { FormField } from "./FormField.js";

/** A field for a code or an identifier: upper case, without autocorrection. */
export function CodeField(props) {
  return <FormField autoCapitalize="characters" autoCorrect={false} {...props} />;
}
