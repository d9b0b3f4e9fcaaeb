import { TZDate } from "@date-fns/tz/date";
import { TIME_ZONE } from "@kawo/domain";

/** Returns the same instant as a Date whose getters, and date-fns, read Lagos time. */
export function toLagosTime(instant) {
  return new TZDate(new Date(instant).getTime(), TIME_ZONE);
}
