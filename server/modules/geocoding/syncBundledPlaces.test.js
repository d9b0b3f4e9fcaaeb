import { expect } from "vitest";
import { test } from "../../test/serverTest.js";
import { insertPlaces } from "./insertPlaces.js";
import { syncBundledPlaces } from "./syncBundledPlaces.js";

function listPlaces(database, name) {
  return database.selectFrom("places").select(["id", "lat"]).where("name", "=", name).execute();
}

function corruptPlace(database, name) {
  return database.updateTable("places").set({ lat: 0 }).where("name", "=", name).execute();
}

test("keeps the rows when the list is unchanged", async ({ server: { database } }) => {
  const expectedPlaces = await listPlaces(database, "Yaba");
  await syncBundledPlaces(database);
  expect(await listPlaces(database, "Yaba")).toEqual(expectedPlaces);
});

test("replaces a row that differs from the list", async ({ server: { database } }) => {
  await corruptPlace(database, "Yaba");
  await syncBundledPlaces(database);
  expect(await listPlaces(database, "Yaba")).toMatchObject([{ lat: 6.51 }]);
});

test("concurrent calls create no duplicates", async ({ server: { database } }) => {
  await corruptPlace(database, "Yaba");
  await Promise.all([syncBundledPlaces(database), syncBundledPlaces(database)]);
  expect(await listPlaces(database, "Yaba")).toHaveLength(1);
});

test("keeps imported places", async ({ server: { database } }) => {
  await insertPlaces(database, [{ kind: "street", name: "Allen Avenue", description: "Ikeja", lat: 6.6, lng: 3.35 }]);
  await corruptPlace(database, "Yaba");
  await syncBundledPlaces(database);
  expect(await listPlaces(database, "Allen Avenue")).toHaveLength(1);
});
