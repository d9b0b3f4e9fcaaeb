import { Card, Divider, Row, Text } from "../ui/index.js";
import { OrderLines } from "./OrderLines.js";
import { PaymentStatusBadge } from "./PaymentStatusBadge.js";
import { PriceBreakdown } from "./PriceBreakdown.js";

export function ReceiptCard({ order }) {
  return (
    <Card>
      <Row spread>
        <Text role="heading" variant="heading">
          Receipt
        </Text>
        <PaymentStatusBadge order={order} />
      </Row>
      <OrderLines lines={order.lines} />
      <Divider />
      <PriceBreakdown totals={order} />
    </Card>
  );
}
