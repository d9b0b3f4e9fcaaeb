import { formatNaira } from "@kawo/domain";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../../constants/theme.js";
import { formatDay, formatLagosTime, formatQuantity } from "../../utils/format.js";
import { Card } from "./Card.js";
import { Text } from "./Text.js";
import { Touchable } from "./Touchable.js";

const MAX_BAR_HEIGHT = 96;
const MIN_BAR_HEIGHT = 4;

/** A card for a week of `days`, each `{ day, count, amountKobo }`. `countNoun` names what `count` counts. */
export function BarChart({ days, countNoun }) {
  const [selectedIndex, setSelectedIndex] = useState(days.length - 1);
  const selectedDay = days[selectedIndex];
  const maxAmountKobo = Math.max(1, ...days.map((day) => day.amountKobo));

  return (
    <Card>
      <View>
        <Text variant="caption">
          {formatDay(selectedDay.day)} · {formatQuantity(selectedDay.count, countNoun)}
        </Text>
        <Text variant="display">{formatNaira(selectedDay.amountKobo)}</Text>
      </View>
      <View style={styles.chart}>
        {days.map(({ day, amountKobo }, index) => (
          <Bar
            key={day}
            day={day}
            amountKobo={amountKobo}
            height={Math.max((amountKobo / maxAmountKobo) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT)}
            isSelected={index === selectedIndex}
            onPress={() => setSelectedIndex(index)}
          />
        ))}
      </View>
    </Card>
  );
}

function Bar({ day, amountKobo, height, isSelected, onPress }) {
  return (
    <Touchable
      role="radio"
      label={`${formatDay(day)}: ${formatNaira(amountKobo)}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.column}
    >
      <View style={[styles.bar, { height }, isSelected && styles.selectedBar]} />
      <Text variant="label" numberOfLines={1} adjustsFontSizeToFit color={isSelected ? colors.text : undefined}>
        {formatLagosTime(day, "EEE")}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", minHeight: MAX_BAR_HEIGHT + spacing.xl },
  column: { flex: 1, alignItems: "center", justifyContent: "flex-end", gap: spacing.sm },
  bar: { width: "64%", borderRadius: spacing.sm, backgroundColor: colors.mutedRoute },
  selectedBar: { backgroundColor: colors.route },
});
