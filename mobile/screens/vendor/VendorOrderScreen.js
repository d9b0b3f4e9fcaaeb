import { useState } from "react";
import { ReasonSheet } from "../../components/forms/index.js";
import { Header, QueryContent, Screen, ScrollContent } from "../../components/layout/index.js";
import { GetHelpButton } from "../../components/orders/GetHelpButton.js";
import { Button, IconButton } from "../../components/ui/index.js";
import { VENDOR_REASONS } from "../../components/vendor/AnswerActions.js";
import { VendorOrderCard } from "../../components/vendor/VendorOrderCard.js";
import { useDialog } from "../../context/DialogContext.js";
import { useVendorOrder, useVendorOrderAction } from "../../hooks/vendor/useVendorOrders.js";
import { formatDayAndTime } from "../../utils/format.js";

export function VendorOrderScreen({ route }) {
  const query = useVendorOrder(route.params.orderId);
  return (
    <Screen header={<Header title="Order" subtitle={query.data && formatDayAndTime(query.data.placedAt)} />}>
      <QueryContent query={query}>
        {(order) => (
          <ScrollContent query={query}>
            <VendorOrderCard
              order={order}
              renderLineAction={
                order.allowedActions.includes("removeLine")
                  ? (line) => <RemoveLineButton order={order} line={line} />
                  : undefined
              }
            />
            <GetHelpButton orderId={order.id} />
            {order.allowedActions.includes("cancel") && <CancelButton order={order} />}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}

function RemoveLineButton({ order, line }) {
  const dialog = useDialog();
  const removeLine = useVendorOrderAction(order.id, "remove-line");
  const isLastLine = order.lines.every((otherLine) => otherLine === line || otherLine.isRemoved);

  async function confirmRemove() {
    const isConfirmed = await dialog.confirm({
      title: `Is ${line.nameSnapshot} unavailable?`,
      message: isLastLine
        ? "It is the only item, so the order will be cancelled."
        : "The customer is told and doesn't pay for it.",
      confirmLabel: "Remove item",
      isDestructive: true,
    });
    if (isConfirmed) removeLine.mutate({ lineId: line.id });
  }

  return (
    <IconButton
      icon="close"
      label={`Remove ${line.nameSnapshot}`}
      requiresNetwork
      disabled={removeLine.isPending}
      onPress={confirmRemove}
    />
  );
}

function CancelButton({ order }) {
  const cancelOrder = useVendorOrderAction(order.id, "cancel");
  const [isCancelling, setIsCancelling] = useState(false);
  return (
    <>
      <Button variant="plain" label="Cancel this order" requiresNetwork onPress={() => setIsCancelling(true)} />
      {isCancelling && (
        <ReasonSheet
          title={`Cancel #${order.number}?`}
          message="The customer sees your reason and gets a full refund."
          suggestions={VENDOR_REASONS}
          submitLabel="Cancel order"
          isDestructive
          mutation={cancelOrder}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </>
  );
}
