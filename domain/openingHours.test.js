import { expect, test } from "vitest";
import { getOpeningStatus } from "./openingHours.js";

const FRIDAY_NIGHT = [{ weekday: 5, opens: "18:00", closes: "02:00" }];
const ALL_WEEK = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, opens: "00:00", closes: "00:00" }));

function getStatusAt(openingHours, lagosTime) {
  return getOpeningStatus({ openingHours, isOpenOverride: true }, new Date(`${lagosTime}+01:00`));
}

test.each([
  ["2027-01-08T17:59", false],
  ["2027-01-08T18:00", true],
  ["2027-01-09T01:30", true],
  ["2027-01-09T02:00", false],
])("Friday 18:00 to 02:00 at %s in Lagos has isOpen %s", (lagosTime, expected) => {
  expect(getStatusAt(FRIDAY_NIGHT, lagosTime).isOpen).toBe(expected);
});

test("Saturday's overnight hours continue into Sunday", () => {
  const status = getStatusAt([{ weekday: 6, opens: "20:00", closes: "03:00" }], "2027-01-10T00:30");

  expect(status.closesAt).toEqual(new Date("2027-01-10T03:00+01:00"));
});

test("equal opening and closing times mean 24 hours", () => {
  const status = getStatusAt([{ weekday: 5, opens: "09:00", closes: "09:00" }], "2027-01-08T10:00");

  expect(status.closesAt).toEqual(new Date("2027-01-09T09:00+01:00"));
});

test("a vendor that never closes has no closesAt", () => {
  expect(getStatusAt(ALL_WEEK, "2027-01-08T10:00")).toEqual({ isOpen: true, closesAt: null, opensAt: null });
});

test("opensAt is the next opening time", () => {
  expect(getStatusAt(FRIDAY_NIGHT, "2027-01-09T12:00").opensAt).toEqual(new Date("2027-01-15T18:00+01:00"));
});

test("isOpenOverride false closes a vendor within its hours", () => {
  const status = getOpeningStatus({ openingHours: ALL_WEEK, isOpenOverride: false }, new Date("2027-01-08T10:00Z"));

  expect(status.isOpen).toBe(false);
});
