import { describeDiscount } from "@kawo/domain";
import { Button, Row } from "../../../../components/ui/index.js";
import { useDialog } from "../../../../context/DialogContext.js";
import { usePromotionAction } from "../../../../hooks/vendor/usePromotions.js";

export function PromotionActions({ promotion }) {
  const dialog = useDialog();
  const isPaused = promotion.status === "paused";
  const togglePause = usePromotionAction(promotion.id, isPaused ? "resume" : "pause");
  const endPromotion = usePromotionAction(promotion.id, "end");

  async function confirmEnd() {
    const isConfirmed = await dialog.confirm({
      title: `End “${describeDiscount(promotion)}”?`,
      message: "It can't be resumed. Orders already placed keep their discount.",
      confirmLabel: "End now",
      isDestructive: true,
    });
    if (isConfirmed) endPromotion.mutate();
  }

  return (
    <Row gap="sm">
      <Button
        variant="danger"
        label="End"
        grow
        requiresNetwork
        isPending={endPromotion.isPending}
        onPress={confirmEnd}
      />
      <Button
        variant="secondary"
        icon={isPaused ? "play" : "pause"}
        label={isPaused ? "Resume" : "Pause"}
        grow
        requiresNetwork
        isPending={togglePause.isPending}
        onPress={() => togglePause.mutate()}
      />
    </Row>
  );
}
