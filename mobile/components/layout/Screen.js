import { createContext } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, spacing } from "../../constants/theme.js";
import { useBottomInset, useIsTabScreen } from "../../hooks/shared/useBottomInset.js";
import { useIsKeyboardVisible } from "../../hooks/shared/useIsKeyboardVisible.js";
import { OfflineBanner } from "../feedback/OfflineBanner.js";

/** The space that scrolling content leaves at its end for the tab bar or the home indicator. */
export const ContentInsetContext = createContext(0);

/** The frame of a screen. `footer` holds the main action and stays above the keyboard. */
export function Screen({ header, footer, children }) {
  const insets = useSafeAreaInsets();
  const coveredHeight = useBottomInset();
  // The keyboard hides the tab bar and the home indicator.
  const bottomInset = useIsKeyboardVisible() ? 0 : coveredHeight;
  const isTabScreen = useIsTabScreen();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.statusBar, { paddingTop: insets.top }]}>
        <OfflineBanner />
      </View>
      {header}
      <ContentInsetContext value={footer ? 0 : bottomInset}>
        <View style={styles.content}>{children}</View>
      </ContentInsetContext>
      {footer && (
        <View style={[styles.footer, !isTabScreen && styles.footerPanel, { paddingBottom: bottomInset + spacing.lg }]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  statusBar: { backgroundColor: colors.header },
  content: { flex: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  footerPanel: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet, backgroundColor: colors.card },
});
