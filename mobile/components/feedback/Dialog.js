import { ScrollView, StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../constants/theme.js";
import { useHardwareBack } from "../../hooks/shared/useHardwareBack.js";
import { Button, Column, Text } from "../ui/index.js";

/** The one dialog of the app. Screens open it through `useDialog`. */
export function Dialog({ title, message, confirmLabel, cancelLabel, isDestructive, onClose }) {
  useHardwareBack(() => onClose(false));

  return (
    <View style={styles.backdrop}>
      <Column role="alertdialog" aria-modal aria-label={title} gap="sm" style={styles.dialog}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <ScrollView style={styles.message}>
          <Text color={colors.secondaryText} align="center">
            {message}
          </Text>
        </ScrollView>
        <Button variant={isDestructive ? "danger" : "primary"} label={confirmLabel} onPress={() => onClose(true)} />
        {cancelLabel && <Button variant="plain" label={cancelLabel} onPress={() => onClose(false)} />}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: "absolute",
    inset: 0,
    justifyContent: "center",
    padding: spacing.xl,
    backgroundColor: colors.backdrop,
  },
  dialog: { maxHeight: "90%", padding: spacing.xl, borderRadius: radii.sheet, backgroundColor: colors.card },
  message: { flexGrow: 0, marginBottom: spacing.md },
});
