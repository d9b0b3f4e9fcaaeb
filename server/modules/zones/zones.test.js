import { expect, vi } from "vitest";
import { createSquareVertices, createVendor, POINTS } from "../../test/accountFixtures.js";
import { test } from "../../test/serverTest.js";

const ZONE = {
  name: "Sabo",
  deliveryFeeKobo: 500_00,
  minOrderKobo: 2_000_00,
  vertices: createSquareVertices(POINTS.vendor, 0.01),
};

const toVertices = (...pairs) => pairs.map(([lat, lng]) => ({ lat, lng }));

const U_SHAPE = toVertices(
  [6.49, 3.36],
  [6.49, 3.39],
  [6.52, 3.39],
  [6.52, 3.38],
  [6.5, 3.38],
  [6.5, 3.37],
  [6.52, 3.37],
  [6.52, 3.36],
);

async function isPointServed(user, point) {
  const { isServed } = await user.get("/vendors", point);
  return isServed;
}

test.for([
  ["in an arm", true, { lat: 6.51, lng: 3.365 }],
  ["in the notch", false, { lat: 6.51, lng: 3.375 }],
  ["on an edge", true, { lat: 6.51, lng: 3.37 }],
])("a point %s of a U-shaped zone has isServed %s", async ([, expected, point], { server }) => {
  const { owner } = await createVendor(server, { zones: [] });
  await owner.post("/vendor/zones", { ...ZONE, vertices: U_SHAPE });
  expect(await isPointServed(owner, point)).toBe(expected);
});

test.for([
  ["a line", toVertices([6.5, 3.36], [6.5, 3.37], [6.5, 3.38]), "The corners are in a line."],
  ["a diagonal line", toVertices([6.49, 3.36], [6.5, 3.37], [6.51, 3.38]), "The corners are in a line."],
  ["a 2-vertex ring", toVertices([6.5, 3.36], [6.51, 3.37]), "A zone needs at least 3 corners."],
  ["a self-crossing ring", toVertices([6.5, 3.36], [6.51, 3.37], [6.5, 3.37], [6.51, 3.36]), "edges cross each other"],
  ["a vertex 33 km away", toVertices([6.5, 3.36], [6.5, 3.38], [6.8, 3.37]), "within 25 km of your shop"],
])("returns 400 with the remedy for %s", async ([, vertices, message], { server }) => {
  const { owner } = await createVendor(server);
  const response = await owner.request("POST", "/vendor/zones", { ...ZONE, vertices });
  expect(response).toMatchObject({ statusCode: 400, body: { message: expect.stringContaining(message) } });
});

test("an edit replaces the zone's shape and terms", async ({ server }) => {
  const { owner } = await createVendor(server);
  const [{ id }] = await owner.get("/vendor/zones");
  await owner.put(`/vendor/zones/${id}`, ZONE);
  expect(await owner.get("/vendor/zones")).toEqual([{ ...ZONE, id }]);
});

test("a deleted zone serves no address", async ({ server }) => {
  const { owner } = await createVendor(server);
  const [{ id }] = await owner.get("/vendor/zones");
  await owner.delete(`/vendor/zones/${id}`);
  expect(await isPointServed(owner, POINTS.home)).toBe(false);
});

test("a repeated request creates one zone", async ({ server }) => {
  const { owner } = await createVendor(server, { zones: [] });
  await Promise.all([1, 2].map(() => owner.request("POST", "/vendor/zones", ZONE, { "idempotency-key": "same-key" })));
  expect(await owner.get("/vendor/zones")).toHaveLength(1);
});

test("returns 409 for the 21st zone", async ({ server }) => {
  const { owner } = await createVendor(server, { zones: Array(20).fill(ZONE) });
  const response = await owner.request("POST", "/vendor/zones", ZONE);
  expect(response).toMatchObject({ statusCode: 409, body: { code: "too_many_zones" } });
});

test("omits another vendor's zones", async ({ server }) => {
  await createVendor(server);
  const { owner } = await createVendor(server, { zones: [] });
  expect(await owner.get("/vendor/zones")).toEqual([]);
});

test.for(["PUT", "DELETE"])("%s returns 404 for another vendor's zone", async (method, { server }) => {
  const otherVendor = await createVendor(server);
  const [{ id }] = await otherVendor.owner.get("/vendor/zones");
  const { owner } = await createVendor(server);
  expect(await owner.request(method, `/vendor/zones/${id}`, ZONE)).toMatchObject({ statusCode: 404 });
});

test.for([
  ["home", true],
  ["lekki", false],
])("with a zone of 3 km by road, POINTS.%s has isServed %s", async ([pointName, expected], { server }) => {
  const { owner } = await createVendor(server, { zones: [] });
  const { vertices } = await owner.post("/vendor/zones/suggestion", { distanceKm: 3 });
  await owner.post("/vendor/zones", { ...ZONE, vertices });
  expect(await isPointServed(owner, POINTS[pointName])).toBe(expected);
});

test("a suggestion returns 409 where there is no road data", async ({ server }) => {
  const { owner } = await createVendor(server, { lat: 12, lng: 8.52 });
  const response = await owner.request("POST", "/vendor/zones/suggestion", { distanceKm: 3 });
  expect(response).toMatchObject({ statusCode: 409, body: { code: "no_road_data" } });
});

test("a suggestion returns 503 when the router fails", async ({ server }) => {
  const { owner } = await createVendor(server);
  vi.spyOn(server.context.router, "getReachableVertices").mockRejectedValue(new Error("Tiles are unreadable"));
  const response = await owner.request("POST", "/vendor/zones/suggestion", { distanceKm: 3 });
  expect(response).toMatchObject({ statusCode: 503, body: { code: "routing_unavailable" } });
});
