import { ORDER_STATUS_BADGES } from "../../constants/labels.js";
import { formatDayAndTime } from "../../utils/format.js";
import { Badge, Card, Row, Text } from "../ui/index.js";

/** An order's status, with when and why it ended, above `children`. */
export function OrderStatusCard({ order, children }) {
  return (
    <Card>
      <Row spread>
        <Badge {...ORDER_STATUS_BADGES[order.status]} />
        {order.endedAt && <Text variant="caption">{formatDayAndTime(order.endedAt)}</Text>}
      </Row>
      {Boolean(order.statusReason) && <Text>{order.statusReason}</Text>}
      {children}
    </Card>
  );
}
