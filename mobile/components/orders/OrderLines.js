import { formatNaira } from "@kawo/domain";
import { StyleSheet } from "react-native";
import { formatOptions } from "../../utils/format.js";
import { Badge, Column, Row, Text } from "../ui/index.js";

/** An order's lines. `renderAction(line)` adds a control to each line that has not been removed. */
export function OrderLines({ lines, renderAction }) {
  return (
    <Column gap="sm">
      {lines.map((line) => (
        <Row key={line.id} gap="sm" style={!renderAction && styles.topAligned}>
          <Column grow>
            <Text style={line.isRemoved && styles.removed}>
              <Text variant="strong">{line.quantity} × </Text>
              {line.nameSnapshot}
            </Text>
            {line.options.length > 0 && <Text variant="caption">{formatOptions(line.options)}</Text>}
          </Column>
          {line.isRemoved ? (
            <Badge label="Unavailable" />
          ) : (
            <>
              <Text variant="strong">{formatNaira(line.unitPriceKobo * line.quantity)}</Text>
              {renderAction?.(line)}
            </>
          )}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  topAligned: { alignItems: "flex-start" },
  removed: { textDecorationLine: "line-through" },
});
