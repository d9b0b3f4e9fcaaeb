import { useState } from "react";
import { StyleSheet, TextInput } from "react-native";
import { colors, radii, sizes, spacing, typography } from "../../constants/theme.js";
import { Column, Text } from "../ui/index.js";
import { MAX_FONT_SCALE } from "../ui/Text.js";

export function FieldError({ message }) {
  if (!message) return null;
  return (
    <Text role="alert" variant="caption" color={colors.danger}>
      {message}
    </Text>
  );
}

/** A labelled input with its hint or error below. Other props go to TextInput. */
export function TextField({ label, hint, errorMessage, grow, onBlur, ...props }) {
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Column gap="xs" grow={grow}>
      <Text variant="label">{label}</Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.placeholder}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          isFocused && styles.focused,
          errorMessage && styles.invalid,
        ]}
        {...props}
      />
      <FieldError message={errorMessage} />
      {hint && !errorMessage && <Text variant="caption">{hint}</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.input,
    minHeight: sizes.button,
    paddingHorizontal: 18,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: sizes.button / 2,
    outlineStyle: "solid",
    outlineWidth: 0,
    color: colors.text,
    backgroundColor: colors.card,
  },
  multiline: {
    minHeight: 80,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: radii.card,
    textAlignVertical: "top",
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
});
