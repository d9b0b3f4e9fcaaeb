const SEPARATOR_PATTERN = /[\s().\u2010-\u2015\u202a-\u202e-]/g;
const PHONE_NUMBER_PATTERN = /^(?:(?:\+|00)?2340?|0)([1-9]\d{9})$/;

/** Converts a typed Nigerian number to +234 and 10 digits. Returns null for anything else. */
export function normalizePhoneNumber(text) {
  const match = PHONE_NUMBER_PATTERN.exec(text.replace(SEPARATOR_PATTERN, ""));
  return match ? `+234${match[1]}` : null;
}

/** Groups a normalised number for display: "+234 801 234 5678". */
export function formatPhoneNumber(phoneNumber) {
  return phoneNumber.replace(/^(\+234)(\d{3})(\d{3})(\d{4})$/, "$1 $2 $3 $4");
}
