import { useContext } from "react";
import { ActivityIndicator, FlatList, StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../constants/theme.js";
import { Button, Divider } from "../ui/index.js";
import { QueryContent } from "./QueryContent.js";
import { RefreshFailure } from "./RefreshFailure.js";
import { ContentInsetContext } from "./Screen.js";
import { useRefreshControl } from "./useRefreshControl.js";

/**
 * A virtualised list of `query.data.rows`, or of `rows`, with paging, pull to refresh and every non-data state.
 * `header` scrolls with the list at full width, and `intro` follows it inside the screen's padding.
 * `renderRow(row)` returns a card or, with `isGrouped`, one row of a shared card.
 */
export function QueryList({ query, rows = query.data?.rows ?? [], renderRow, isGrouped, header, intro, emptyState }) {
  const bottomInset = useContext(ContentInsetContext);
  const refreshControl = useRefreshControl(query);

  function renderItem({ item, index }) {
    if (!isGrouped) return <View style={styles.cardRow}>{renderRow(item, index)}</View>;
    return (
      <View style={[styles.groupedRow, index === 0 && styles.firstRow, index === rows.length - 1 && styles.lastRow]}>
        {index > 0 && <Divider />}
        {renderRow(item, index)}
      </View>
    );
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) query.fetchNextPage();
  }

  return (
    <FlatList
      data={rows}
      keyExtractor={(row) => String(row.id)}
      renderItem={renderItem}
      ListHeaderComponent={
        <>
          {header}
          <View style={styles.intro}>
            <RefreshFailure query={query} />
            {intro}
            <View />
          </View>
        </>
      }
      ListEmptyComponent={<QueryContent query={query}>{() => emptyState}</QueryContent>}
      ListFooterComponent={query.hasNextPage ? <NextPageFooter query={query} /> : null}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      windowSize={7}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.xs }]}
    />
  );
}

function NextPageFooter({ query }) {
  if (query.isFetching)
    return <ActivityIndicator aria-label="Loading more" color={colors.primary} style={styles.spinner} />;
  return <Button variant="plain" label="Show more" requiresNetwork onPress={() => query.fetchNextPage()} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  intro: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  cardRow: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  groupedRow: { marginHorizontal: spacing.lg, paddingHorizontal: spacing.lg, backgroundColor: colors.card },
  firstRow: { paddingTop: spacing.xs, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: {
    marginBottom: spacing.md,
    paddingBottom: spacing.xs,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  spinner: { padding: spacing.lg },
});
