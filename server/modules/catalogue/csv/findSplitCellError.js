const LEADING_DIGITS_PATTERN = /^\D{0,4}\d{1,3}$/;
const THOUSANDS_GROUP_PATTERN = /^\d{3}(\.\d{1,2})?$/;
// In any other column, such as a quantity or a cost, a three-digit number is ordinary.
const NON_NUMERIC_COLUMNS = ["section", "name", "description", "inStock", "id"];

/** Returns a message when an unquoted delimiter seems to have split a cell, which would read 1,500 as ₦1. */
export function findSplitCellError(cells, { delimiter, headings, columns }) {
  const priceIndex = columns.indexOf("price");
  const [priceCell = "", nextCell = ""] = cells.slice(priceIndex);
  const isPriceSplit =
    delimiter === "," &&
    LEADING_DIGITS_PATTERN.test(priceCell) &&
    THOUSANDS_GROUP_PATTERN.test(nextCell) &&
    (cells.length > headings.length || NON_NUMERIC_COLUMNS.includes(columns[priceIndex + 1]));
  if (isPriceSplit) {
    return `Price: “${priceCell},${nextCell}” could be one cell or two. Write ${priceCell}${nextCell} or ${priceCell}.00.`;
  }

  const surplusCells = cells.slice(headings.findLastIndex(Boolean) + 1);
  if (surplusCells.some(Boolean)) {
    return "This row has more cells than there are headings. Add the missing heading, or put quotation marks around the text that was split.";
  }
  return null;
}
