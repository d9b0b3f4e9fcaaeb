import { expect } from "vitest";
import { createCustomer, createVendor } from "../../test/accountFixtures.js";
import { test } from "../../test/serverTest.js";
import { uploadPhoto } from "../photos/test/uploadFile.js";
import { addItem, importCsv, listItemNames, listItems } from "./test/catalogueRequests.js";

async function createTwoVendors(server) {
  return { vendor: await createVendor(server), otherVendor: await createVendor(server, { item: { name: "Suya" } }) };
}

test.for([
  ["PUT", "/vendor/sections/:sectionId"],
  ["POST", "/vendor/sections/:sectionId/move"],
  ["DELETE", "/vendor/sections/:sectionId"],
  ["PUT", "/vendor/items/:itemId"],
  ["PUT", "/vendor/items/:itemId/stock"],
  ["POST", "/vendor/items/:itemId/move"],
  ["DELETE", "/vendor/items/:itemId"],
])("%s %s returns 404 for another vendor's id", async ([method, path], { server }) => {
  const { vendor, otherVendor } = await createTwoVendors(server);
  const url = path.replace(":sectionId", otherVendor.section.id).replace(":itemId", otherVendor.item.id);
  const body = { sectionId: vendor.section.id, name: "Zobo", priceKobo: 500_00, inStock: false, direction: "top" };
  expect(await vendor.owner.request(method, url, body)).toMatchObject({ statusCode: 404 });
});

test("refuses a new item in another vendor's section", async ({ server }) => {
  const { vendor, otherVendor } = await createTwoVendors(server);
  await expect(addItem(vendor, { sectionId: otherVendor.section.id })).rejects.toThrow(
    "We couldn't find that section.",
  );
});

test("refuses an item with another vendor's photo", async ({ server }) => {
  const { vendor, otherVendor } = await createTwoVendors(server);
  const photo = await uploadPhoto(otherVendor.owner);
  await expect(addItem(vendor, { photoId: photo.id })).rejects.toThrow("We couldn't find that photo.");
});

test("lists no items of another vendor's section", async ({ server }) => {
  const { vendor, otherVendor } = await createTwoVendors(server);
  expect(await listItems(vendor, { sectionId: otherVendor.section.id })).toEqual([]);
});

test("exports no items of another vendor", async ({ server }) => {
  const { vendor } = await createTwoVendors(server);
  expect(await vendor.owner.get("/vendor/catalogue/export")).not.toContain("Suya");
});

test("an import with another vendor's item id leaves that item unchanged", async ({ server }) => {
  const { vendor, otherVendor } = await createTwoVendors(server);
  await importCsv(vendor, `Name,Price,Kawo ID\nZobo,500,${otherVendor.item.id}`);
  expect(await listItemNames(otherVendor)).toEqual(["Suya"]);
});

test.for(["/vendor/sections", "/vendor/items", "/vendor/catalogue/export"])(
  "GET %s refuses a customer",
  async (url, { server }) => {
    const customer = await createCustomer(server);
    expect(await customer.request("GET", url)).toMatchObject({ statusCode: 403 });
  },
);
