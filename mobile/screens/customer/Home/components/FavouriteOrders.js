import { FlatList, StyleSheet } from "react-native";
import { ReorderButton } from "../../../../components/customer/ReorderButton.js";
import { Card, Column, Row, SectionTitle, Text, Thumbnail } from "../../../../components/ui/index.js";
import { spacing } from "../../../../constants/theme.js";
import { useOrders } from "../../../../hooks/customer/useOrders.js";
import { summarizeLines } from "../../../../utils/orderLines.js";

export function FavouriteOrders() {
  const { data, hasNextPage, fetchNextPage } = useOrders("favourite");
  if (!data?.rows.length) return null;
  return (
    <>
      <SectionTitle>Your favourites</SectionTitle>
      <FlatList
        horizontal
        data={data.rows}
        renderItem={({ item }) => <FavouriteCard order={item} />}
        onEndReached={() => hasNextPage && fetchNextPage()}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

function FavouriteCard({ order }) {
  return (
    <Card style={styles.card}>
      <Row>
        <Thumbnail photoUrl={order.vendor.logoUrl} category={order.vendor.category} size={56} />
        <Column grow>
          <Text variant="strong" numberOfLines={1}>
            {order.vendor.name}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {summarizeLines(order.lines)}
          </Text>
        </Column>
      </Row>
      <ReorderButton order={order} variant="secondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  card: { width: 264, padding: spacing.md },
});
