import { changeCatalogue } from "./changeCatalogue.js";
import { getItem } from "./itemQueries.js";

export function setItemStock(context, { vendorId, itemId, inStock }) {
  return changeCatalogue(context, vendorId, async (transaction) => {
    const item = await getItem(transaction, { vendorId, itemId });
    await transaction.database.updateTable("items").set({ inStock }).where("id", "=", item.id).execute();
    return { ...item, inStock };
  });
}
