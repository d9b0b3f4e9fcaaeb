import { colors, radii, spacing, typography } from "@kawo/mobile/constants/theme.js";
import { KeyboardAvoidingView, Modal, StyleSheet, Text, View } from "react-native";
import { OverlayButton } from "./OverlayButton.js";

/** The dialog in which a stand-in replaces a screen of the operating system or of another company. */
export function Overlay({ title, closeLabel = "Cancel", isTall = false, onClose, children }) {
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={() => onClose()}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <View style={[styles.card, isTall && styles.tallCard]}>
          <View style={styles.header}>
            <Text role="heading" style={styles.title}>
              {title}
            </Text>
            <OverlayButton label={closeLabel} onPress={() => onClose()} />
          </View>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    backgroundColor: colors.backdrop,
  },
  card: {
    width: "100%",
    maxWidth: 420,
    maxHeight: "88%",
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  tallCard: { flex: 1 },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  title: { ...typography.title, flex: 1, color: colors.text },
});
