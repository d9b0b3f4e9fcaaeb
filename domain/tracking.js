import { MINUTE_MS, SECOND_MS } from "./time.js";

export const LOCATION_INTERVAL_MS = 10 * SECOND_MS;

const LOCATION_DELAY_THRESHOLD_MS = 2 * MINUTE_MS;

export function isLocationDelayed(lastUpdateAt, now) {
  return now - new Date(lastUpdateAt) > LOCATION_DELAY_THRESHOLD_MS;
}
