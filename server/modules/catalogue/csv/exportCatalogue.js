import { formatNairaDecimal } from "@kawo/domain";
import Papa from "papaparse";
import { listItemSummaries } from "../itemQueries.js";
import { COLUMN_HEADINGS } from "./columns.js";
import { escapeFormula } from "./formulaEscaping.js";

const TEMPLATE_COLUMNS = ["section", "name", "description", "price", "inStock"];
const TEMPLATE_ROWS = [
  ["Drinks", "Bottled water 75 cl", "Replace these two rows with your own items", "300.00", "Yes"],
  ["Snacks", "Plantain chips", "", "1500.00", "No"],
];

function formatCsv(columns, rows) {
  const headings = columns.map((column) => COLUMN_HEADINGS[column][0]);
  const escapedRows = rows.map((cells) => cells.map(escapeFormula));
  // Excel reads a CSV file as UTF-8 only when it starts with a byte-order mark.
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse([headings, ...escapedRows], { quotes: true })}\r\n`;
}

export function formatCatalogueTemplate() {
  return formatCsv(TEMPLATE_COLUMNS, TEMPLATE_ROWS);
}

export async function exportCatalogue(context, vendorId) {
  const items = await listItemSummaries(context, vendorId);
  const rows = items.map((item) => [
    item.sectionName,
    item.name,
    item.description,
    formatNairaDecimal(item.priceKobo),
    item.inStock ? "Yes" : "No",
    item.id,
  ]);
  return formatCsv([...TEMPLATE_COLUMNS, "id"], rows);
}
