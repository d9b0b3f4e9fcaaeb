import { describeDiscount, formatCount } from "@kawo/domain";
import { Badge, Card, Column, Row, Text } from "../../../../components/ui/index.js";
import { formatDayInSentence, formatQuantity, joinDetails } from "../../../../utils/format.js";
import { PromotionActions } from "./PromotionActions.js";

const STATUS_BADGES = {
  scheduled: { label: "Scheduled", tone: "info" },
  running: { label: "Running", tone: "success" },
  paused: { label: "Paused", tone: "warning" },
  used_up: { label: "Used up", tone: "neutral" },
  ended: { label: "Ended", tone: "neutral" },
};

function describePeriod({ status, startsAt, endsAt }) {
  // `endsAt` is exclusive: midnight belongs to the day after the last one.
  const lastDay = endsAt && formatDayInSentence(Date.parse(endsAt) - 1);
  if (status === "ended") return `Ended ${lastDay}`;
  return joinDetails(
    status === "scheduled" && `Starts ${formatDayInSentence(startsAt)}`,
    lastDay ? `Ends ${lastDay}` : "No end date",
  );
}

function describeUses({ useCount, maxUseCount, maxUsesPerCustomer }) {
  const uses = maxUseCount
    ? `${formatCount(useCount)} of ${formatQuantity(maxUseCount, "time")}`
    : formatQuantity(useCount, "time");
  return joinDetails(`Used ${uses}`, maxUsesPerCustomer && `${formatCount(maxUsesPerCustomer)} per customer`);
}

export function PromotionCard({ promotion }) {
  return (
    <Card>
      <Row spread>
        <Badge tone="primary" label={promotion.code ? `Code ${promotion.code}` : "No code needed"} />
        <Badge {...STATUS_BADGES[promotion.status]} />
      </Row>
      <Column gap="xs">
        <Text variant="heading">{describeDiscount(promotion)}</Text>
        <Text variant="caption">{describePeriod(promotion)}</Text>
        <Text variant="caption">{describeUses(promotion)}</Text>
      </Column>
      {promotion.status !== "ended" && <PromotionActions promotion={promotion} />}
    </Card>
  );
}
