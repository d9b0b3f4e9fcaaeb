import { insertRow } from "@kawo/dev/seed/insertRecords.js";
import { expect } from "vitest";
import { createCustomer, createVendor, POINTS } from "../../test/accountFixtures.js";
import { test } from "../../test/serverTest.js";

const PROFILE = { name: "Bisi's Buka", phone: "0803 555 0101", prepMinutes: 35, logoId: null };
const FRIDAY_NIGHT = { weekday: 5, opens: "18:00", closes: "02:00" };

function insertPhoto(server, vendor) {
  const images = { listImage: Buffer.alloc(1), detailImage: Buffer.alloc(1) };
  return insertRow(server, "photos", { ...images, vendorId: vendor.id, createdAt: server.clock.now() });
}

test("saves the profile and its logo", async ({ server }) => {
  const vendor = await createVendor(server);
  const photo = await insertPhoto(server, vendor);
  await vendor.owner.put("/vendor/store/profile", { ...PROFILE, logoId: photo.id });
  expect(await vendor.owner.get("/vendor/store")).toMatchObject({
    name: "Bisi's Buka",
    phone: "+2348035550101",
    prepMinutes: 35,
    logoUrl: `/photos/${photo.id}`,
  });
});

test("refuses another vendor's photo as the logo", async ({ server }) => {
  const photo = await insertPhoto(server, await createVendor(server));
  const { owner } = await createVendor(server);
  const response = await owner.request("PUT", "/vendor/store/profile", { ...PROFILE, logoId: photo.id });
  expect(response.statusCode).toBe(404);
});

test("reports set-up progress from the vendor's own rows", async ({ server }) => {
  await createVendor(server);
  const { owner } = await createVendor(server, { zones: [], hours: null });
  expect(await owner.get("/vendor/store")).toMatchObject({ hasItems: true, hasZones: false, openingHours: [] });
});

test.for([
  ["2027-01-16T01:30:00+01:00", true],
  ["2027-01-16T02:00:00+01:00", false],
])("with Friday 18:00 to 02:00 and Saturday closed, isOpen at %s is %s", async ([time, isOpen], { server }) => {
  const vendor = await createVendor(server);
  const customer = await createCustomer(server);
  await vendor.owner.put("/vendor/store/hours", { openingHours: [FRIDAY_NIGHT] });
  server.clock.setTime(time);
  expect(await customer.get(`/vendors/${vendor.id}`, POINTS.home)).toMatchObject({ isOpen });
});

test("an empty week closes the vendor", async ({ server }) => {
  const { owner } = await createVendor(server);
  await owner.put("/vendor/store/hours", { openingHours: [] });
  expect(await owner.get("/vendor/store")).toMatchObject({ isOpen: false, opensAt: null });
});

test("saving hours leaves another vendor's unchanged", async ({ server }) => {
  const otherVendor = await createVendor(server);
  const { owner } = await createVendor(server);
  await owner.put("/vendor/store/hours", { openingHours: [], vendorId: otherVendor.id });
  expect(await otherVendor.owner.get("/vendor/store")).toMatchObject({ isOpen: true });
});

test.for([
  ["a repeated weekday", [FRIDAY_NIGHT, FRIDAY_NIGHT], "Give each day's hours once."],
  ["the time 24:00", [{ ...FRIDAY_NIGHT, closes: "24:00" }], "Choose a time from 00:00 to 23:59."],
  ["weekday 7", [{ ...FRIDAY_NIGHT, weekday: 7 }], "Enter a whole number from 0 to 6."],
])("returns 400 for hours with %s", async ([, openingHours, message], { server }) => {
  const { owner } = await createVendor(server);
  const response = await owner.request("PUT", "/vendor/store/hours", { openingHours });
  expect(response).toMatchObject({ statusCode: 400, body: { message } });
});

test("isOpenOverride does not open a vendor outside its hours", async ({ server }) => {
  const { owner } = await createVendor(server, { hours: { opens: "18:00", closes: "22:00" } });
  await owner.put("/vendor/store/open", { isOpenOverride: true });
  expect(await owner.get("/vendor/store")).toMatchObject({ isOpen: false, opensAt: "2027-01-13T17:00:00.000Z" });
});
