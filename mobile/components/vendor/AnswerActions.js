import { MAX_PREP_MINUTES, MIN_PREP_MINUTES } from "@kawo/domain";
import { useState } from "react";
import { useVendorOrderAction } from "../../hooks/vendor/useVendorOrders.js";
import { useVendorStore } from "../../hooks/vendor/useVendorStore.js";
import { ReasonSheet } from "../forms/index.js";
import { Button, Column, Divider, Row, Stepper, Text } from "../ui/index.js";

export const VENDOR_REASONS = ["Out of stock", "We're too busy", "We're closing"];

export function AnswerActions({ order }) {
  const usualPrepMinutes = useVendorStore().data?.prepMinutes ?? MIN_PREP_MINUTES;
  const acceptOrder = useVendorOrderAction(order.id, "accept");
  const rejectOrder = useVendorOrderAction(order.id, "reject");
  const [chosenPrepMinutes, setChosenPrepMinutes] = useState(null);
  const [isRejecting, setIsRejecting] = useState(false);
  const prepMinutes = chosenPrepMinutes ?? usualPrepMinutes;

  return (
    <>
      <Divider />
      <Column gap="xs">
        <Text variant="caption">Ready in</Text>
        <Stepper
          label="prep time"
          unit="min"
          value={prepMinutes}
          min={MIN_PREP_MINUTES}
          max={MAX_PREP_MINUTES}
          step={5}
          onChange={setChosenPrepMinutes}
        />
      </Column>
      <Row>
        <Button variant="danger" label="Reject" requiresNetwork onPress={() => setIsRejecting(true)} />
        <Button
          label="Accept"
          grow
          requiresNetwork
          isPending={acceptOrder.isPending}
          onPress={() => acceptOrder.mutate({ prepMinutes })}
        />
      </Row>
      {isRejecting && (
        <ReasonSheet
          title={`Reject #${order.number}?`}
          message="The customer sees your reason and is not charged."
          suggestions={VENDOR_REASONS}
          submitLabel="Reject order"
          isDestructive
          mutation={rejectOrder}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </>
  );
}
