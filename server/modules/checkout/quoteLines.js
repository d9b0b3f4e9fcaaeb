import { selectItemOptions } from "@kawo/domain";

function quoteLine({ itemId, quantity, choiceIds }, item) {
  if (!item) return { itemId, quantity, name: null, unitPriceKobo: 0, options: [], problem: "No longer sold" };

  const { options, unitPriceKobo, isValid } = selectItemOptions(item, choiceIds);
  const line = { itemId, quantity, name: item.name, unitPriceKobo, options, problem: null };
  if (!item.inStock) return { ...line, problem: "Out of stock" };
  if (!isValid) return { ...line, problem: "Its options have changed" };
  return line;
}

/** Prices `lines` from today's catalogue, in their order. A line that cannot be ordered has a `problem`. */
export async function quoteLines({ database }, { vendorId, lines }) {
  const itemIds = lines.map((line) => line.itemId);
  const items = await database
    .selectFrom("items")
    .selectAll()
    .where("vendorId", "=", vendorId)
    .where("id", "in", itemIds)
    .execute();
  const itemsById = new Map(items.map((item) => [item.id, item]));
  return lines.map((line) => quoteLine(line, itemsById.get(line.itemId)));
}
