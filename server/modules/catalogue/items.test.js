import { expect } from "vitest";
import { createCustomer, createItem, createVendor } from "../../test/accountFixtures.js";
import { createOrderFixture, getOrder } from "../../test/orderFixtures.js";
import { test } from "../../test/serverTest.js";
import { addItem, listItemNames } from "./test/catalogueRequests.js";

const BEEF = { name: "Beef", priceKobo: 0 };
const TURKEY = { name: "Turkey", priceKobo: 2_500_00 };
const PROTEIN = { name: "Protein", minCount: 1, maxCount: 1, choices: [BEEF, TURKEY] };

test("a customer sees a new item at the end of its section", async ({ server }) => {
  const vendor = await createVendor(server);
  const customer = await createCustomer(server);
  await addItem(vendor, { options: [PROTEIN] });
  expect(await customer.get(`/vendors/${vendor.id}/items`, { sectionId: vendor.section.id })).toMatchObject({
    rows: [{ name: "Party jollof rice" }, { name: "Ofada rice", priceKobo: 3_500_00, options: [PROTEIN] }],
  });
});

test("an edited choice keeps its id", async ({ server }) => {
  const vendor = await createVendor(server);
  const item = await addItem(vendor, { options: [PROTEIN] });
  const turkeyId = item.options[0].choices[1].id;
  const options = [{ ...item.options[0], choices: [{ id: turkeyId, name: "Smoked turkey", priceKobo: 3_000_00 }] }];
  const savedItem = await vendor.owner.put(`/vendor/items/${item.id}`, { ...item, options });
  expect(savedItem.options[0].choices).toEqual([{ id: turkeyId, name: "Smoked turkey", priceKobo: 3_000_00 }]);
});

test("a repeated choice id is replaced", async ({ server }) => {
  const vendor = await createVendor(server);
  const item = await addItem(vendor, { options: [PROTEIN] });
  const [beef] = item.options[0].choices;
  const options = [{ ...PROTEIN, choices: [beef, { ...TURKEY, id: beef.id }] }];
  const savedItem = await vendor.owner.put(`/vendor/items/${item.id}`, { ...item, options });
  expect(savedItem.options[0].choices[1].id).not.toBe(beef.id);
});

test.for([
  ["Enter the item's name.", { name: " " }],
  ["Enter at least ₦1.00.", { priceKobo: 0 }],
  ["Rice already has an item called Party jollof rice.", { name: "party  JOLLOF rice" }],
  ["Add more choices, or lower this number.", { options: [{ ...PROTEIN, minCount: 3, maxCount: 3 }] }],
  ["Enter 2 or more.", { options: [{ ...PROTEIN, minCount: 2 }] }],
  ["Add at least one choice.", { options: [{ ...PROTEIN, choices: [] }] }],
  ["This choice is already listed.", { options: [{ ...PROTEIN, choices: [BEEF, BEEF] }] }],
])("refuses an item with the message: %s", async ([message, values], { server }) => {
  await expect(addItem(await createVendor(server), values)).rejects.toThrow(message);
});

test.for([
  ["C", "top", ["C", "A", "B", "D"]],
  ["C", "up", ["A", "C", "B", "D"]],
  ["B", "down", ["A", "C", "B", "D"]],
  ["B", "bottom", ["A", "C", "D", "B"]],
  ["A", "up", ["A", "B", "C", "D"]],
  ["D", "down", ["A", "B", "C", "D"]],
])("moves item %s of A to D in direction %s", async ([movedName, direction, expected], { server }) => {
  const vendor = await createVendor(server, { item: { name: "A" } });
  const items = { A: vendor.item };
  for (const name of ["B", "C", "D"]) items[name] = await addItem(vendor, { name });
  await vendor.owner.post(`/vendor/items/${items[movedName].id}/move`, { direction });
  expect(await listItemNames(vendor)).toEqual(expected);
});

test("lists an item as out of stock after its switch is turned off", async ({ server }) => {
  const vendor = await createVendor(server);
  const item = await addItem(vendor);
  await vendor.owner.put(`/vendor/items/${item.id}/stock`, { inStock: false });
  expect(await listItemNames(vendor, { inStock: false })).toEqual(["Ofada rice"]);
});

test("searches names without regard to accents", async ({ server }) => {
  const vendor = await createVendor(server);
  await addItem(vendor, { name: "Àmàlà" });
  expect(await listItemNames(vendor, { query: "amala" })).toEqual(["Àmàlà"]);
});

test("the second page continues in menu order", async ({ server }) => {
  const vendor = await createVendor(server);
  for (let sortOrder = 1; sortOrder <= 41; sortOrder++)
    await createItem(server, vendor, { name: `Item ${sortOrder}`, sortOrder });
  const { nextCursor } = await vendor.owner.get("/vendor/items");
  expect(await listItemNames(vendor, { cursor: nextCursor })).toEqual(["Item 40", "Item 41"]);
});

test("an order keeps its line after the item is deleted", async ({ server }) => {
  const fixture = await createOrderFixture(server);
  await fixture.vendor.owner.delete(`/vendor/items/${fixture.vendor.item.id}`);
  expect(await getOrder(fixture)).toMatchObject({ lines: [{ unitPriceKobo: 4_250_00 }] });
});

test("cuts a run of 50,000 combining marks in a name to 30", async ({ server }) => {
  const vendor = await createVendor(server);
  await addItem(vendor, { name: `x${"\u0301".repeat(50_000)}` });
  expect(await listItemNames(vendor)).toEqual(["Party jollof rice", `x${"\u0301".repeat(30)}`]);
});
