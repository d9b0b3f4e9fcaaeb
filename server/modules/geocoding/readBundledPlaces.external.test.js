import { readFile } from "node:fs/promises";
import { calculateDistanceMeters } from "@kawo/domain";
import Papa from "papaparse";
import { beforeAll, expect, test } from "vitest";
import { getExternalDataPath } from "../../test/getExternalDataPath.js";
import { createPlaceNameKey } from "./placeWords.js";
import { readBundledPlaces } from "./readBundledPlaces.js";

// A gazetteer entry beyond this distance is a namesake outside the area's city.
const CITY_RADIUS_METERS = 30_000;

let listedAreas;

beforeAll(async () => {
  const gazetteer = await readGazetteer();
  const areas = (await readBundledPlaces()).filter(({ kind }) => kind === "area");
  listedAreas = areas
    .map((area) => ({ name: area.name, distanceMeters: measureNearestEntry(area, gazetteer) }))
    .filter(({ distanceMeters }) => distanceMeters <= CITY_RADIUS_METERS);
});

async function readGazetteer() {
  const text = await readFile(getExternalDataPath("places/nigeria-places.csv"), "utf8");
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data.map((row) => ({
    nameKeys: [row.name, ...row.alternate_names.split("|")].map(createPlaceNameKey),
    lat: Number(row.latitude),
    lng: Number(row.longitude),
  }));
}

function measureNearestEntry(area, gazetteer) {
  const nameKeys = new Set([area.name, ...area.aliases].map(createPlaceNameKey));
  const entries = gazetteer.filter((entry) => entry.nameKeys.some((nameKey) => nameKeys.has(nameKey)));
  return Math.min(...entries.map((entry) => calculateDistanceMeters(area, entry)));
}

test("no area is more than 2 km from its gazetteer entry", () => {
  expect(listedAreas.filter(({ distanceMeters }) => distanceMeters > 2000)).toEqual([]);
});

test("the gazetteer lists at least 200 of the areas", () => {
  expect(listedAreas.length).toBeGreaterThanOrEqual(200);
});
