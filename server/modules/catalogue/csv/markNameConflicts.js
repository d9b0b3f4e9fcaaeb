import { createNameKey } from "@kawo/domain";
import { describeDuplicateRow } from "./matchRows.js";

const createItemKey = (item) => `${createNameKey(item.sectionName)}\n${createNameKey(item.name)}`;

/** Gives an `error` to each row that adds, renames or moves its `item` to a name that is taken in that section. */
export function markNameConflicts(rows, savedItems) {
  const rowsByItemId = new Map(rows.filter((row) => row.savedItem).map((row) => [row.savedItem.id, row]));
  // The value is undefined for an item that the file does not list.
  const rowNumbersByItemKey = new Map();
  const rowsWithSavedKey = new Set();

  for (const savedItem of savedItems) {
    const row = rowsByItemId.get(savedItem.id);
    const savedKey = createItemKey(savedItem);
    if (row && createItemKey(row.item) !== savedKey) continue;
    rowNumbersByItemKey.set(savedKey, row?.rowNumber);
    if (row) rowsWithSavedKey.add(row);
  }

  return rows.map((row) => {
    if (row.error || rowsWithSavedKey.has(row)) return row;
    const itemKey = createItemKey(row.item);
    if (!rowNumbersByItemKey.has(itemKey)) {
      rowNumbersByItemKey.set(itemKey, row.rowNumber);
      return row;
    }
    const otherRowNumber = rowNumbersByItemKey.get(itemKey);
    if (otherRowNumber) return { ...row, error: describeDuplicateRow(otherRowNumber) };
    return { ...row, error: `${row.item.sectionName} already has another item with this name.` };
  });
}
