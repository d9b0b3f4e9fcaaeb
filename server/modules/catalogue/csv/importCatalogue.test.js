import { expect } from "vitest";
import { createVendor } from "../../../test/accountFixtures.js";
import { test } from "../../../test/serverTest.js";
import { uploadPhoto } from "../../photos/test/uploadFile.js";
import { addItem, importCsv, listItemNames, listItems, previewCsv } from "../test/catalogueRequests.js";

const CSV = "Section,Name,Price,Barcode\nrice,Party jollof rice,4500,\nDrinks,Zobo,500,\nDRINKS,Kunu,600,";

test("the preview lists additions, changes and ignored columns", async ({ server }) => {
  expect(await previewCsv(await createVendor(server), CSV)).toMatchObject({
    newSectionNames: ["Drinks"],
    additions: [{ name: "Zobo" }, { name: "Kunu" }],
    changes: [{ rowNumber: 2, priceKobo: 4_500_00, previousValues: { priceKobo: 4_250_00 } }],
    ignoredHeadings: ["Barcode"],
  });
});

test("the preview changes nothing", async ({ server }) => {
  const vendor = await createVendor(server);
  expect(await previewCsv(vendor, CSV)).toMatchObject({ changes: [{ priceKobo: 4_500_00 }] });
  expect(await listItems(vendor)).toMatchObject([{ priceKobo: 4_250_00 }]);
});

test("applies the previewed rows in the file's order", async ({ server }) => {
  const vendor = await createVendor(server);
  const { previewHash } = await previewCsv(vendor, CSV);
  await importCsv(vendor, CSV, { previewHash });
  expect(await listItems(vendor)).toMatchObject([
    { sectionName: "Rice", name: "Party jollof rice", priceKobo: 4_500_00 },
    { sectionName: "Drinks", name: "Zobo", priceKobo: 500_00, inStock: true },
    { sectionName: "Drinks", name: "Kunu", priceKobo: 600_00, inStock: true },
  ]);
});

test("applies no row when one is invalid", async ({ server }) => {
  const vendor = await createVendor(server);
  const response = await importCsv(vendor, `${CSV}\nDrinks,Malt,free,`);
  expect(response).toMatchObject({ statusCode: 400, body: { code: "invalid_rows" } });
  expect(await listItems(vendor)).toMatchObject([{ priceKobo: 4_250_00 }]);
});

test("two concurrent imports of one file add its items once", async ({ server }) => {
  const vendor = await createVendor(server);
  await Promise.all([importCsv(vendor, CSV), importCsv(vendor, CSV)]);
  expect(await listItemNames(vendor)).toEqual(["Party jollof rice", "Zobo", "Kunu"]);
});

test("returns 409 when the catalogue changed after the preview", async ({ server }) => {
  const vendor = await createVendor(server);
  const { previewHash } = await previewCsv(vendor, CSV);
  await vendor.owner.delete(`/vendor/items/${vendor.item.id}`);
  expect(await importCsv(vendor, CSV, { previewHash })).toMatchObject({
    statusCode: 409,
    body: { code: "preview_outdated" },
  });
});

test("a file of names and prices changes only the price", async ({ server }) => {
  const vendor = await createVendor(server);
  const photo = await uploadPhoto(vendor.owner);
  const options = [{ name: "Extras", minCount: 0, maxCount: 1, choices: [{ name: "Egg", priceKobo: 300_00 }] }];
  const item = await addItem(vendor, { description: "With ayamase", inStock: false, photoId: photo.id, options });
  await importCsv(vendor, "Name,Price\nOfada rice,3900");
  expect(await listItems(vendor, { query: "ofada" })).toEqual([{ ...item, priceKobo: 3_900_00 }]);
});

test("without a section column, a new item goes to Other items", async ({ server }) => {
  const { additions } = await previewCsv(await createVendor(server), "Name,Price\nZobo,500");
  expect(additions).toMatchObject([{ sectionName: "Other items" }]);
});

test("a row with a Kawo ID renames and moves its item", async ({ server }) => {
  const vendor = await createVendor(server);
  await importCsv(vendor, `Section,Name,Price,Kawo ID\nSpecials,Smoky jollof,4250,${vendor.item.id}`);
  expect(await listItems(vendor)).toMatchObject([
    { id: vendor.item.id, sectionName: "Specials", name: "Smoky jollof" },
  ]);
});

test.for([
  ["Row 2 has the same item. Remove one, or change its name.", "Drinks,Zobo,500,\ndrinks,ZOBO,600,"],
  [
    "Row 2 has the same Kawo ID. Leave that cell empty for a new item.",
    "Rice,Jollof,500,:itemId\nRice,Fried rice,600,:itemId",
  ],
  ["Rice already has another item with this name.", "Drinks,Zobo,500,\nRice,Ofada rice,600,:itemId"],
  ["This looks like a total, not an item. Remove the row.", "Drinks,Zobo,500,\nDrinks,TOTAL,500,"],
  ["Section: Enter a section for this new item.", "Drinks,Zobo,500,\n,Kunu,600,"],
])("reports row 3 with the message: %s", async ([message, rows], { server }) => {
  const vendor = await createVendor(server);
  await addItem(vendor, { name: "Ofada rice" });
  const { errors } = await previewCsv(
    vendor,
    `Section,Name,Price,Kawo ID\n${rows.replaceAll(":itemId", vendor.item.id)}`,
  );
  expect(errors).toMatchObject([{ rowNumber: 3, message }]);
});

test("reports a row without a section whose name is in two sections", async ({ server }) => {
  const vendor = await createVendor(server);
  await importCsv(vendor, "Section,Name,Price\nTrays,Party jollof rice,30000");
  const { errors } = await previewCsv(vendor, "Name,Price\nParty jollof rice,4500");
  expect(errors).toMatchObject([{ message: "Section: Rice and Trays both have this item. Say which one you mean." }]);
});

test("refuses a file that would exceed the section limit", async ({ server }) => {
  const rows = Array.from({ length: 300 }, (_, index) => `Aisle ${index},Zobo,500`);
  const { body } = await importCsv(await createVendor(server), `Section,Name,Price\n${rows.join("\n")}`);
  expect(body.message).toBe("A catalogue can have 300 sections. This would make 301.");
});

test("refuses a file that would exceed the item limit", async ({ server }) => {
  const rows = Array.from({ length: 20_000 }, (_, index) => `Item ${index},500`);
  const { body } = await importCsv(await createVendor(server), `Name,Price\n${rows.join("\n")}`);
  expect(body.message).toBe("A catalogue can have 20,000 items. This would make 20,001.");
});

test("refuses a file of more than 5 MB", async ({ server }) => {
  const { body } = await importCsv(await createVendor(server), CSV.padEnd(5_242_881));
  expect(body.message).toBe("This file is larger than 5 MB. Split it into smaller files.");
});
