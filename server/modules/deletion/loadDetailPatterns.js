import { sql } from "kysely";
import { getUser } from "../accounts/userQueries.js";

const MIN_DETAIL_LENGTH = 3;
const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;
const SEPARATORS = "[^[:alnum:]]{0,3}";

const splitWords = (text) => text.match(WORD_PATTERN) ?? [];
const removeAccents = (text) => text.normalize("NFD").replace(/\p{M}/gu, "");

/** Matches the words of `text` with any punctuation between them. Words contain nothing that needs escaping. */
function createTextPattern(text) {
  return splitWords(text).join(SEPARATORS);
}

function createDigitsPattern(digits) {
  return [...digits].join(SEPARATORS);
}

function createPhonePattern(phone) {
  return `(\\+?234${SEPARATORS})?(0${SEPARATORS})?${createDigitsPattern(phone.replace("+234", ""))}`;
}

function joinPatterns(patterns) {
  const alternatives = patterns.filter((pattern) => pattern.length >= MIN_DETAIL_LENGTH);
  return `(?<![[:alnum:]])(${[...new Set(alternatives)].join("|")})(?![[:alnum:]])`;
}

async function listAddressLines({ database }, userId) {
  const orderAddresses = database
    .selectFrom("orders")
    .select(sql`address_snapshot ->> 'line'`.as("line"))
    .where("customerId", "=", userId);
  const addresses = await database
    .selectFrom("addresses")
    .select("line")
    .where("userId", "=", userId)
    .union(orderAddresses)
    .execute();
  return addresses.map((address) => address.line);
}

/**
 * Returns PostgreSQL regular expressions that find a user's details in free text. `contactPattern` has the email and
 * phone numbers. `detailPattern` adds names, addresses and document numbers, some of which other people share.
 */
export async function loadDetailPatterns(context, { userId, partners }) {
  const user = await getUser(context, userId);
  const listValues = (getValue) => [user, ...partners].map(getValue).filter(Boolean);
  const addressLines = [...(await listAddressLines(context, user.id)), ...listValues((row) => row.addressLine)];
  const texts = [
    user.authId,
    user.name,
    ...splitWords(user.name),
    ...addressLines,
    // People often leave out what follows the street.
    ...addressLines.map((line) => line.replace(/(?<=\p{L}),.*/u, "")),
    ...listValues((row) => row.plateNumber),
    ...listValues((row) => row.licenceNumber),
    ...listValues((row) => row.cacNumber),
    ...listValues((row) => row.bankAccount?.accountName),
  ];
  const contactPatterns = [createTextPattern(user.email), ...listValues((row) => row.phone).map(createPhonePattern)];
  const otherPatterns = [
    ...[...texts, ...texts.map(removeAccents)].map(createTextPattern),
    ...listValues((row) => row.bankAccount?.accountNumber).map(createDigitsPattern),
  ];
  return {
    contactPattern: joinPatterns(contactPatterns),
    detailPattern: joinPatterns([...contactPatterns, ...otherPatterns]),
  };
}
