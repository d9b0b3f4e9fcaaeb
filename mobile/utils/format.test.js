import { formatDayAndTime, formatDuration } from "./format.js";
import { recordServerTime } from "./serverClock.js";

test.each([
  ["2027-01-08T12:42:00Z", "Today, 1:42 pm"],
  ["2027-01-07T23:30:00Z", "Today, 12:30 am"],
  ["2027-01-07T22:30:00Z", "Yesterday, 11:30 pm"],
  ["2027-01-04T08:00:00Z", "4 January, 9:00 am"],
  ["2026-12-30T08:00:00Z", "30 December 2026, 9:00 am"],
])("formatDayAndTime(%s) is %s in Lagos, by the server's clock", (instant, expectedText) => {
  recordServerTime(Date.parse("2027-01-08T13:00:00Z"));
  expect(formatDayAndTime(instant)).toBe(expectedText);
});

test.each([
  [-5, "1 min"],
  [6, "6 min"],
  [60, "1 h"],
  [80, "1 h 20 min"],
  [3000, "2 days"],
])("formatDuration of %i minutes is %s", (minutes, expectedText) => {
  expect(formatDuration(minutes * 60_000)).toBe(expectedText);
});
