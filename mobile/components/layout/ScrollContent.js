import { useContext } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { spacing } from "../../constants/theme.js";
import { ContentInsetContext } from "./Screen.js";
import { useRefreshControl } from "./useRefreshControl.js";

/** The scrolling body of a screen. With a `query`, pulling down refetches it. */
export function ScrollContent({ query, children }) {
  const bottomInset = useContext(ContentInsetContext);
  const refreshControl = useRefreshControl(query);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={query && refreshControl}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.lg }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
