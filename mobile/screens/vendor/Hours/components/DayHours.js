import { WEEKDAY_NAMES } from "@kawo/domain";
import { StyleSheet } from "react-native";
import { Column, Row, Text, Toggle, Touchable } from "../../../../components/ui/index.js";
import { PickerField } from "../../../../components/vendor/PickerField.js";
import { colors, sizes, spacing } from "../../../../constants/theme.js";

const DEFAULT_HOURS = { opens: "08:00", closes: "20:00" };

function getClosingLabel({ opens, closes }) {
  if (closes === opens) return "Closes after 24 h";
  return closes < opens ? "Closes next day" : "Closes";
}

/** One weekday. `hours` is `{ opens, closes }`, or undefined for a closed day. */
export function DayHours({ weekday, hours, onChange, onCopy }) {
  const dayName = WEEKDAY_NAMES[weekday];
  return (
    <Column style={styles.day}>
      <Row>
        <Column grow>
          <Text variant="heading">{dayName}</Text>
        </Column>
        {hours ? (
          <Touchable label={`Copy to all days from ${dayName}`} onPress={() => onCopy(hours)} style={styles.copyButton}>
            <Text variant="label" color={colors.primaryText}>
              Copy to all
            </Text>
          </Touchable>
        ) : (
          <Text variant="label">Closed</Text>
        )}
        <Toggle
          label={`Open on ${dayName}`}
          value={Boolean(hours)}
          onChange={(isOpen) => onChange(isOpen ? DEFAULT_HOURS : undefined)}
        />
      </Row>
      {hours && (
        <Row style={styles.times}>
          <PickerField
            mode="time"
            label="Opens"
            accessibleName={`${dayName} opens`}
            value={hours.opens}
            onChange={(opens) => onChange({ ...hours, opens })}
          />
          <PickerField
            mode="time"
            label={getClosingLabel(hours)}
            accessibleName={`${dayName} closes`}
            value={hours.closes}
            onChange={(closes) => onChange({ ...hours, closes })}
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  day: { paddingVertical: spacing.xs },
  copyButton: { justifyContent: "center", minHeight: sizes.touchTarget },
  times: { alignItems: "flex-end", paddingBottom: spacing.md },
});
