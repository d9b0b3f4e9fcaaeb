import { StyleSheet, View } from "react-native";
import { Card, Column, Text } from "../../../../components/ui/index.js";
import { ORDER_STATUS_BADGES } from "../../../../constants/labels.js";
import { colors, radii, spacing } from "../../../../constants/theme.js";
import { formatDayAndTime, joinDetails } from "../../../../utils/format.js";

/** An event that is not listed is a change of status, and takes the status's label. */
const EVENT_LABELS = {
  picked_up: "Picked up",
  paid_online: "Paid online after choosing cash",
  prep_time_added: "Prep time added",
  line_removed: "Item removed",
  rider_assigned: "Rider assigned",
  rider_unassigned: "Rider taken off",
  code_locked: "Delivery code locked",
  code_unlocked: "Delivery code unlocked",
  stalled_without_rider: "Late: no rider",
  stalled_before_pickup: "Late: not picked up",
  stalled_after_pickup: "Late: not delivered",
  settled: "Settled",
};

export function Timeline({ events }) {
  return (
    <Card>
      <Text role="heading" variant="heading">
        Timeline
      </Text>
      <View>
        {events.map((event, index) => (
          <TimelineEvent key={event.id} event={event} isLast={index === events.length - 1} />
        ))}
      </View>
    </Card>
  );
}

function TimelineEvent({ event, isLast }) {
  const actor = event.actorName ? `${event.actorName} (${event.actorRole})` : "Automatic";
  return (
    <Column style={[styles.event, isLast && styles.lastEvent]}>
      <View style={[styles.dot, isLast && styles.lastDot]} />
      <Text variant="strong">{EVENT_LABELS[event.type] ?? ORDER_STATUS_BADGES[event.type]?.label ?? "Updated"}</Text>
      {Boolean(event.note) && <Text>{event.note}</Text>}
      <Text variant="caption">{joinDetails(formatDayAndTime(event.createdAt), actor)}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  event: {
    marginLeft: 5,
    paddingLeft: spacing.lg,
    paddingBottom: spacing.md,
    borderLeftWidth: 2,
    borderColor: colors.border,
  },
  lastEvent: { paddingBottom: 0, borderColor: colors.card },
  dot: {
    position: "absolute",
    left: -7,
    width: 12,
    height: 12,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  lastDot: { backgroundColor: colors.primary },
});
