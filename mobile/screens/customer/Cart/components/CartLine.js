import { formatNaira, MAX_LINE_QUANTITY } from "@kawo/domain";
import { StyleSheet } from "react-native";
import { useDispatch } from "react-redux";
import { Badge, Column, IconButton, Row, Stepper, Text } from "../../../../components/ui/index.js";
import { spacing } from "../../../../constants/theme.js";
import { quantityChanged } from "../../../../store/cartSlice.js";
import { formatOptions } from "../../../../utils/format.js";

/** `quotedLine` is the server's view of `line`, once there is one. */
export function CartLine({ line, quotedLine }) {
  const dispatch = useDispatch();
  const { unitPriceKobo, problem } = quotedLine ?? line;
  const setQuantity = (quantity) => dispatch(quantityChanged({ key: line.key, quantity }));

  return (
    <Row gap="sm" style={styles.line}>
      <Column grow gap="xs">
        <Text variant="strong">{line.name}</Text>
        {line.options.length > 0 && <Text variant="caption">{formatOptions(line.options)}</Text>}
        {problem ? <Badge tone="danger" label={problem} /> : <Text>{formatNaira(unitPriceKobo * line.quantity)}</Text>}
      </Column>
      {problem ? (
        <IconButton
          icon="trash-can-outline"
          tone="danger"
          label={`Remove ${line.name}`}
          onPress={() => setQuantity(0)}
        />
      ) : (
        <Stepper label={line.name} value={line.quantity} min={0} max={MAX_LINE_QUANTITY} onChange={setQuantity} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: spacing.md },
});
