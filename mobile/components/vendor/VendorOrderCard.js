import { StyleSheet } from "react-native";
import { colors, spacing } from "../../constants/theme.js";
import { joinDetails } from "../../utils/format.js";
import { OrderLines } from "../orders/OrderLines.js";
import { AmountRow, Card, Column, Divider, IconButton, Row, Text } from "../ui/index.js";
import { AnswerActions } from "./AnswerActions.js";
import { OrderTimer } from "./OrderTimer.js";
import { PrepareActions } from "./PrepareActions.js";
import { RiderArrival } from "./RiderArrival.js";

/** An order with the next step that its vendor can take. `onOpen` adds a button for its other actions. */
export function VendorOrderCard({ order, onOpen, renderLineAction }) {
  const isNew = order.allowedActions.includes("accept");
  return (
    <Card style={isNew && styles.newOrder}>
      <Row gap="sm">
        <Column grow>
          <Row spread gap="xs">
            <Text role="heading" variant="title">
              #{order.number}
            </Text>
            <OrderTimer order={order} />
          </Row>
          <Text variant="caption">
            {joinDetails(order.customer.firstName, order.paymentMethod === "cash" ? "pays the rider" : "paid online")}
          </Text>
        </Column>
        {onOpen && (
          <IconButton
            icon="dots-vertical"
            tone="light"
            label={`More for order ${order.number}`}
            onPress={onOpen}
            style={styles.moreButton}
          />
        )}
      </Row>
      {Boolean(order.statusReason) && <Text>{order.statusReason}</Text>}
      <Divider />
      <OrderLines lines={order.lines} renderAction={renderLineAction} />
      {order.lines.length > 1 && <AmountRow label="Subtotal" amountKobo={order.subtotalKobo} />}
      <RiderArrival order={order} />
      {isNew ? <AnswerActions order={order} /> : <PrepareActions order={order} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  newOrder: { borderWidth: 2, borderColor: colors.route },
  moreButton: { marginLeft: -spacing.sm, marginRight: -spacing.md },
});
