import { insertPromotion } from "@kawo/dev/seed/insertRecords.js";
import { expect } from "vitest";
import { createCustomer, createItem, createVendor, POINTS } from "../../test/accountFixtures.js";
import { test } from "../../test/serverTest.js";

const listNames = (page) => page.rows.map((row) => row.name);

async function getAsCustomer(server, url, query) {
  const customer = await createCustomer(server);
  return customer.get(url, { ...POINTS.home, ...query });
}

test("lists a vendor whose zone contains the point, with its fee", async ({ server }) => {
  await createVendor(server);
  const { rows } = await getAsCustomer(server, "/vendors");
  expect(rows).toMatchObject([{ name: "Iya Bisi Kitchen", rating: null, zone: { deliveryFeeKobo: 800_00 } }]);
});

test("a point inside a zone's bounding box but outside its polygon is not served", async ({ server }) => {
  const vertices = [
    { lat: 6.52, lng: 3.36 },
    { lat: 6.52, lng: 3.385 },
    { lat: 6.495, lng: 3.36 },
  ];
  await createVendor(server, { zone: { vertices } });
  expect(await getAsCustomer(server, "/vendors")).toMatchObject({ rows: [], isServed: false });
});

test("names the first vendor to open when all are closed", async ({ server }) => {
  await createVendor(server, { name: "Late", hours: { opens: "20:00", closes: "23:00" } });
  await createVendor(server, { name: "Early", hours: { opens: "18:00", closes: "23:00" } });
  expect(await getAsCustomer(server, "/vendors")).toMatchObject({
    rows: [],
    isServed: true,
    firstToOpen: { name: "Early", opensAt: "2027-01-13T17:00:00.000Z" },
  });
});

test('a point whose only vendor is "closed now" is still served', async ({ server }) => {
  await createVendor(server, { isOpenOverride: false });
  expect(await getAsCustomer(server, "/vendors")).toMatchObject({ rows: [], isServed: true, firstToOpen: null });
});

test("omits a suspended vendor", async ({ server }) => {
  await createVendor(server, { status: "suspended" });
  expect(listNames(await getAsCustomer(server, "/vendors"))).toEqual([]);
});

test("filters by category", async ({ server }) => {
  await createVendor(server);
  await createVendor(server, { name: "Alagomeji Pharmacy", category: "pharmacy" });
  expect(listNames(await getAsCustomer(server, "/vendors", { category: "pharmacy" }))).toEqual(["Alagomeji Pharmacy"]);
});

test("pages through every open vendor once, nearest first", async ({ server }) => {
  const expectedNames = [];
  for (let index = 0; index < 30; index += 1) {
    const isOpenOverride = index % 2 === 0;
    await createVendor(server, { name: `Shop ${index}`, lat: 6.501 + index * 0.0003, isOpenOverride });
    if (isOpenOverride) expectedNames.push(`Shop ${index}`);
  }
  const firstPage = await getAsCustomer(server, "/vendors");
  const secondPage = await getAsCustomer(server, "/vendors", { cursor: firstPage.nextCursor });
  expect([...listNames(firstPage), ...listNames(secondPage)]).toEqual(expectedNames);
});

test("shows automatic promotions and hides those with a code", async ({ server }) => {
  const vendor = await createVendor(server);
  await insertPromotion(server, { vendorId: vendor.id, type: "percent", value: 10 });
  await insertPromotion(server, { vendorId: vendor.id, type: "percent", value: 50, code: "STAFF" });
  const { promotions } = await getAsCustomer(server, `/vendors/${vendor.id}`);
  expect(promotions).toMatchObject([{ value: 10 }]);
});

test("pages through a section in menu order", async ({ server }) => {
  const vendor = await createVendor(server);
  for (let sortOrder = 21; sortOrder >= 1; sortOrder -= 1) {
    await createItem(server, vendor, { name: `Item ${sortOrder}`, sortOrder });
  }
  const url = `/vendors/${vendor.id}/items`;
  const { nextCursor } = await getAsCustomer(server, url, { sectionId: vendor.section.id });
  const secondPage = await getAsCustomer(server, url, { sectionId: vendor.section.id, cursor: nextCursor });
  expect(listNames(secondPage)).toEqual(["Item 20", "Item 21"]);
});

test.for(["efo riro", "RIRO EFO", "ẹ̀fọ́", "efo-riro", "mama’s"])(
  "search finds an item by %s",
  async (query, { server }) => {
    await createVendor(server, { item: { name: "Mama's Ẹ̀fọ́ riro" } });
    const { rows } = await getAsCustomer(server, "/search", { query });
    expect(rows).toMatchObject([{ items: [{ name: "Mama's Ẹ̀fọ́ riro" }] }]);
  },
);

test("search finds a vendor by name", async ({ server }) => {
  await createVendor(server);
  expect(listNames(await getAsCustomer(server, "/search", { query: "bisi" }))).toEqual(["Iya Bisi Kitchen"]);
});

test("search omits vendors that do not reach the point", async ({ server }) => {
  await createVendor(server, POINTS.lekki);
  expect(listNames(await getAsCustomer(server, "/search", { query: "jollof" }))).toEqual([]);
});

test.for(["%", "_", "' or 1=1 --", "米"])("search treats %s as text", async (query, { server }) => {
  await createVendor(server);
  expect(listNames(await getAsCustomer(server, "/search", { query }))).toEqual([]);
});
