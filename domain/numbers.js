/** Formats an integer with thousands separators: 12000 gives "12,000". */
export function formatCount(count) {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ",");
}

export function sumBy(rows, getValue) {
  return rows.reduce((sum, row) => sum + getValue(row), 0);
}
