import { Button } from "../../../../components/ui/index.js";
import { useDialog } from "../../../../context/DialogContext.js";
import { useCancelOrder } from "../../../../hooks/customer/useOrders.js";

export function CancelOrderButton({ order, ...props }) {
  const dialog = useDialog();
  const cancelOrder = useCancelOrder(order.id);

  async function confirmCancel() {
    const isConfirmed = await dialog.confirm({
      title: "Cancel this order?",
      message: order.paymentStatus === "paid" ? "You'll get a full refund." : "You won't be charged.",
      confirmLabel: "Cancel order",
      cancelLabel: "Keep order",
      isDestructive: true,
    });
    if (isConfirmed) cancelOrder.mutate();
  }

  return (
    <Button label="Cancel order" requiresNetwork isPending={cancelOrder.isPending} onPress={confirmCancel} {...props} />
  );
}
