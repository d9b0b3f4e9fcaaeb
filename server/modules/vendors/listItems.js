import { fetchPage } from "../../database/fetchPage.js";
import { matchSearchText } from "../../database/matchSearchText.js";

/** Lists a page of a vendor's items: those of `sectionId` in menu order, or those that match `query` by name. */
export function listItems({ database }, { vendorId, sectionId, query, cursor }) {
  const items = database
    .selectFrom("items")
    .selectAll()
    .where("vendorId", "=", vendorId)
    .$if(Boolean(sectionId), (builder) => builder.where("sectionId", "=", sectionId))
    .$if(Boolean(query), (builder) => builder.where(matchSearchText("searchText", query)));
  const sortKeys = sectionId ? ["sortOrder", "id"] : ["searchText", "id"];
  return fetchPage(database, items, { sortKeys, direction: "asc", cursor });
}
