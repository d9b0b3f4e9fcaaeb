import { formatCount, MAX_ITEM_COUNT } from "@kawo/domain";
import Papa from "papaparse";
import { RequestError } from "../../../http/errors.js";
import { findColumn } from "./columns.js";
import { unescapeFormula } from "./formulaEscaping.js";

const DELIMITERS = [",", ";", "\t"];
const MAX_HEADER_ROW_NUMBER = 50;
const HEADER_SEARCH_LENGTH = 100_000;
const MAX_COLUMN_COUNT = 200;
// A spreadsheet that is formatted to its last row saves every blank one.
const MAX_SPREADSHEET_ROW_COUNT = 1_048_576;
// Fast mode splits the whole file into lines first, even when only the first rows are read.
const PARSER_OPTIONS = { newline: "\n", fastMode: false };

const ENCODING_MESSAGE =
  "This file isn't UTF-8 text. Open it in your spreadsheet app, choose Save As, and pick CSV UTF-8.";
const NO_HEADER_MESSAGE =
  "We couldn't find the headings Name and Price. Put them in a row above your items, with commas, semicolons or tabs between the columns.";
const ROW_COUNT_MESSAGE = `This file has more than ${formatCount(MAX_ITEM_COUNT)} rows, the most that a catalogue holds.`;
const BLANK_ROW_COUNT_MESSAGE = "This file has more than a million blank rows. Delete them and save it again.";

const createFileError = (message) => new RequestError(400, "invalid_file", message);

function decodeText(fileBytes) {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(fileBytes);
  } catch {
    throw createFileError(ENCODING_MESSAGE);
  }
}

/** The header is the first row with a name and a price column, and the delimiter is the one that reveals it. */
function findHeader(text) {
  const searchedText = text.slice(0, HEADER_SEARCH_LENGTH);
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse(searchedText, { ...PARSER_OPTIONS, delimiter, preview: MAX_HEADER_ROW_NUMBER });
    for (const [index, cells] of data.entries()) {
      const headings = cells.slice(0, MAX_COLUMN_COUNT).map((cell) => cell.trim());
      const columns = headings.map(findColumn);
      if (columns.includes("name") && columns.includes("price")) {
        return { delimiter, rowNumber: index + 1, headings, columns };
      }
    }
  }
  throw createFileError(NO_HEADER_MESSAGE);
}

function checkColumnsAreUnique({ headings, columns }) {
  for (const [index, column] of columns.entries()) {
    const firstIndex = columns.indexOf(column);
    if (column && firstIndex < index) {
      throw createFileError(
        `The columns “${headings[firstIndex]}” and “${headings[index]}” mean the same. Remove one.`,
      );
    }
  }
}

function readRows(text, header) {
  const rows = [];
  let rowNumber = 0;

  function addRow({ data: cells, errors }) {
    rowNumber += 1;
    // A quoting error merges the rows that follow into one cell, so none of them can be read.
    if (errors.length > 0) {
      throw createFileError(`Row ${rowNumber} has a quotation mark (") that is unclosed or out of place.`);
    }
    if (rowNumber > MAX_SPREADSHEET_ROW_COUNT) throw createFileError(BLANK_ROW_COUNT_MESSAGE);
    if (rowNumber <= header.rowNumber || cells.every((cell) => cell.trim() === "")) return;
    if (rows.length === MAX_ITEM_COUNT) throw createFileError(ROW_COUNT_MESSAGE);
    rows.push({ rowNumber, cells: cells.slice(0, MAX_COLUMN_COUNT).map((cell) => unescapeFormula(cell.trim())) });
  }

  Papa.parse(text, { ...PARSER_OPTIONS, delimiter: header.delimiter, step: addRow });
  return rows;
}

/** Returns a CSV file's `header` and the non-blank `rows` below it. Row numbers are those that a spreadsheet shows. */
export function readTable(fileBytes) {
  const text = decodeText(fileBytes).replace(/\r\n?/g, "\n").trimEnd();
  if (text === "") throw createFileError("This file is empty.");
  if (text.includes("\0")) throw createFileError(ENCODING_MESSAGE);

  const header = findHeader(text);
  checkColumnsAreUnique(header);
  const rows = readRows(text, header);
  return { header, rows };
}
