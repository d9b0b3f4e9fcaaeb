import { useVendorOrderAction } from "../../hooks/vendor/useVendorOrders.js";
import { Button, Row } from "../ui/index.js";

const ADDED_MINUTES = 10;

export function PrepareActions({ order }) {
  const isStarted = order.allowedActions.includes("markReady");
  const advanceOrder = useVendorOrderAction(order.id, isStarted ? "mark-ready" : "start-preparing");
  const addPrepTime = useVendorOrderAction(order.id, "add-prep-time");
  if (!order.allowedActions.includes("addPrepTime")) return null;

  return (
    <Row gap="sm">
      <Button
        variant="secondary"
        label={`+${ADDED_MINUTES} min`}
        requiresNetwork
        isPending={addPrepTime.isPending}
        onPress={() => addPrepTime.mutate({ minutes: ADDED_MINUTES })}
      />
      <Button
        label={isStarted ? "Mark ready" : "Start preparing"}
        grow
        requiresNetwork
        isPending={advanceOrder.isPending}
        onPress={() => advanceOrder.mutate()}
      />
    </Row>
  );
}
