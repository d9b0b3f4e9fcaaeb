// Leading apostrophes count too, so that unescapeFormula is the exact inverse of escapeFormula.
const FORMULA_PATTERN = /^'*[=+\-@＝＋－＠\t\r\n]/;

/** Prefixes an apostrophe to text that a spreadsheet would run as a formula. */
export function escapeFormula(text) {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeFormula(cell) {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
