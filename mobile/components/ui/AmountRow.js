import { formatNaira } from "@kawo/domain";
import { Column, Row } from "./Stack.js";
import { Text } from "./Text.js";

/** One line of a receipt or statement. */
export function AmountRow({ label, amountKobo, color, isTotal }) {
  const amount = formatNaira(amountKobo);
  return (
    <Row accessible aria-label={`${label} ${amount}`}>
      <Column grow>
        <Text variant={isTotal ? "title" : "body"} color={color}>
          {label}
        </Text>
      </Column>
      <Text variant={isTotal ? "title" : "strong"} color={color}>
        {amount}
      </Text>
    </Row>
  );
}
