import { changeCatalogue } from "./changeCatalogue.js";
import { getItem } from "./itemQueries.js";

/** Order lines hold their own copy of an item's name and price, so past orders are unaffected. */
export function deleteItem(context, { vendorId, itemId }) {
  return changeCatalogue(context, vendorId, async (transaction) => {
    const item = await getItem(transaction, { vendorId, itemId });
    await transaction.database.deleteFrom("items").where("id", "=", item.id).execute();
  });
}
