import { randomUUID } from "node:crypto";
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from "@kawo/dev/databases.js";
import { calculateDistanceMeters } from "@kawo/domain";
import { afterAll, beforeAll, expect, test } from "vitest";
import { createDatabase } from "../../database/createDatabase.js";
import { migrateDatabase } from "../../database/migrateDatabase.js";
import { getExternalDataPath } from "../../test/getExternalDataPath.js";
import { importPlaces } from "./importPlaces.js";
import { reverseGeocodePoint } from "./reverseGeocodePoint.js";
import { searchPlaces } from "./searchPlaces.js";

const ALAGOMEJI = { lat: 6.5005, lng: 3.379 };

const databaseName = `kawo_test_${randomUUID().slice(0, 8)}`;
const database = createDatabase(getDatabaseUrl(databaseName));

beforeAll(async () => {
  await createDatabaseIfMissing(databaseName);
  await migrateDatabase(getDatabaseUrl(databaseName));
  await importPlaces(database, getExternalDataPath("roads/lagos.osm.pbf"));
});

afterAll(async () => {
  await database.destroy();
  await dropDatabase(databaseName);
});

async function findFirstPlace(query) {
  const { places } = await searchPlaces({ database }, { query, ...ALAGOMEJI });
  return places[0];
}

test.each([
  ["12 herbert macauley way", "12 Herbert Macaulay Way, Sabo, Lagos"],
  ["ikeja city mall", "Ikeja City Mall, Alausa, Lagos"],
  ["allen ave, ikeja", "Allen Avenue, Ikeja, Lagos"],
  ["5 adeola odeku st, V.I.", "5 Adeola Odeku Street, Victoria Island, Lagos"],
  ["unilag", "University of Lagos, Akoka, Lagos"],
  ["VI", "Victoria Island, Lagos"],
  ["PH", "Port Harcourt, Rivers State"],
])("%j finds %j", async (query, expectedLine) => {
  expect(await findFirstPlace(query)).toMatchObject({ line: expectedLine });
});

test("positions Ikeja City Mall within 300 m of the building", async () => {
  const place = await findFirstPlace("ikeja city mall");
  expect(calculateDistanceMeters(place, { lat: 6.614, lng: 3.358 })).toBeLessThan(300);
});

test("reverse geocoding a suggested street returns that street", async () => {
  const place = await findFirstPlace("herbert macaulay way");
  expect(await reverseGeocodePoint({ database }, place)).toMatchObject({ line: "Herbert Macaulay Way, Sabo, Lagos" });
});
