import { expect } from "vitest";
import { test } from "../../test/serverTest.js";
import { findAreaName } from "./findAreaName.js";
import { insertPlaces } from "./insertPlaces.js";

test.for([
  [{ lat: 6.511, lng: 3.375 }, "Yaba, Lagos"],
  [{ lat: 9.079, lng: 7.47 }, "Wuse II, Abuja"],
  [{ lat: 9.92, lng: 8.89 }, "Jos, Plateau State"],
  [{ lat: 6.6, lng: 4.08 }, "Near Epe, Lagos State"],
])("names %j as %j", async ([point, expectedName], { server }) => {
  expect(await findAreaName(server, point)).toBe(expectedName);
});

test("ignores imported places", async ({ server }) => {
  const point = { lat: 6.5005, lng: 3.379 };
  await insertPlaces(server.database, [{ kind: "area", name: "Hughes Court", description: "Lagos", ...point }]);
  expect(await findAreaName(server, point)).toBe("Alagomeji, Lagos");
});
