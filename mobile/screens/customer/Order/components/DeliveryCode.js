import { StyleSheet } from "react-native";
import { Column, Text } from "../../../../components/ui/index.js";
import { colors, radii, spacing } from "../../../../constants/theme.js";

export function DeliveryCode({ code }) {
  return (
    <Column accessible aria-label={`Delivery code ${[...code].join(" ")}`} style={styles.box}>
      <Text variant="label" color={colors.secondaryTextOnDark}>
        Delivery code
      </Text>
      <Text variant="title" color={colors.textOnDark} style={styles.code}>
        {code}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: "center",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.inner,
    backgroundColor: colors.header,
  },
  code: { fontSize: 22, lineHeight: 28, letterSpacing: 4 },
});
