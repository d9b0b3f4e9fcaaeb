import { itemSchema, parseNaira, sectionSchema } from "@kawo/domain";
import * as z from "zod";
import { COLUMN_HEADINGS } from "./columns.js";
import { findSplitCellError } from "./findSplitCellError.js";

const IN_STOCK_WORDS = ["yes", "y", "true", "in stock", "available"];
const OUT_OF_STOCK_WORDS = ["no", "n", "false", "out of stock", "unavailable", "not available", "sold out"];
const MAX_QUOTED_LENGTH = 30;
const MAX_REPORTED_NAME_LENGTH = 120;

function parseStock(cell) {
  if (IN_STOCK_WORDS.includes(cell.toLowerCase())) return true;
  if (OUT_OF_STOCK_WORDS.includes(cell.toLowerCase())) return false;
  return /^-?\d[\d,]*(\.\d+)?$/.test(cell) ? Number(cell.replaceAll(",", "")) > 0 : null;
}

/** People type # for ₦, which most keyboards lack, or name the currency after the amount. */
function parsePrice(cell) {
  return parseNaira(cell.replace(/^#|(naira|ngn|₦)$/i, ""));
}

function quoteCell(cell) {
  return cell.length > MAX_QUOTED_LENGTH ? `“${cell.slice(0, MAX_QUOTED_LENGTH)}…”` : `“${cell}”`;
}

function describePriceError(cell) {
  if (cell === "") return "Enter the price.";
  const isAmbiguous = /^(₦|NGN|N|#)?\s*\d+[.,][\d.,]+$/i.test(cell);
  const cause = isAmbiguous ? "could be read in more than one way" : "is not an amount in naira";
  return `${quoteCell(cell)} ${cause}. Write it like 1500 or 1,500.00.`;
}

function describeStockError(cell) {
  return `${quoteCell(cell)} is not Yes, No or a count.`;
}

/** `parseCell` returns null for an invalid cell. */
function createCellSchema(parseCell, describeError) {
  return z.string().transform((cell, context) => {
    const value = parseCell(cell);
    if (value === null) context.addIssue(describeError(cell));
    return value;
  });
}

const allowBlank = (schema) => z.preprocess((cell) => cell || undefined, schema.optional()).optional();
const stockCellSchema = allowBlank(createCellSchema(parseStock, describeStockError));

const cellsSchema = z.object({
  section: allowBlank(sectionSchema.shape.name),
  name: itemSchema.shape.name,
  description: itemSchema.shape.description.unwrap().optional(),
  price: createCellSchema(parsePrice, describePriceError).pipe(itemSchema.shape.priceKobo),
  inStock: stockCellSchema,
  quantity: stockCellSchema,
  id: allowBlank(z.string().toLowerCase()),
});

/**
 * Returns `{ rowNumber, name }` with the row's item `values`, or with an `error` message.
 * A value is undefined when the file leaves it as it is.
 */
export function parseRow({ rowNumber, cells }, header) {
  const cellsByColumn = {};
  for (const [index, column] of header.columns.entries()) {
    if (column) cellsByColumn[column] = cells[index] ?? "";
  }
  const row = { rowNumber, name: cellsByColumn.name.slice(0, MAX_REPORTED_NAME_LENGTH) };

  const splitCellError = findSplitCellError(cells, header);
  if (splitCellError) return { ...row, error: splitCellError };

  const { data, error } = cellsSchema.safeParse(cellsByColumn);
  if (error) {
    const messages = error.issues.map(({ path, message }) => `${COLUMN_HEADINGS[path[0]][0]}: ${message}`);
    return { ...row, error: messages.join("\n") };
  }
  const { id, section, name, description, price, inStock, quantity } = data;
  return {
    ...row,
    values: { id, sectionName: section, name, description, priceKobo: price, inStock: inStock ?? quantity },
  };
}
