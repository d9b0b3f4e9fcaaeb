import { sql } from "kysely";
import { matchSearchText } from "../../database/matchSearchText.js";
import { listVendors, prepareCandidateQuery } from "./listVendors.js";

const ITEMS_PER_VENDOR = 3;

function selectMatchingItems(eb, query) {
  return eb
    .selectFrom("items")
    .whereRef("items.vendorId", "=", "vendors.id")
    .where(matchSearchText("items.searchText", query));
}

/** Lists each vendor's best matches: items in stock first, then the shortest names. */
function listMatchingItems({ database }, vendorIds, query) {
  return database
    .selectFrom("vendors")
    .crossJoinLateral((eb) =>
      selectMatchingItems(eb, query)
        .selectAll("items")
        .orderBy("inStock", "desc")
        .orderBy(sql`length(items.name)`)
        .limit(ITEMS_PER_VENDOR)
        .as("matches"),
    )
    .selectAll("matches")
    .where("vendors.id", "=", sql`any(${vendorIds})`)
    .execute();
}

/** Lists the open vendors that deliver to `point` and match `query` by name or by an item, with those items. */
export async function searchVendors(context, { query, ...listOptions }) {
  // The SQL depends on the words of `query`, so it is compiled for each request.
  const fetchCandidates = prepareCandidateQuery((eb) =>
    eb.or([
      matchSearchText("vendors.searchText", query),
      eb.exists(selectMatchingItems(eb, query).select("items.vendorId")),
    ]),
  );
  const page = await listVendors(context, { ...listOptions, fetchCandidates });
  const vendorIds = page.rows.map((vendor) => vendor.id);
  const items = await listMatchingItems(context, vendorIds, query);
  const rows = page.rows.map((vendor) => ({ ...vendor, items: items.filter((item) => item.vendorId === vendor.id) }));
  return { ...page, rows };
}
