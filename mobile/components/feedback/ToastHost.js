import { AccessibilityInfo, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { shadows, spacing } from "../../constants/theme.js";
import { Card, Column, IconCircle, Row, Text } from "../ui/index.js";

const TOAST_CONFIG = { success: ({ isVisible, props }) => isVisible && <ToastCard {...props} /> };

/** Shows a result, or with `onPress` a notification that opens something. */
export function showToast({ title, message, onPress }) {
  AccessibilityInfo.announceForAccessibility(title);
  Toast.show({ props: { title, message, onPress }, visibilityTime: onPress ? 4000 : 2000 });
}

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + spacing.sm} />;
}

function ToastCard({ title, message, onPress }) {
  function handlePress() {
    Toast.hide();
    onPress?.();
  }

  return (
    <Card role="status" onPress={handlePress} style={styles.toast}>
      <Row>
        <IconCircle icon={onPress ? "bell-outline" : "check"} tone={onPress ? "primary" : "success"} size={36} />
        <Column grow>
          <Text variant="strong">{title}</Text>
          {Boolean(message) && (
            <Text variant="caption" numberOfLines={2}>
              {message}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  toast: { alignSelf: "stretch", marginHorizontal: spacing.lg, padding: spacing.md, ...shadows.floating },
});
