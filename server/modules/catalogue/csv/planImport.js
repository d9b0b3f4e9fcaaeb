import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { createNameKey } from "@kawo/domain";
import { checkItemCount, checkSectionCount } from "../catalogueLimits.js";
import { listItemSummaries } from "../itemQueries.js";
import { listSections } from "../sectionQueries.js";
import { markNameConflicts } from "./markNameConflicts.js";
import { matchRows } from "./matchRows.js";
import { parseRow } from "./parseRow.js";

const IMPORTED_FIELDS = ["sectionName", "name", "description", "priceKobo", "inStock"];
const NEW_ITEM_DEFAULTS = { sectionName: "Other items", description: "", inStock: true };
const TOTAL_LABEL_PATTERN = /^(grand |sub-?)?totals?:?$/i;
const PARSE_BATCH_SIZE = 500;

/** Parses in batches, so that the server answers other requests during a large file. */
async function parseRows({ header, rows }) {
  const parsedRows = [];
  for (const row of rows) {
    parsedRows.push(parseRow(row, header));
    if (parsedRows.length % PARSE_BATCH_SIZE === 0) await yieldToEventLoop();
  }
  return parsedRows;
}

function findNewItemError({ name, sectionName }, hasSectionColumn) {
  if (TOTAL_LABEL_PATTERN.test(name)) return "This looks like a total, not an item. Remove the row.";
  if (hasSectionColumn && !sectionName) return "Section: Enter a section for this new item.";
  return null;
}

/** Gives a valid row its `item`, as it will be after the import. A section keeps its first spelling. */
function mergeRows(rows, { sections, hasSectionColumn }) {
  const sectionNamesByKey = new Map(sections.map(({ name }) => [createNameKey(name), name]));

  return rows.map((row) => {
    if (row.error) return row;
    const { values, savedItem } = row;
    const error = !savedItem && findNewItemError(values, hasSectionColumn);
    if (error) return { ...row, error };

    const defaults = savedItem ?? NEW_ITEM_DEFAULTS;
    const item = Object.fromEntries(IMPORTED_FIELDS.map((field) => [field, values[field] ?? defaults[field]]));
    const sectionKey = createNameKey(item.sectionName);
    if (!sectionNamesByKey.has(sectionKey)) sectionNamesByKey.set(sectionKey, item.sectionName);
    return { ...row, item: { ...item, sectionName: sectionNamesByKey.get(sectionKey) } };
  });
}

function getPreviousValues({ item, savedItem }) {
  const changedFields = IMPORTED_FIELDS.filter((field) => item[field] !== savedItem[field]);
  return Object.fromEntries(changedFields.map((field) => [field, savedItem[field]]));
}

/** Compares a table from `readTable` with the catalogue, without changing anything. */
export async function planImport(context, { vendorId, table }) {
  const sections = await listSections(context, vendorId);
  const savedItems = await listItemSummaries(context, vendorId);

  const parsedRows = await parseRows(table);
  const matchedRows = matchRows(parsedRows, savedItems);
  const mergedRows = mergeRows(matchedRows, { sections, hasSectionColumn: table.header.columns.includes("section") });
  const rows = markNameConflicts(mergedRows, savedItems);

  const validRows = rows.filter((row) => !row.error);
  const addedRows = validRows.filter((row) => !row.savedItem);
  const changedRows = validRows
    .filter((row) => row.savedItem)
    .map((row) => ({ ...row, previousValues: getPreviousValues(row) }))
    .filter((row) => Object.keys(row.previousValues).length > 0);

  const newSectionNames = new Set(validRows.map((row) => row.item.sectionName));
  for (const section of sections) newSectionNames.delete(section.name);
  checkSectionCount(sections.length + newSectionNames.size);
  checkItemCount(savedItems.length + addedRows.length);

  return {
    newSectionNames: [...newSectionNames],
    addedRows,
    changedRows,
    invalidRows: rows.filter((row) => row.error),
    unchangedCount: validRows.length - addedRows.length - changedRows.length,
  };
}
