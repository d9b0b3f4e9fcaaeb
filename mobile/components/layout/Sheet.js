import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, spacing } from "../../constants/theme.js";
import { DialogHost, useDismissDialog } from "../../context/DialogContext.js";
import { useDiscardConfirmation } from "../../hooks/shared/useDiscardGuard.js";
import { Column, IconButton, Row, Text } from "../ui/index.js";
import { FormScrollView } from "./FormScrollView.js";

/** A bottom sheet, open while mounted. With `isDirty`, closing it asks before discarding what was typed. */
export function Sheet({ title, footer, isDirty, onClose, children }) {
  const insets = useSafeAreaInsets();
  const confirmDiscard = useDiscardConfirmation();
  // Inside a Modal, Android's back button reaches only onRequestClose.
  const dismissDialog = useDismissDialog();

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={dismissDialog ?? requestClose}
    >
      <DialogHost>
        <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, { paddingTop: insets.top + spacing.lg }]}>
          <Pressable aria-hidden focusable={false} onPress={requestClose} style={StyleSheet.absoluteFill} />
          <View style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }]}>
            <Row style={styles.header}>
              <Column grow>
                <Text role="heading" variant="title" numberOfLines={3}>
                  {title}
                </Text>
              </Column>
              <IconButton icon="close" label="Close" onPress={requestClose} />
            </Row>
            <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
            {footer && <View style={styles.footer}>{footer}</View>}
          </View>
        </KeyboardAvoidingView>
      </DialogHost>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: "flex-end", backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
