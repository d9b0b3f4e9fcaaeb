import { useState } from "react";
import { StyleSheet } from "react-native";
import { AddressPickerSheet } from "../../../../components/customer/AddressPickerSheet.js";
import { Column, Icon, IconCircle, Text, Touchable } from "../../../../components/ui/index.js";
import { colors, radii, spacing } from "../../../../constants/theme.js";

export function AddressPill({ address }) {
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <Touchable onPress={() => setIsPicking(true)} style={styles.pill}>
        <IconCircle icon="map-marker" tone="solid" size={38} />
        <Column grow>
          <Text variant="label" color={colors.secondaryTextOnDark} numberOfLines={1}>
            Deliver to {address?.label}
          </Text>
          <Text variant="strong" color={colors.textOnDark} numberOfLines={1}>
            {address?.line ?? "Choose an address"}
          </Text>
        </Column>
        <Icon name="chevron-down" size={20} color={colors.textOnDark} />
      </Touchable>
      {isPicking && <AddressPickerSheet onClose={() => setIsPicking(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    padding: 6,
    paddingRight: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.headerControl,
  },
});
