import { StyleSheet, View } from "react-native";
import { Row, Text } from "../../../../components/ui/index.js";
import { colors, radii } from "../../../../constants/theme.js";

const STEPS = [
  { label: "Placed", statuses: ["placed"] },
  { label: "Preparing", statuses: ["accepted", "preparing"] },
  { label: "Ready", statuses: ["ready"] },
  { label: "Picked up", statuses: ["picked_up"] },
  { label: "Delivered", statuses: ["delivered"] },
];

export function OrderProgressBar({ status }) {
  const currentIndex = STEPS.findIndex((step) => step.statuses.includes(status));
  const label = `Step ${currentIndex + 1} of ${STEPS.length}: ${STEPS[currentIndex].label}`;
  return (
    <Row gap="xs" accessible aria-label={label}>
      {STEPS.map((step, index) => (
        <View key={step.label} style={styles.step}>
          <View style={[styles.bar, index <= currentIndex && styles.reachedBar]} />
          <Text
            variant={index === currentIndex ? "strong" : "caption"}
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.label}
          >
            {step.label}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1, flexShrink: 1, gap: 6 },
  bar: { height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
  reachedBar: { backgroundColor: colors.route },
  label: { fontSize: 12, lineHeight: 16 },
});
