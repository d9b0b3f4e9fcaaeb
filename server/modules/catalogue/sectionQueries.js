import { sql } from "kysely";
import { createNotFoundError } from "../../http/errors.js";

function selectSections(database, vendorId) {
  return database
    .selectFrom("menuSections")
    .leftJoin("items", "items.sectionId", "menuSections.id")
    .selectAll("menuSections")
    .select([
      sql`count(items.id)`.as("itemCount"),
      sql`count(items.id) filter (where not items.in_stock)`.as("outOfStockCount"),
      sql`coalesce(max(items.sort_order) + 1, 0)`.as("nextItemSortOrder"),
    ])
    .where("menuSections.vendorId", "=", vendorId)
    .groupBy("menuSections.id");
}

export function listSections({ database }, vendorId) {
  return selectSections(database, vendorId).orderBy("menuSections.sortOrder").orderBy("menuSections.id").execute();
}

export function getSection({ database }, { vendorId, sectionId }) {
  return selectSections(database, vendorId)
    .where("menuSections.id", "=", sectionId)
    .executeTakeFirstOrThrow(() => createNotFoundError("section"));
}
