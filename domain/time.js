export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const TIME_ZONE = "Africa/Lagos";

// Lagos has no daylight saving time.
export const LAGOS_UTC_OFFSET_MS = 60 * MINUTE_MS;

/** Returns the Lagos weekday (0 is Sunday) and minute of the day. */
export function getLagosWeekTime(instant) {
  const shiftedInstant = new Date(instant.getTime() + LAGOS_UTC_OFFSET_MS);
  return {
    weekday: shiftedInstant.getUTCDay(),
    minuteOfDay: shiftedInstant.getUTCHours() * 60 + shiftedInstant.getUTCMinutes(),
  };
}
