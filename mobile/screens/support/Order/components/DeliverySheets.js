import { formatNaira } from "@kawo/domain";
import { useState } from "react";
import { ReasonSheet } from "../../../../components/forms/index.js";
import { ChoiceRow } from "../../../../components/ui/index.js";
import { useOrderAction } from "../../../../hooks/support/useSupportActions.js";

export function CancelSheet({ order, onClose }) {
  const cancelOrder = useOrderAction(order, "cancel", "Order cancelled");
  const outcome = order.refundLimitKobo > 0 ? `is refunded ${formatNaira(order.refundLimitKobo)}` : "pays nothing";
  return (
    <ReasonSheet
      title={`Cancel #${order.number}?`}
      message={`The customer ${outcome}. Everyone on the order sees your reason.`}
      suggestions={["The customer asked", "No rider is available"]}
      submitLabel="Cancel order"
      isDestructive
      mutation={cancelOrder}
      onClose={onClose}
    />
  );
}

export function ReassignSheet({ order, onClose }) {
  const reassignRider = useOrderAction(order, "reassign-rider", "Looking for another rider");
  return (
    <ReasonSheet
      title="Reassign the rider?"
      message="The order is offered to the nearest other rider. This rider isn't paid for it, and sees your reason."
      suggestions={["Not reachable", "Vehicle problem"]}
      submitLabel="Find another rider"
      mutation={reassignRider}
      onClose={onClose}
    />
  );
}

export function UnlockCodeSheet({ order, onClose }) {
  const unlockCode = useOrderAction(order, "unlock-code", "Code unlocked");
  return (
    <ReasonSheet
      title="Unlock the delivery code?"
      message="The rider can try again. First check that they are with the right customer."
      suggestions={["Checked with the customer"]}
      submitLabel="Unlock code"
      mutation={unlockCode}
      onClose={onClose}
    />
  );
}

export function DeliverSheet({ order, onClose }) {
  const deliverOrder = useOrderAction(order, "deliver", "Marked as delivered");
  const [isCashConfirmed, setIsCashConfirmed] = useState(false);
  return (
    <ReasonSheet
      title="Mark as delivered?"
      message="This ends the order without its code, and pays the vendor and the rider. Everyone on the order sees your reason."
      suggestions={["The customer confirmed it"]}
      submitLabel="Confirm delivery"
      mutation={deliverOrder}
      extraValues={{ cashCollectedKobo: isCashConfirmed ? order.totalKobo : null }}
      onClose={onClose}
    >
      {order.paymentMethod === "cash" && (
        <ChoiceRow
          role="checkbox"
          title={`The rider collected ${formatNaira(order.totalKobo)} in cash`}
          isChecked={isCashConfirmed}
          onPress={() => setIsCashConfirmed(!isCashConfirmed)}
        />
      )}
    </ReasonSheet>
  );
}

export function FailSheet({ order, onClose }) {
  const failDelivery = useOrderAction(order, "fail", "Marked as not delivered");
  const [isCashRefused, setIsCashRefused] = useState(false);
  return (
    <ReasonSheet
      title="Mark as not delivered?"
      message="This ends the order, and you then decide who is paid. Everyone on the order sees your reason."
      submitLabel="End the order"
      isDestructive
      mutation={failDelivery}
      extraValues={{ isCashRefused }}
      onClose={onClose}
    >
      {order.paymentMethod === "cash" && (
        <ChoiceRow
          role="checkbox"
          title="The customer refused to pay"
          subtitle="This switches cash off for them."
          isChecked={isCashRefused}
          onPress={() => setIsCashRefused(!isCashRefused)}
        />
      )}
    </ReasonSheet>
  );
}
