import { StyleSheet } from "react-native";
import { colors, spacing } from "../../constants/theme.js";
import { useIsOnline } from "../../hooks/shared/useDeviceStatus.js";
import { Icon, Row, Text } from "../ui/index.js";

export function OfflineBanner() {
  if (useIsOnline()) return null;
  return (
    <Row role="alert" gap="sm" style={styles.banner}>
      <Icon name="wifi-off" size={16} color={colors.textOnDark} />
      <Text variant="label" color={colors.textOnDark}>
        You're offline. Connect to make changes.
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { justifyContent: "center", padding: spacing.sm, backgroundColor: colors.warning },
});
