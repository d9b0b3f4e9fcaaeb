import { SECOND_MS } from "@kawo/domain";
import { Badge, Column, Text } from "../../../../components/ui/index.js";
import { useIsOnline } from "../../../../hooks/shared/useDeviceStatus.js";
import { useNow } from "../../../../hooks/shared/useNow.js";
import { useTracking } from "../../../../hooks/shared/useTracking.js";
import { formatDuration, formatTime } from "../../../../utils/format.js";

export function Eta({ order }) {
  const now = useNow(5 * SECOND_MS);
  const isOnline = useIsOnline();
  const { etaAt, etaQuality } = useTracking(order.id) ?? order;

  if (!etaAt) {
    return (
      <Column grow>
        <Text variant="caption">We're working out the arrival time.</Text>
      </Column>
    );
  }
  return (
    <Column grow>
      <Text variant="caption">Arriving at {formatTime(etaAt)}</Text>
      <Text role="timer" variant="display">
        {formatDuration(new Date(etaAt) - now)}
      </Text>
      {etaQuality === "approximate" && <Badge label="Approximate" />}
      {(etaQuality === "stale" || !isOnline) && <Badge tone="warning" label="Stale estimate" />}
    </Column>
  );
}
