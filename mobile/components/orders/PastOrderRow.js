import { formatNaira } from "@kawo/domain";
import { StyleSheet } from "react-native";
import { ORDER_STATUS_BADGES } from "../../constants/labels.js";
import { formatDayAndTime } from "../../utils/format.js";
import { Badge, Column, ListRow, Text } from "../ui/index.js";

/** A ListRow with when an order ended, how, and an amount. */
export function PastOrderRow({ order, amountKobo, ...props }) {
  const outcome = (
    <Column gap="xs" style={styles.outcome}>
      <Text variant="strong">{formatNaira(amountKobo)}</Text>
      <Badge {...ORDER_STATUS_BADGES[order.status]} />
    </Column>
  );
  return <ListRow subtitle={formatDayAndTime(order.endedAt)} trailing={outcome} {...props} />;
}

const styles = StyleSheet.create({
  outcome: { alignItems: "flex-end" },
});
