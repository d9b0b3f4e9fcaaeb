import { useContext } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "../../constants/theme.js";
import { FormScrollView } from "./FormScrollView.js";
import { RefreshFailure } from "./RefreshFailure.js";
import { ContentInsetContext } from "./Screen.js";
import { useRefreshControl } from "./useRefreshControl.js";

/** The scrolling body of a screen. With a `query`, pulling down refetches it. */
export function ScrollContent({ query, children }) {
  const bottomInset = useContext(ContentInsetContext);
  const refreshControl = useRefreshControl(query);
  return (
    <FormScrollView
      refreshControl={query && refreshControl}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.lg }]}
    >
      {query && <RefreshFailure query={query} />}
      {children}
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
