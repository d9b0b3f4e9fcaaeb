import { DAY_MS } from "@kawo/domain";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import { Card, ChoiceRow, Row } from "../../../../components/ui/index.js";
import { PickerField } from "../../../../components/vendor/PickerField.js";
import { formatLagosTime } from "../../../../utils/format.js";

const DEFAULT_DAY_COUNT = 7;

function getDefaultEndDate(startDate) {
  return formatLagosTime(Date.parse(startDate) + (DEFAULT_DAY_COUNT - 1) * DAY_MS, "yyyy-MM-dd");
}

export function DateFields({ control }) {
  const start = useController({ control, name: "startDate", rules: { deps: "endDate" } });
  const end = useController({ control, name: "endDate" });
  const { value: startDate, onChange: setStartDate } = start.field;
  const { value: endDate, onChange: setEndDate } = end.field;

  return (
    <Card>
      <Row style={styles.dates}>
        <PickerField mode="date" label="First day" value={startDate} onChange={setStartDate} />
        {endDate !== null && (
          <PickerField
            mode="date"
            label="Last day"
            value={endDate}
            errorMessage={end.fieldState.error?.message}
            onChange={setEndDate}
          />
        )}
      </Row>
      <ChoiceRow
        role="checkbox"
        title="Run until I end it"
        isChecked={endDate === null}
        onPress={() => setEndDate(endDate === null ? getDefaultEndDate(startDate) : null)}
        style={styles.checkbox}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  dates: { alignItems: "flex-start" },
  checkbox: { paddingVertical: 0 },
});
