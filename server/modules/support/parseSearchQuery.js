import { normalizePhoneNumber } from "@kawo/domain";

/** Reads an agent's search as `{ phone }` or, failing that, as `{ orderNumber }`. */
export function parseSearchQuery(query) {
  const phone = normalizePhoneNumber(query);
  return phone ? { phone } : { orderNumber: query.replace(/[#\s]/g, "").toUpperCase() };
}
