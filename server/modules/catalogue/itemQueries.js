import { fetchPage } from "../../database/fetchPage.js";
import { matchSearchText } from "../../database/matchSearchText.js";
import { createNotFoundError } from "../../http/errors.js";

const MENU_SORT_KEYS = ["sectionSortOrder", "sectionId", "sortOrder", "id"];
const PAGE_SIZE = 40;

function selectItemSummaries(database, vendorId) {
  return database
    .selectFrom("items")
    .innerJoin("menuSections", "menuSections.id", "items.sectionId")
    .select(["items.id", "items.name", "items.sortOrder", "sectionId", "description", "priceKobo", "inStock"])
    .select(["menuSections.name as sectionName", "menuSections.sortOrder as sectionSortOrder"])
    .where("items.vendorId", "=", vendorId);
}

function selectItems(database, vendorId) {
  return selectItemSummaries(database, vendorId).select(["photoId", "photoUrl", "options"]);
}

export function getItem({ database }, { vendorId, itemId }) {
  return selectItems(database, vendorId)
    .where("items.id", "=", itemId)
    .executeTakeFirstOrThrow(() => createNotFoundError("item"));
}

/** Lists a page of items in menu order. `sectionId`, `query` and `inStock` are optional filters. */
export function listCatalogueItems({ database }, { vendorId, sectionId, query, inStock, cursor }) {
  let items = selectItems(database, vendorId);
  if (sectionId) items = items.where("sectionId", "=", sectionId);
  if (query) items = items.where(matchSearchText("searchText", query));
  if (inStock !== undefined) items = items.where("inStock", "=", inStock);
  return fetchPage(database, items, { sortKeys: MENU_SORT_KEYS, direction: "asc", cursor, pageSize: PAGE_SIZE });
}

/** Lists every item in menu order, without its photo and options. */
export function listItemSummaries({ database }, vendorId) {
  let items = selectItemSummaries(database, vendorId);
  for (const sortKey of MENU_SORT_KEYS) items = items.orderBy(sortKey);
  return items.execute();
}
