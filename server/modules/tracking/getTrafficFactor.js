import { getLagosWeekTime } from "@kawo/domain";

const RUSH_HOURS = [
  { startHour: 7, endHour: 10 },
  { startHour: 16, endHour: 20 },
];

/** Returns what a travel time is multiplied by now: the configured factor in weekday rush hours, and otherwise 1. */
export function getTrafficFactor({ config, clock }) {
  const { weekday, minuteOfDay } = getLagosWeekTime(clock.now());
  const isWorkingDay = weekday >= 1 && weekday <= 5;
  const hour = minuteOfDay / 60;
  const isRushHour = RUSH_HOURS.some(({ startHour, endHour }) => hour >= startHour && hour < endHour);
  return isWorkingDay && isRushHour ? config.rushHourFactor : 1;
}
