import { formatCount } from "./numbers.js";

const KOBO_PER_NAIRA = 100;

const NAIRA_PREFIX_PATTERN = /^(₦|NGN|N)\s*/i;
// A comma is valid only as a thousands separator, so "1,50" and "1.500" do not match.
const AMOUNT_PATTERN = /^(\d{1,12}|[1-9]\d{0,2}(?:,\d{3}){1,3})(?:\.(\d{1,2}))?$/;

/** Formats non-negative kobo as an ungrouped decimal, for inputs and CSV cells: 150000 gives "1500.00". */
export function formatNairaDecimal(amountKobo) {
  const naira = Math.floor(amountKobo / KOBO_PER_NAIRA);
  const kobo = amountKobo % KOBO_PER_NAIRA;
  return `${naira}.${String(kobo).padStart(2, "0")}`;
}

/** Formats kobo for display: 150000 gives "₦1,500.00". */
export function formatNaira(amountKobo) {
  const sign = amountKobo < 0 ? "−" : "";
  const [naira, kobo] = formatNairaDecimal(Math.abs(amountKobo)).split(".");
  return `${sign}₦${formatCount(naira)}.${kobo}`;
}

/** Parses a typed naira amount into kobo. Returns null for invalid or ambiguous text. */
export function parseNaira(text) {
  const match = AMOUNT_PATTERN.exec(text.trim().replace(NAIRA_PREFIX_PATTERN, ""));
  if (!match) return null;
  const [, naira, kobo = ""] = match;
  return Number(naira.replaceAll(",", "")) * KOBO_PER_NAIRA + Number(kobo.padEnd(2, "0"));
}

/** Returns `percent` of `amountKobo`, rounded down to a whole kobo. */
export function calculatePercentage(amountKobo, percent) {
  return Math.floor((amountKobo * percent) / 100);
}
