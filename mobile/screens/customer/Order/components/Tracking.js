import { formatNaira } from "@kawo/domain";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { OrderMapScreen } from "../../../../components/map/OrderMapScreen.js";
import { GetHelpButton } from "../../../../components/orders/GetHelpButton.js";
import { PaymentStatusBadge } from "../../../../components/orders/PaymentStatusBadge.js";
import { Banner, Button, Column, Divider, ListRow, Row, Text } from "../../../../components/ui/index.js";
import { CATEGORY_APPEARANCE, VEHICLE_APPEARANCE } from "../../../../constants/labels.js";
import { useMaskedCall } from "../../../../hooks/shared/useMaskedCall.js";
import { formatItemCount } from "../../../../utils/orderLines.js";
import { CancelOrderButton } from "./CancelOrderButton.js";
import { DeliveryCode } from "./DeliveryCode.js";
import { Eta } from "./Eta.js";
import { OrderProgressBar } from "./OrderProgressBar.js";
import { StatusPill } from "./StatusPill.js";

export function Tracking({ order }) {
  const callRider = useMaskedCall(order.id);
  const removedNames = order.lines.flatMap((line) => (line.isRemoved ? line.nameSnapshot : [])).join(", ");
  return (
    <OrderMapScreen order={order} pill={<StatusPill order={order} />}>
      <Row>
        <Eta order={order} />
        <DeliveryCode code={order.deliveryCode} />
      </Row>
      <OrderProgressBar status={order.status} />
      {removedNames !== "" && <Banner message={`Unavailable, so you don't pay for it: ${removedNames}`} />}
      <Divider />
      <OrderSummary order={order} />
      <Row>
        <GetHelpButton orderId={order.id} grow />
        {order.allowedActions.includes("cancel") && <CancelOrderButton order={order} variant="danger" grow />}
        {order.rider && (
          <Button
            icon="phone"
            label="Call rider"
            grow
            requiresNetwork
            isPending={callRider.isPending}
            onPress={() => callRider.mutate()}
          />
        )}
      </Row>
    </OrderMapScreen>
  );
}

function describeCarrier({ rider, vendor, lines }) {
  if (!rider)
    return { icon: CATEGORY_APPEARANCE[vendor.category].icon, title: vendor.name, subtitle: formatItemCount(lines) };
  const { icon, label } = VEHICLE_APPEARANCE[rider.vehicle];
  return { icon, title: rider.firstName, subtitle: `${label} · ${rider.plateNumber}` };
}

function OrderSummary({ order }) {
  const navigation = useNavigation();
  const total = (
    <Column gap="xs" style={styles.total}>
      <Text variant="strong">{formatNaira(order.totalKobo)} ›</Text>
      <PaymentStatusBadge order={order} />
    </Column>
  );
  return (
    <ListRow
      {...describeCarrier(order)}
      trailing={total}
      accessibilityHint="Opens the receipt"
      onPress={() => navigation.navigate("Receipt", { orderId: order.id })}
      style={styles.summary}
    />
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: 0 },
  total: { alignItems: "flex-end" },
});
