const MAX_HEADING_LENGTH = 100;

/** The headings that an import accepts for each column. An export writes the first one. */
export const COLUMN_HEADINGS = {
  section: ["Section", "Section name", "Category", "Category name", "Menu section"],
  name: ["Name", "Item", "Items", "Item name", "Product", "Products", "Product name"],
  description: ["Description", "Item description", "Product description", "Details"],
  price: ["Price", "Prices", "Selling price", "Unit price", "Retail price", "Item price"],
  inStock: ["In stock", "Available", "Availability", "Stock status"],
  quantity: ["Quantity", "Qty", "Stock", "Stock quantity"],
  id: ["Kawo ID"],
};

/** Ignores case, spacing, punctuation and a naira unit, so that "PRICE (NGN)" equals "Price". */
function createHeadingKey(heading) {
  return heading
    .slice(0, MAX_HEADING_LENGTH)
    .normalize("NFKC")
    .toLowerCase()
    .replace("(n)", "")
    .replace(/[^\p{L}\p{N}\p{Sc}]|₦/gu, "")
    .replace(/(in)?(naira|ngn)$/, "");
}

const COLUMNS_BY_HEADING_KEY = new Map(
  Object.entries(COLUMN_HEADINGS).flatMap(([column, headings]) =>
    headings.map((heading) => [createHeadingKey(heading), column]),
  ),
);

/** Returns the key of COLUMN_HEADINGS that `heading` names, or undefined. */
export function findColumn(heading) {
  return COLUMNS_BY_HEADING_KEY.get(createHeadingKey(heading));
}
