export { ChoiceField } from "./ChoiceField.js";
export { CodeField } from "./CodeField.js";
export { FormField } from "./FormField.js";
export { IntegerField, MoneyField } from "./NumberFields.js";
export { ReasonSheet } from "./ReasonSheet.js";
export { FieldError, TextField } from "./TextField.js";
export { useSchemaForm } from "./useSchemaForm.js";
