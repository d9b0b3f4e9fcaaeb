import { expect } from "vitest";
import { createCustomer, createUser, POINTS } from "../../test/accountFixtures.js";
import { test } from "../../test/serverTest.js";

const OFFICE = { ...POINTS.lekki, label: "Office", line: "5 Admiralty Way" };

test("the first address becomes the default and gets its area", async ({ server }) => {
  const user = await createUser(server);
  expect(await user.post("/addresses", OFFICE)).toMatchObject({ isDefault: true, area: "Lekki Phase 1, Lagos" });
});

test("a new default replaces the old one", async ({ server }) => {
  const customer = await createCustomer(server);
  await customer.post("/addresses", { ...OFFICE, isDefault: true });
  expect(await customer.get("/addresses")).toMatchObject([
    { label: "Office", isDefault: true },
    { label: "Home", isDefault: false },
  ]);
});

test("deleting the default makes another address the default", async ({ server }) => {
  const customer = await createCustomer(server);
  await customer.post("/addresses", OFFICE);
  await customer.delete(`/addresses/${customer.address.id}`);
  expect(await customer.get("/addresses")).toMatchObject([{ label: "Office", isDefault: true }]);
});

test("refuses a point outside Nigeria", async ({ server }) => {
  const user = await createUser(server);
  const response = await user.request("POST", "/addresses", { ...OFFICE, lat: 51.5 });
  expect(response).toMatchObject({ statusCode: 400, body: { message: "Choose a spot in Nigeria." } });
});
