import { formatNaira, parseNaira } from "@kawo/domain";
import { useState } from "react";
import { useController } from "react-hook-form";
import { TextField } from "./TextField.js";

const parseInteger = (text) => (/^\s*\d+\s*$/.test(text) ? Number(text) : null);

/** A form field that is typed in naira and holds integer kobo. */
export function MoneyField(props) {
  return (
    <NumberField parseText={parseNaira} formatValue={formatNaira} inputMode="decimal" placeholder="₦0.00" {...props} />
  );
}

export function IntegerField(props) {
  return <NumberField parseText={parseInteger} formatValue={String} inputMode="numeric" {...props} />;
}

/** The form's value is the number, null when the field is empty, or the unreadable text, which the schema refuses. */
function NumberField({ control, name, parseText, formatValue, ...props }) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  // What was typed stays as it is until the field loses focus or the form sets another value.
  const [draft, setDraft] = useState(null);
  const formattedText = typeof value === "number" ? formatValue(value) : (value ?? "");

  function handleChange(text) {
    const newValue = text.trim() === "" ? null : (parseText(text) ?? text);
    setDraft({ text, value: newValue });
    onChange(newValue);
  }

  return (
    <TextField
      ref={ref}
      selectTextOnFocus
      value={draft && draft.value === value ? draft.text : formattedText}
      onChangeText={handleChange}
      onBlur={() => setDraft(null)}
      errorMessage={fieldState.error?.message}
      {...props}
    />
  );
}
