import { calculateDistanceMeters } from "@kawo/domain";
import { expect, test } from "vitest";
import { readBundledPlaces } from "./readBundledPlaces.js";

const places = await readBundledPlaces();
const areas = places.filter(({ kind }) => kind === "area");

test("has towns in the 36 states and the FCT", () => {
  const towns = places.filter(({ kind }) => kind === "town");

  expect(new Set(towns.map(({ description }) => description.split(", ").at(-1))).size).toBe(37);
});

test("has at least 120 areas", () => {
  expect(areas.length).toBeGreaterThanOrEqual(120);
});

test("has areas in eight cities", () => {
  const cityNames = [...new Set(areas.map(({ description }) => description))].sort();

  expect(cityNames).toEqual(["Abuja", "Benin City", "Enugu", "Ibadan", "Kaduna", "Kano", "Lagos", "Port Harcourt"]);
});

test("has every area within 30 km of its city", () => {
  const distantAreas = areas.filter((area) => {
    const city = places.find(({ kind, name }) => kind === "city" && name === area.description);
    return calculateDistanceMeters(area, city) > 30_000;
  });

  expect(distantAreas).toEqual([]);
});

test("gives namesakes different descriptions", () => {
  const labels = places.map(({ name, description }) => `${name}, ${description}`);

  expect(labels.filter((label, index) => labels.indexOf(label) !== index)).toEqual([]);
});
