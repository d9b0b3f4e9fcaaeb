import { formatPhoneNumber } from "@kawo/domain";
import { joinDetails } from "../../utils/format.js";

const NO_BREAK_SPACE = "\u00a0";

/** "Rider · +234 801 234 5678", with the number kept on one line. A deleted account has no `phone`. */
export function formatContact(label, phone) {
  return joinDetails(label, phone && formatPhoneNumber(phone).replaceAll(" ", NO_BREAK_SPACE));
}
