import { sumBy } from "@kawo/domain";
import { formatQuantity } from "./format.js";

/** "3 items", for the lines of a cart or an order. */
export function formatItemCount(lines) {
  return formatQuantity(
    sumBy(lines, (line) => (line.isRemoved ? 0 : line.quantity)),
    "item",
  );
}

/** "2 × Party jollof rice, 1 × Zobo" */
export function summarizeLines(orderLines) {
  return orderLines
    .filter((line) => !line.isRemoved)
    .map((line) => `${line.quantity} × ${line.nameSnapshot}`)
    .join(", ");
}
