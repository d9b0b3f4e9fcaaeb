import { expect, test } from "vitest";
import { parseRow } from "./parseRow.js";
import { readTable } from "./readTable.js";

function parseCsv(content) {
  const { header, rows } = readTable(Buffer.from(content));
  return rows.map((row) => parseRow(row, header));
}

test.each([
  ["commas", "Name,Price\nZobo,1500"],
  ["semicolons", "Name;Price\nZobo;1,500"],
  ["tabs", "Name\tPrice\nZobo\t1,500"],
  ["a byte-order mark", '\uFEFF"Name","Price"\r\nZobo,1500\r\n'],
  ["mixed line endings", "Name,Price\r\nZobo,1500\n\r"],
  ["headings in another case and order", " PRICE (₦) ,product_name\n1500,Zobo"],
  ["a title row with another delimiter", "Sabo Mart, Yaba, January\n\nName;Price\nZobo;1500"],
  ["a sep= line", "sep=;\nName;Price\nZobo;1500"],
  ["blank rows and columns", ",,,\n,Name,Price,\n,,,\n, Zobo ,1500,\n \n"],
])("reads a file with %s", (description, content) => {
  expect(parseCsv(content)).toMatchObject([{ values: { name: "Zobo", priceKobo: 1_500_00 } }]);
});

test.each(["₦1,500", "N1500", "1500.00", "NGN 1,500.00", "#1500", "1500 naira"])("reads the price %s", (price) => {
  expect(parseCsv(`Name,Price\nZobo,"${price}"`)[0].values.priceKobo).toBe(1_500_00);
});

test.each([
  ["YES", true],
  ["24", true],
  ["Sold out", false],
  ["0", false],
  ["", undefined],
])("reads the stock cell '%s' as %s", (cell, expected) => {
  expect(parseCsv(`Name,Price,In stock\nZobo,500,${cell}`)[0].values.inStock).toBe(expected);
});

test("reads a three-digit quantity after a three-digit price", () => {
  expect(parseCsv("Name,Price,Qty\nGala,200,150")[0].values).toMatchObject({ priceKobo: 200_00, inStock: true });
});

test.each([
  ["Zobo,1.500", "Price: “1.500” could be read in more than one way. Write it like 1500 or 1,500.00."],
  ['Zobo,"1,50"', "Price: “1,50” could be read in more than one way. Write it like 1500 or 1,500.00."],
  ["Zobo,$5", "Price: “$5” is not an amount in naira. Write it like 1500 or 1,500.00."],
  ["Zobo,₦1,500", "Price: “₦1,500” could be one cell or two. Write ₦1500 or ₦1.00."],
  ["Zobo,0", "Price: Enter at least ₦1.00."],
  ["Zobo", "Price: Enter the price."],
  [",500", "Name: Enter the item's name."],
  ["Zobo,500,,maybe", "In stock: “maybe” is not Yes, No or a count."],
  ["Zobo,500,Cold,sweet,yes", expect.stringContaining("more cells than there are headings")],
])("refuses the row %s", (row, expected) => {
  expect(parseCsv(`Name,Price,Description,In stock\n${row}`)[0].error).toEqual(expected);
});

test("numbers rows as a spreadsheet does", () => {
  const rows = parseCsv('Title\n\nName,Price,Description\nZobo,500,"Cold\nand sweet"\n\nKunu,600');
  expect(rows.map((row) => row.rowNumber)).toEqual([4, 6]);
});

test.each([
  ["Windows-1252 text", Buffer.from("Name,Price\nCafé,500", "latin1"), "This file isn't UTF-8 text."],
  ["UTF-16 text", Buffer.from("Name,Price\nZobo,500", "utf16le"), "This file isn't UTF-8 text."],
  ["no content", "\n", "This file is empty."],
  ["no price column", "Name,Cost\nZobo,500", "We couldn't find the headings Name and Price."],
  ["a dollar price column", "Name,Price ($)\nZobo,5", "We couldn't find the headings Name and Price."],
  ["two price columns", "Name,Price,Unit price\nZobo,1,2", "The columns “Price” and “Unit price” mean the same."],
  ["an unclosed quote", 'Name,Price\nZobo,500\n"Kunu,600\nMalt,700', "Row 3 has a quotation mark"],
  ["20,001 rows", `Name,Price\n${"Zobo,500\n".repeat(20_001)}`, "This file has more than 20,000 rows"],
  ["1,048,577 rows", `Name,Price${"\n".repeat(1_048_576)}Zobo,500`, "This file has more than a million blank rows."],
])("refuses a file with %s", (description, content, expected) => {
  expect(() => parseCsv(content)).toThrow(expected);
});

test("reads 20,000 rows, not counting blank ones", () => {
  expect(parseCsv(`Name,Price\n${"Zobo,500\n,\n".repeat(20_000)}`)).toHaveLength(20_000);
});
