import { Button } from "../../../../components/ui/index.js";
import { useDialog } from "../../../../context/DialogContext.js";
import { useLeaveStore } from "../../../../hooks/vendor/useStaff.js";

export function LeaveStoreButton({ storeName }) {
  const dialog = useDialog();
  const leaveStore = useLeaveStore();

  async function confirmLeave() {
    const isConfirmed = await dialog.confirm({
      title: `Leave ${storeName}?`,
      message: "You will stop getting its orders. Only the owner can add you again.",
      confirmLabel: "Leave",
      isDestructive: true,
    });
    if (isConfirmed) leaveStore.mutate();
  }

  return (
    <Button
      variant="danger"
      label="Leave this shop"
      requiresNetwork
      isPending={leaveStore.isPending}
      onPress={confirmLeave}
    />
  );
}
