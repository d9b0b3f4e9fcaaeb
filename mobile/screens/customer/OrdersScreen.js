import { formatNaira, isOrderActive } from "@kawo/domain";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { ReorderButton } from "../../components/customer/ReorderButton.js";
import { EmptyState, Header, QueryList, Screen } from "../../components/layout/index.js";
import { Badge, Card, Column, Row, SectionTitle, Text, Thumbnail, Touchable } from "../../components/ui/index.js";
import { ORDER_STATUS_BADGES } from "../../constants/labels.js";
import { spacing } from "../../constants/theme.js";
import { useOrders } from "../../hooks/customer/useOrders.js";
import { formatDayAndTime } from "../../utils/format.js";
import { summarizeLines } from "../../utils/orderLines.js";

export function OrdersScreen({ navigation }) {
  const activeQuery = useOrders("active");
  const pastQuery = useOrders("past");
  const activeOrders = activeQuery.data?.rows ?? [];
  const refetch = () => Promise.all([activeQuery.refetch(), pastQuery.refetch()]);

  const intro = (
    <>
      {activeOrders.length > 0 && <SectionTitle>Active</SectionTitle>}
      {activeOrders.map((order) => (
        <OrderCard key={order.id} order={order} />
      ))}
      {pastQuery.data?.rows.length > 0 && <SectionTitle>Past</SectionTitle>}
    </>
  );
  const emptyState = activeOrders.length === 0 && (
    <EmptyState
      icon="receipt-text-outline"
      title="No orders yet"
      message="Your orders will show here, even when you're offline."
      action={{ label: "Browse vendors", onPress: () => navigation.navigate("Home") }}
    />
  );

  return (
    <Screen header={<Header title="Orders" />}>
      <QueryList
        query={{ ...pastQuery, refetch }}
        intro={intro}
        renderRow={(order) => <OrderCard order={order} />}
        emptyState={emptyState}
      />
    </Screen>
  );
}

function OrderCard({ order }) {
  const navigation = useNavigation();
  return (
    <Card>
      <Touchable onPress={() => navigation.navigate("Order", { orderId: order.id })} style={styles.summary}>
        <Row>
          <Thumbnail photoUrl={order.vendor.logoUrl} category={order.vendor.category} size={52} />
          <Column grow>
            <Text variant="heading" numberOfLines={2}>
              {order.vendor.name}
            </Text>
            <Text variant="caption">
              #{order.number} · {formatDayAndTime(order.createdAt)}
            </Text>
          </Column>
        </Row>
        <Text variant="caption" numberOfLines={2}>
          {summarizeLines(order.lines)}
        </Text>
        <Row spread>
          <Badge {...ORDER_STATUS_BADGES[order.status]} />
          <Text variant="strong">{formatNaira(order.totalKobo)}</Text>
        </Row>
      </Touchable>
      {!isOrderActive(order) && <ReorderButton order={order} variant="secondary" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
});
