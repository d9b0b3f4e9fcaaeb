import { formatNaira } from "@kawo/domain";
import { joinDetails } from "../../../utils/format.js";

function describeError({ rowNumber, name, message }) {
  return { title: joinDetails(`Row ${rowNumber}`, name), subtitle: message };
}

function describeAddition({ name, sectionName, priceKobo, inStock }) {
  return { title: name, subtitle: joinDetails(formatNaira(priceKobo), sectionName, !inStock && "Out of stock") };
}

function describeChange({ previousValues: previous, ...item }) {
  const lines = [
    "name" in previous && `Renamed from ${previous.name}`,
    "priceKobo" in previous && `${formatNaira(item.priceKobo)}, was ${formatNaira(previous.priceKobo)}`,
    "sectionName" in previous && `Moves from ${previous.sectionName} to ${item.sectionName}`,
    "inStock" in previous && (item.inStock ? "Back in stock" : "Now out of stock"),
    "description" in previous && (item.description ? `Description: ${item.description}` : "Description removed"),
  ];
  return { title: item.name, subtitle: lines.filter(Boolean).join("\n") };
}

/** Lists the non-empty tabs of an import's `preview`. `describeRow(row)` gives a row's `title` and `subtitle`. */
export function listPreviewTabs({ errors, additions, changes }) {
  return [
    { value: "errors", label: "To fix", rows: errors, describeRow: describeError },
    { value: "additions", label: "New", rows: additions, describeRow: describeAddition },
    { value: "changes", label: "Changed", rows: changes, describeRow: describeChange },
  ]
    .filter((tab) => tab.rows.length > 0)
    .map((tab) => ({ ...tab, count: tab.rows.length, rows: tab.rows.map((row) => ({ ...row, id: row.rowNumber })) }));
}
