import { sql } from "kysely";
import { changeCatalogue } from "./changeCatalogue.js";
import { getItem } from "./itemQueries.js";
import { getSection } from "./sectionQueries.js";

export function getNextSortOrder(sortedRows) {
  return sortedRows.length === 0 ? 0 : sortedRows.at(-1).sortOrder + 1;
}

/** Moves `row` among the rows of `table` that share its `parentColumn`, and renumbers them from 0. */
async function moveRow({ database }, { table, parentColumn, row, direction }) {
  const siblings = await database
    .selectFrom(table)
    .select("id")
    .where(parentColumn, "=", row[parentColumn])
    .orderBy("sortOrder")
    .orderBy("id")
    .execute();
  const ids = siblings.map((sibling) => sibling.id);
  const index = ids.indexOf(row.id);
  const targetIndexes = { top: 0, up: Math.max(index - 1, 0), down: index + 1, bottom: ids.length };
  const sortedIds = ids.toSpliced(index, 1).toSpliced(targetIndexes[direction], 0, row.id);

  await sql`
    update ${sql.table(table)} as target set sort_order = sorted.position - 1
    from unnest(${sortedIds}::uuid[]) with ordinality as sorted (id, position)
    where target.id = sorted.id and target.sort_order <> sorted.position - 1`.execute(database);
}

export function moveSection(context, { vendorId, sectionId, direction }) {
  return changeCatalogue(context, vendorId, async (transaction) => {
    const row = await getSection(transaction, { vendorId, sectionId });
    await moveRow(transaction, { table: "menuSections", parentColumn: "vendorId", row, direction });
  });
}

export function moveItem(context, { vendorId, itemId, direction }) {
  return changeCatalogue(context, vendorId, async (transaction) => {
    const row = await getItem(transaction, { vendorId, itemId });
    await moveRow(transaction, { table: "items", parentColumn: "sectionId", row, direction });
  });
}
