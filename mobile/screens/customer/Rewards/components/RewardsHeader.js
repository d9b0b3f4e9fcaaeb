import { describeDiscount, formatCount, REWARDS, VOUCHER_LIFETIME_DAYS } from "@kawo/domain";
import { Header } from "../../../../components/layout/index.js";
import { Button, Column, Text } from "../../../../components/ui/index.js";
import { colors } from "../../../../constants/theme.js";
import { useDialog } from "../../../../context/DialogContext.js";
import { useRedeemReward } from "../../../../hooks/customer/useRewards.js";
import { formatDayInSentence, formatQuantity } from "../../../../utils/format.js";

export function RewardsHeader({ rewards }) {
  if (!rewards) return <Header title="Rewards" />;
  const { pointsBalance, nextExpiry } = rewards;
  return (
    <Header title="Rewards">
      <Column>
        <Text variant="label" color={colors.secondaryTextOnDark}>
          Your points
        </Text>
        <Text
          variant="hero"
          color={colors.textOnDark}
          aria-label={`Balance: ${formatQuantity(pointsBalance, "point")}`}
        >
          {formatCount(pointsBalance)}
        </Text>
        {nextExpiry && (
          <Text variant="label" color={colors.secondaryTextOnDark}>
            {formatQuantity(nextExpiry.points, "point")} will expire {formatDayInSentence(nextExpiry.expiresAt)}
          </Text>
        )}
      </Column>
      {REWARDS.map((reward) => (
        <RedeemButton key={reward.id} reward={reward} missingPoints={reward.points - pointsBalance} />
      ))}
    </Header>
  );
}

function RedeemButton({ reward, missingPoints }) {
  const dialog = useDialog();
  const redeemReward = useRedeemReward();

  function explainMissingPoints() {
    const title = `You need ${formatQuantity(missingPoints, "more point")}`;
    dialog.alert({ title, message: "Every ₦100 of items in a delivered order earns a point." });
  }

  async function confirmRedeem() {
    const isConfirmed = await dialog.confirm({
      title: `Spend ${reward.points} points?`,
      message: `You get a voucher for one order: ${describeDiscount(reward)}. It lasts ${VOUCHER_LIFETIME_DAYS} days.`,
      confirmLabel: "Get voucher",
    });
    if (isConfirmed) redeemReward.mutate(reward.id);
  }

  return (
    <Button
      variant={missingPoints > 0 ? "dark" : "primary"}
      icon={missingPoints > 0 ? "lock-outline" : "ticket-percent-outline"}
      label={describeDiscount(reward)}
      detail={`${reward.points} points`}
      requiresNetwork
      isPending={redeemReward.isPending}
      onPress={missingPoints > 0 ? explainMissingPoints : confirmRedeem}
    />
  );
}
