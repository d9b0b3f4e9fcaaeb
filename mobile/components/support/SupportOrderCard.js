import { formatNaira } from "@kawo/domain";
import { useNavigation } from "@react-navigation/native";
import { ORDER_STATUS_BADGES } from "../../constants/labels.js";
import { formatDayAndTime, joinDetails } from "../../utils/format.js";
import { Badge, Card, Column, Row, Text } from "../ui/index.js";

export function SupportOrderCard({ order }) {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate("Order", { orderId: order.id }, { pop: true })}>
      <Column gap="xs">
        <Row spread>
          <Text variant="title">#{order.number}</Text>
          <Badge {...ORDER_STATUS_BADGES[order.status]} />
        </Row>
        <Text numberOfLines={2}>{joinDetails(order.vendorName, order.customerName)}</Text>
        <Row spread>
          <Text variant="caption">{formatDayAndTime(order.createdAt)}</Text>
          <Text variant="strong">{formatNaira(order.totalKobo)}</Text>
        </Row>
      </Column>
      {order.lateReason && <Badge tone="danger" label={order.lateReason} />}
      {order.settlementStatus === "due" && <Badge tone="warning" label="Decide who is paid" />}
      {order.hasBlockedRefund && <Badge tone="danger" label="A refund needs attention" />}
      {order.refundedKobo > 0 && !order.hasBlockedRefund && (
        <Badge tone="info" label={`Refunded ${formatNaira(order.refundedKobo)}`} />
      )}
    </Card>
  );
}
