import { DELIVERY_CODE_LENGTH } from "@kawo/domain";
import { Keyboard, StyleSheet, TextInput, View } from "react-native";
import { Row, Text } from "../../../../components/ui/index.js";
import { colors, radii } from "../../../../constants/theme.js";

/** One box for each digit, under a transparent input that takes the taps and the typing. */
export function CodeInput({ value, onChange }) {
  function handleChange(text) {
    const digits = text.replace(/\D/g, "");
    onChange(digits);
    if (digits.length === DELIVERY_CODE_LENGTH) Keyboard.dismiss();
  }

  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: DELIVERY_CODE_LENGTH }, (_, index) => (
          <View key={index} style={[styles.box, index === value.length && styles.nextBox]}>
            <Text variant="display">{value[index]}</Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label="Delivery code"
        inputMode="numeric"
        autoComplete="off"
        caretHidden
        selectTextOnFocus
        maxLength={DELIVERY_CODE_LENGTH}
        value={value}
        onChangeText={handleChange}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: 62,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: radii.inner,
    backgroundColor: colors.background,
  },
  nextBox: { borderColor: colors.primary },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { position: "absolute", inset: 0, opacity: 0.02, color: "transparent" },
});
