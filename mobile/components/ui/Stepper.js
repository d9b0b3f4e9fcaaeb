import { StyleSheet } from "react-native";
import { IconButton } from "./IconButton.js";
import { Row } from "./Stack.js";
import { Text } from "./Text.js";

/** Minus and plus buttons around a number. `label` names it for screen readers. Stepping down to 0 shows a bin. */
export function Stepper({ label, value, min, max, step = 1, unit, onChange }) {
  const isRemoval = value - step === 0 && min === 0;
  return (
    <Row gap="xs" aria-live="polite">
      <IconButton
        icon={isRemoval ? "trash-can-outline" : "minus"}
        label={`${isRemoval ? "Remove" : "Decrease"} ${label}`}
        disabled={value <= min}
        onPress={() => onChange(Math.max(value - step, min))}
      />
      <Text variant="title" align="center" style={styles.value}>
        {unit ? `${value} ${unit}` : value}
      </Text>
      <IconButton
        icon="plus"
        label={`Increase ${label}`}
        disabled={value >= max}
        onPress={() => onChange(Math.min(value + step, max))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { flexGrow: 1, minWidth: 28 },
});
