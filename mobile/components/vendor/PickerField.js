import { format } from "date-fns/format";
import { useState } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { colors, sizes, spacing } from "../../constants/theme.js";
import { useServices } from "../../context/ServicesContext.js";
import { FieldError } from "../forms/index.js";
import { Column, Text, Touchable } from "../ui/index.js";

// A date-time without an offset is parsed and formatted in the phone's own time zone, so the text never shifts.
function formatValue(mode, value) {
  return mode === "time"
    ? format(new Date(`2000-01-01T${value}:00`), "h:mm aaa")
    : format(new Date(`${value}T12:00:00`), "d MMM yyyy");
}

/** A field that opens the native picker. `value` is "HH:mm" when `mode` is "time", and "yyyy-MM-dd" for "date". */
export function PickerField({ mode, label, accessibleName = label, value, errorMessage, onChange }) {
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const text = formatValue(mode, value);

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmValue(newValue) {
    setIsOpen(false);
    onChange(newValue);
  }

  return (
    <Column gap="xs" grow>
      <Text variant="label">{label}</Text>
      <Touchable
        label={`${accessibleName}, ${text}`}
        onPress={openPicker}
        style={[styles.field, errorMessage && styles.invalid]}
      >
        <Text variant="input" align="center">
          {text}
        </Text>
      </Touchable>
      <FieldError message={errorMessage} />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          label={accessibleName}
          value={value}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  field: {
    justifyContent: "center",
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.danger },
});
