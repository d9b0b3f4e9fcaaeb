import { expect } from "vitest";
import { encodeExtract } from "../../integrations/openstreetmap/test/encodeExtract.js";
import { test } from "../../test/serverTest.js";
import { importPlaces } from "./importPlaces.js";
import { searchPlaces } from "./searchPlaces.js";
import {
  createLandmarkFeature,
  createStreetFeature,
  importFeatures,
  writeExtractFile,
} from "./test/extractFixtures.js";

const YABA = { lat: 6.511, lng: 3.375 };
const EBUTE_METTA = { lat: 6.486, lng: 3.381 };
const STREET = createStreetFeature("Hughes Avenue", YABA);

async function listImportedLabels({ database }) {
  const places = await database.selectFrom("places").selectAll().where("isBundled", "=", false).execute();
  return places.map(({ kind, name, description }) => `${kind}: ${name}, ${description}`).sort();
}

test("imports named areas, landmarks and streets", async ({ server }) => {
  await importFeatures(server, [
    { tags: { name: "Abule Ijesha", place: "neighbourhood" }, points: [YABA] },
    createLandmarkFeature("Tejuosho Market", YABA),
    STREET,
  ]);
  expect(await listImportedLabels(server)).toEqual([
    "area: Abule Ijesha, Yaba, Lagos",
    "landmark: Tejuosho Market, Yaba, Lagos",
    "street: Hughes Avenue, Yaba, Lagos",
  ]);
});

test.for([
  ["an unnamed street", { tags: { highway: "residential" }, points: [YABA, EBUTE_METTA] }],
  ["a canal", { tags: { name: "Iwaya Canal", waterway: "canal" }, points: [YABA, EBUTE_METTA] }],
  ["a bundled area", { tags: { name: "Ebute-Metta", place: "suburb" }, points: [EBUTE_METTA] }],
  ["a second way of a street in one area", createStreetFeature("Hughes Ave", { lat: 6.512, lng: 3.376 })],
])("skips %s", async ([, feature], { server }) => {
  expect(await importFeatures(server, [STREET, feature])).toEqual({ placeCount: 1 });
});

test("imports a long street once for each area", async ({ server }) => {
  await importFeatures(server, [STREET, createStreetFeature("Hughes Avenue", EBUTE_METTA)]);
  expect(await listImportedLabels(server)).toEqual([
    "street: Hughes Avenue, Ebute Metta, Lagos",
    "street: Hughes Avenue, Yaba, Lagos",
  ]);
});

test("describes a street outside the bundled areas by an imported area", async ({ server }) => {
  const point = { lat: 9.94, lng: 8.88 };
  await importFeatures(server, [
    { tags: { name: "Jenta", place: "suburb" }, points: [point] },
    createStreetFeature("Church Street", point),
  ]);
  expect(await listImportedLabels(server)).toContain("street: Church Street, Jenta, Jos, Plateau State");
});

test("positions a street at its middle", async ({ server }) => {
  await importFeatures(server, [STREET]);
  const { places } = await searchPlaces(server, { query: "hughes" });
  expect(places).toMatchObject([{ lat: expect.closeTo(6.511, 5), lng: expect.closeTo(3.375, 5) }]);
});

test("makes a former name searchable", async ({ server }) => {
  await importFeatures(server, [createStreetFeature("Alfred Rewane Road", YABA, { old_name: "Kingsway Road" })]);
  const { places } = await searchPlaces(server, { query: "kingsway" });
  expect(places).toMatchObject([{ name: "Alfred Rewane Road" }]);
});

test("a repeated import creates no duplicates", async ({ server }) => {
  await importFeatures(server, [STREET]);
  await importFeatures(server, [STREET]);
  expect(await listImportedLabels(server)).toEqual(["street: Hughes Avenue, Yaba, Lagos"]);
});

test("a failed insert keeps the previous import", async ({ server }) => {
  await importFeatures(server, [STREET]);
  const invalidLandmark = createLandmarkFeature("Tejuosho Market", { lat: 95, lng: 3.375 });
  await expect(importFeatures(server, [invalidLandmark])).rejects.toThrow("places_lat_check");
  expect(await listImportedLabels(server)).toEqual(["street: Hughes Avenue, Yaba, Lagos"]);
});

test.for([
  ["an empty file", "", "is not an .osm.pbf file"],
  ["an XML file", '<?xml version="1.0"?><osm></osm>', "is not an .osm.pbf file"],
  ["a truncated file", encodeExtract([STREET]).subarray(0, -10), "is truncated or corrupt"],
  ["a corrupt block", encodeExtract([STREET]).fill(0xff, 60, 80), "is truncated or corrupt"],
  ["an extract without places", encodeExtract([]), "contains no named streets, areas or landmarks"],
])("rejects %s", async ([, content, expectedMessage], { server }) => {
  await expect(importPlaces(server.database, await writeExtractFile(content))).rejects.toThrow(expectedMessage);
});
