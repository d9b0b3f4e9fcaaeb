import { createNameKey } from "@kawo/domain";

/** Gives a valid row its `savedItem`: the item with its id or, failing that, with its name in its section. */
export function matchRows(rows, savedItems) {
  const itemsById = new Map(savedItems.map((item) => [item.id, item]));
  const listedIds = new Set(rows.map((row) => row.values?.id));
  // An item that a row names by id may be renamed, which frees its old name for a new item.
  const itemsByNameKey = groupByNameKey(savedItems.filter((item) => !listedIds.has(item.id)));
  const rowNumbersByItemId = new Map();

  function listCandidates({ id, name, sectionName }) {
    if (itemsById.has(id)) return [itemsById.get(id)];
    const items = itemsByNameKey.get(createNameKey(name)) ?? [];
    if (!sectionName) return items;
    const sectionKey = createNameKey(sectionName);
    return items.filter((item) => item.sectionKey === sectionKey);
  }

  return rows.map((row) => {
    if (row.error) return row;
    const [savedItem, otherItem] = listCandidates(row.values);
    if (!savedItem) return row;
    if (otherItem) {
      const sectionNames = `${savedItem.sectionName} and ${otherItem.sectionName}`;
      return { ...row, error: `Section: ${sectionNames} both have this item. Say which one you mean.` };
    }
    if (rowNumbersByItemId.has(savedItem.id)) {
      const firstRowNumber = rowNumbersByItemId.get(savedItem.id);
      const error =
        row.values.id === savedItem.id
          ? `Row ${firstRowNumber} has the same Kawo ID. Leave that cell empty for a new item.`
          : describeDuplicateRow(firstRowNumber);
      return { ...row, error };
    }
    rowNumbersByItemId.set(savedItem.id, row.rowNumber);
    return { ...row, savedItem };
  });
}

export function describeDuplicateRow(otherRowNumber) {
  return `Row ${otherRowNumber} has the same item. Remove one, or change its name.`;
}

function groupByNameKey(items) {
  const groups = new Map();
  for (const item of items) {
    const nameKey = createNameKey(item.name);
    if (!groups.has(nameKey)) groups.set(nameKey, []);
    groups.get(nameKey).push({ ...item, sectionKey: createNameKey(item.sectionName) });
  }
  return groups;
}
