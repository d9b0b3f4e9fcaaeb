import { useController } from "react-hook-form";
import { TextField } from "./TextField.js";

/** A TextField bound to the text `name` of a form. */
export function FormField({ control, name, ...props }) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value ?? ""}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
      {...props}
    />
  );
}
