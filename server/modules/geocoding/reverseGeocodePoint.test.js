import { expect } from "vitest";
import { test } from "../../test/serverTest.js";
import { reverseGeocodePoint } from "./reverseGeocodePoint.js";
import { createLandmarkFeature, createStreetFeature, importFeatures } from "./test/extractFixtures.js";

const POINT = { lat: 6.511, lng: 3.375 };

test("names the street with the nearest path, not the nearest centre", async ({ server }) => {
  await importFeatures(server, [
    createStreetFeature("Parallel Street", { lat: 6.5114, lng: 3.375 }),
    createStreetFeature("Adjacent Street", { lat: 6.5111, lng: 3.3762 }),
  ]);
  expect(await reverseGeocodePoint(server, POINT)).toEqual({
    area: "Yaba, Lagos",
    line: "Adjacent Street, Yaba, Lagos",
  });
});

test("names a landmark when no street is within 80 m", async ({ server }) => {
  await importFeatures(server, [
    createStreetFeature("Parallel Street", { lat: 6.512, lng: 3.375 }),
    createLandmarkFeature("Tejuosho Market", { lat: 6.5095, lng: 3.375 }),
  ]);
  expect(await reverseGeocodePoint(server, POINT)).toMatchObject({ line: "By Tejuosho Market, Yaba, Lagos" });
});

test("names only the area when no landmark is within 200 m", async ({ server }) => {
  await importFeatures(server, [createLandmarkFeature("Tejuosho Market", { lat: 6.509, lng: 3.375 })]);
  expect(await reverseGeocodePoint(server, POINT)).toMatchObject({ line: "Yaba, Lagos" });
});
