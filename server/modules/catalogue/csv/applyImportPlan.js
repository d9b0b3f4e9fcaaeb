import { sql } from "kysely";
import { listSections } from "../sectionQueries.js";
import { getNextSortOrder } from "../sortOrders.js";

async function insertSections(transaction, vendorId, names) {
  if (names.length === 0) return;
  const firstSortOrder = getNextSortOrder(await listSections(transaction, vendorId));
  const sections = names.map((name, index) => ({ vendorId, name, sortOrder: firstSortOrder + index }));
  await transaction.database.insertInto("menuSections").values(sections).execute();
}

/** Returns `rows` as the SQL table `imported`. One JSON parameter avoids PostgreSQL's limit of 65,535 parameters. */
function createImportedTable(rows, sectionsByName) {
  const records = rows.map(({ rowNumber, item, savedItem }) => {
    const section = sectionsByName.get(item.sectionName);
    // Items that enter a section follow its current ones, in the file's order.
    const sortOrder = savedItem?.sectionId === section.id ? savedItem.sortOrder : section.nextItemSortOrder + rowNumber;
    return {
      id: savedItem?.id,
      section_id: section.id,
      name: item.name,
      description: item.description,
      price_kobo: item.priceKobo,
      in_stock: item.inStock,
      sort_order: sortOrder,
    };
  });
  return sql`json_to_recordset(${JSON.stringify(records)}) as imported (
    id uuid, section_id uuid, name text, description text, price_kobo bigint, in_stock boolean, sort_order integer
  )`;
}

export async function applyImportPlan(transaction, { vendorId, plan }) {
  await insertSections(transaction, vendorId, plan.newSectionNames);
  const sections = await listSections(transaction, vendorId);
  const sectionsByName = new Map(sections.map((section) => [section.name, section]));

  await sql`
    update items
    set section_id = imported.section_id, name = imported.name, description = imported.description,
      price_kobo = imported.price_kobo, in_stock = imported.in_stock, sort_order = imported.sort_order
    from ${createImportedTable(plan.changedRows, sectionsByName)}
    where items.id = imported.id`.execute(transaction.database);

  await sql`
    insert into items (vendor_id, section_id, name, description, price_kobo, in_stock, sort_order)
    select ${vendorId}, section_id, name, description, price_kobo, in_stock, sort_order
    from ${createImportedTable(plan.addedRows, sectionsByName)}`.execute(transaction.database);
}
