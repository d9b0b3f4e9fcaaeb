import { TZDate } from "@date-fns/tz/date";

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const TIME_ZONE = "Africa/Lagos";

// Lagos has no daylight saving time, and a fixed offset does not depend on the phone's time zone data.
const LAGOS_UTC_OFFSET = "+01:00";
const LAGOS_UTC_OFFSET_MS = HOUR_MS;

/** Returns the same instant as a Date whose getters, and date-fns, read Lagos time. */
export function toLagosTime(instant) {
  return new TZDate(new Date(instant).getTime(), LAGOS_UTC_OFFSET);
}

/** Returns the Lagos weekday (0 is Sunday) and minute of the day. Cheaper than `toLagosTime`, for loops. */
export function getLagosWeekTime(instant) {
  const shiftedInstant = new Date(instant.getTime() + LAGOS_UTC_OFFSET_MS);
  return {
    weekday: shiftedInstant.getUTCDay(),
    minuteOfDay: shiftedInstant.getUTCHours() * 60 + shiftedInstant.getUTCMinutes(),
  };
}
