import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, spacing } from "../../constants/theme.js";
import { useIsOnline } from "../../hooks/shared/useDeviceStatus.js";
import { EmptyState } from "./EmptyState.js";

/** Renders `children(query.data)`, or the offline, error or loading state while the query has no data. */
export function QueryContent({ query, children }) {
  const isOnline = useIsOnline();
  if (query.data !== undefined) return children(query.data);

  if (!isOnline) {
    return <EmptyState icon="wifi-off" title="No connection" message="This will load as soon as you're back online." />;
  }
  if (query.error && !query.isFetching) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="We couldn't load this"
        message={query.error.message}
        action={{ label: "Try again", onPress: () => query.refetch() }}
      />
    );
  }
  return <ActivityIndicator aria-label="Loading" size="large" color={colors.primary} style={styles.spinner} />;
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: spacing.xxl },
});
