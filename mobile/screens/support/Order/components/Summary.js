import { OrderStatusCard } from "../../../../components/orders/OrderStatusCard.js";
import { RouteRail, Text } from "../../../../components/ui/index.js";
import { formatTime, joinDetails } from "../../../../utils/format.js";

export function Summary({ order }) {
  const { addressSnapshot: address, etaAt } = order;
  const directions = joinDetails(address?.notes, order.deliveryNote);
  return (
    <OrderStatusCard order={order}>
      <RouteRail
        pickup={{ caption: "From", title: order.vendor.name }}
        dropoff={{
          caption: joinDetails("To", etaAt && `arriving at ${formatTime(etaAt)}`),
          title: address?.line ?? "Address deleted",
        }}
      />
      {directions !== "" && <Text variant="caption">{directions}</Text>}
    </OrderStatusCard>
  );
}
