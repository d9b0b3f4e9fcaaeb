import { formatCount, LAGOS_UTC_OFFSET_MS, MINUTE_MS, SECOND_MS } from "@kawo/domain";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { getServerNow } from "./serverClock.js";

const NEARBY_DAY_NAMES = { [-1]: "Yesterday", 0: "Today", 1: "Tomorrow" };

/**
 * Returns a Date whose local fields read Lagos time, for display only. It avoids @date-fns/tz, whose every read
 * goes through Intl, which is slow on Hermes.
 */
export function toLagosWallClock(instant) {
  const lagosIsoText = new Date(new Date(instant).getTime() + LAGOS_UTC_OFFSET_MS).toISOString();
  return parseISO(lagosIsoText.replace("Z", ""));
}

/** Formats an instant in Lagos time with a date-fns pattern. */
export function formatLagosTime(instant, pattern) {
  return format(toLagosWallClock(instant), pattern);
}

/** "1:42 pm" */
export function formatTime(instant) {
  return formatLagosTime(instant, "h:mm aaa");
}

/** "Today", "4 January" or, in another year, "30 December 2026". */
export function formatDay(instant) {
  const day = toLagosWallClock(instant);
  const today = toLagosWallClock(getServerNow());
  const pattern = day.getFullYear() === today.getFullYear() ? "d MMMM" : "d MMMM yyyy";
  return NEARBY_DAY_NAMES[differenceInCalendarDays(day, today)] ?? format(day, pattern);
}

/** "Today, 1:42 pm" */
export function formatDayAndTime(instant) {
  return `${formatDay(instant)}, ${formatTime(instant)}`;
}

/** A day in the middle of a sentence: "tomorrow" or "on 4 January". */
export function formatDayInSentence(instant) {
  const day = formatDay(instant);
  return Object.values(NEARBY_DAY_NAMES).includes(day) ? day.toLowerCase() : `on ${day}`;
}

export function getSecondsUntil(instant, now) {
  return Math.max(Math.ceil((new Date(instant) - now) / SECOND_MS), 0);
}

/** "4:07" */
export function formatCountdown(seconds) {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

/** "6 min", "1 h 20 min" or "3 days". Never less than "1 min". */
export function formatDuration(durationMs) {
  const minutes = Math.max(Math.round(durationMs / MINUTE_MS), 1);
  const hours = Math.floor(minutes / 60);
  if (hours === 0) return `${minutes} min`;
  if (hours >= 24) return formatQuantity(Math.floor(hours / 24), "day");
  return minutes % 60 === 0 ? `${hours} h` : `${hours} h ${minutes % 60} min`;
}

/** "3.0 km" */
export function formatDistance(distanceMeters) {
  return `${(distanceMeters / 1000).toFixed(1)} km`;
}

/** "1 item", "1,200 items" */
export function formatQuantity(count, noun) {
  return `${formatCount(count)} ${count === 1 ? noun : `${noun}s`}`;
}

/** Joins the non-empty parts with middle dots. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(" · ");
}

export function formatOptions(options) {
  return options.map((option) => option.name).join(", ");
}
