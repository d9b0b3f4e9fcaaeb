import { expect } from "vitest";
import { createItem, createVendor } from "../../test/accountFixtures.js";
import { listStatusCodes } from "../../test/listStatusCodes.js";
import { test } from "../../test/serverTest.js";
import { listItems } from "./test/catalogueRequests.js";

test("lists a new section last, with item counts", async ({ server }) => {
  const vendor = await createVendor(server);
  await createItem(server, vendor, { name: "Coconut rice", inStock: false });
  await vendor.owner.post("/vendor/sections", { name: "Drinks" });
  expect(await vendor.owner.get("/vendor/sections")).toMatchObject([
    { name: "Rice", itemCount: 2, outOfStockCount: 1 },
    { name: "Drinks", itemCount: 0, outOfStockCount: 0 },
  ]);
});

test("renames a section to another spelling of its own name", async ({ server }) => {
  const { owner, section } = await createVendor(server);
  await owner.put(`/vendor/sections/${section.id}`, { name: "RICE" });
  expect(await owner.get("/vendor/sections")).toMatchObject([{ name: "RICE" }]);
});

test("accepts one of two concurrent sections whose names differ only in case", async ({ server }) => {
  const { owner } = await createVendor(server);
  const responses = await Promise.all(
    ["Drinks", "drinks"].map((name) => owner.request("POST", "/vendor/sections", { name })),
  );
  expect(listStatusCodes(responses)).toEqual([200, 409]);
});

test("moves a section", async ({ server }) => {
  const { owner } = await createVendor(server);
  const drinks = await owner.post("/vendor/sections", { name: "Drinks" });
  await owner.post(`/vendor/sections/${drinks.id}/move`, { direction: "up" });
  expect(await owner.get("/vendor/sections")).toMatchObject([{ name: "Drinks" }, { name: "Rice" }]);
});

test("deleting a section deletes its items", async ({ server }) => {
  const vendor = await createVendor(server);
  await vendor.owner.delete(`/vendor/sections/${vendor.section.id}`);
  expect(await listItems(vendor)).toEqual([]);
});
