import { getLagosWeekTime, MINUTE_MS } from "./time.js";

export const WEEKDAY_NAMES = ["Sunday", "Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday"];

const MINUTES_PER_DAY = 24 * 60;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

function parseMinuteOfDay(time) {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** Converts one weekday's hours to a start, in minutes from Sunday 00:00, and a duration. */
function toWeeklyPeriod({ weekday, opens, closes }) {
  const openingMinute = parseMinuteOfDay(opens);
  const closingMinute = parseMinuteOfDay(closes);
  const closesNextDay = closingMinute <= openingMinute;
  return {
    startMinute: weekday * MINUTES_PER_DAY + openingMinute,
    durationMinutes: closingMinute - openingMinute + (closesNextDay ? MINUTES_PER_DAY : 0),
  };
}

function countMinutesForward(fromMinute, toMinute) {
  return (((toMinute - fromMinute) % MINUTES_PER_WEEK) + MINUTES_PER_WEEK) % MINUTES_PER_WEEK;
}

/** Counts the minutes until closing, across adjoining periods, up to a week. Returns 0 when closed. */
function countOpenMinutes(periods, currentMinute) {
  let openMinutes = 0;
  while (openMinutes < MINUTES_PER_WEEK) {
    const minute = currentMinute + openMinutes;
    const remainingMinutes = Math.max(
      ...periods.map((period) => period.durationMinutes - countMinutesForward(period.startMinute, minute)),
    );
    if (remainingMinutes <= 0) break;
    openMinutes += remainingMinutes;
  }
  return openMinutes;
}

/**
 * Returns `{ isOpen, closesAt, opensAt }` at `now`. `isOpenOverride` is false while "closed now" is on.
 * `closesAt` is null for a vendor that never closes, and `opensAt` for one with no known opening time.
 */
export function getOpeningStatus({ openingHours, isOpenOverride }, now) {
  if (!isOpenOverride || openingHours.length === 0) return { isOpen: false, closesAt: null, opensAt: null };

  const { weekday, minuteOfDay } = getLagosWeekTime(now);
  const currentMinute = weekday * MINUTES_PER_DAY + minuteOfDay;
  const addToCurrentMinute = (minutes) => new Date((Math.floor(now.getTime() / MINUTE_MS) + minutes) * MINUTE_MS);
  const periods = openingHours.map(toWeeklyPeriod);

  const openMinutes = countOpenMinutes(periods, currentMinute);
  if (openMinutes > 0) {
    const closesAt = openMinutes < MINUTES_PER_WEEK ? addToCurrentMinute(openMinutes) : null;
    return { isOpen: true, closesAt, opensAt: null };
  }
  const closedMinutes = Math.min(...periods.map((period) => countMinutesForward(currentMinute, period.startMinute)));
  return { isOpen: false, closesAt: null, opensAt: addToCurrentMinute(closedMinutes) };
}
