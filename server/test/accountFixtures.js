import { randomInt } from "node:crypto";
import { insertAddress, insertRider, insertRow, insertUser, insertVendor } from "@kawo/dev/seed/insertRecords.js";
import { createSession } from "../modules/accounts/sessions.js";
import { createTestClient } from "./createTestClient.js";

export const POINTS = {
  vendor: { lat: 6.5058, lng: 3.3778 },
  home: { lat: 6.5005, lng: 3.379 },
  nearVendor: { lat: 6.509, lng: 3.3765 },
  surulere: { lat: 6.4969, lng: 3.3553 },
  lekki: { lat: 6.4478, lng: 3.4723 },
};

/** Returns the corners of a square that reaches `degrees` (0.01 is about 1.1 km) each way from a point. */
export function createSquareVertices({ lat, lng }, degrees) {
  return [
    { lat: lat - degrees, lng: lng - degrees },
    { lat: lat - degrees, lng: lng + degrees },
    { lat: lat + degrees, lng: lng + degrees },
    { lat: lat + degrees, lng: lng - degrees },
  ];
}

/** Returns a user's row merged with an API client for them. */
export async function createUser(server, columns) {
  const suffix = randomInt(10_000_000, 100_000_000);
  const defaults = { email: `user${suffix}@kawo.test`, name: "Amaka Obi", phone: `+23480${suffix}` };
  const user = await insertUser(server, { ...defaults, ...columns });
  return { ...user, ...createTestClient(server, await createSession(server, user.id)) };
}

export async function createCustomer(server, { point = POINTS.home, ...columns } = {}) {
  const user = await createUser(server, columns);
  const address = await insertAddress(server, { ...point, userId: user.id, label: "Home", line: "14 Hughes Avenue" });
  return { ...user, address };
}

export function createItem(server, vendor, { options = [], ...columns } = {}) {
  return insertRow(server, "items", {
    vendorId: vendor.id,
    sectionId: vendor.section.id,
    name: "Party jollof rice",
    priceKobo: 4_250_00,
    sortOrder: 0,
    options: JSON.stringify(options),
    ...columns,
  });
}

/** Returns an always-open vendor with its `owner`, one `section` and one `item`. Its zone costs ₦800. */
export async function createVendor(server, { item, zone, ...columns } = {}) {
  const owner = await createUser(server, { name: "Bisi Adeyemi" });
  const vertices = createSquareVertices({ ...POINTS.vendor, ...columns }, 0.03);
  const row = await insertVendor(server, {
    ...POINTS.vendor,
    owner,
    name: "Iya Bisi Kitchen",
    category: "restaurant",
    addressLine: "3 Commercial Avenue, Sabo",
    hours: { opens: "00:00", closes: "00:00" },
    zones: [{ name: "Yaba", deliveryFeeKobo: 800_00, minOrderKobo: 0, vertices, ...zone }],
    ...columns,
  });
  const section = await insertRow(server, "menuSections", { vendorId: row.id, name: "Rice", sortOrder: 0 });
  const vendor = { ...row, owner, section };
  return { ...vendor, item: await createItem(server, vendor, item) };
}

/** Returns a user who works for `vendor` and has switched to the vendor role. */
export async function createStaffMember(server, vendor, columns) {
  const user = await createUser(server, { name: "Kemi Bakare", ...columns });
  await vendor.owner.post("/vendor/staff", { email: user.email });
  await user.put("/me/active-role", { role: "vendor" });
  return user;
}

export async function createRider(server, columns) {
  const user = await createUser(server, { name: "Tunde Afolabi", ...columns });
  await insertRider(server, { user });
  return user;
}

/** Returns a rider who is online at `point`, with a connected `socket`. */
export async function createOnlineRider(server, { point = POINTS.nearVendor, ...columns } = {}) {
  const rider = await createRider(server, columns);
  const socket = await rider.connectSocket();
  await rider.post("/rider/online", point);
  return { ...rider, socket };
}

export function createSupportAgent(server, columns) {
  return createUser(server, {
    name: "Zainab Bello",
    roles: ["customer", "support"],
    activeRole: "support",
    ...columns,
  });
}
