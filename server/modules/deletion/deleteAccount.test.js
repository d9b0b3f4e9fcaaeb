import { randomUUID } from "node:crypto";
import { createTestIdToken } from "@kawo/dev/accounts.js";
import { insertPromotion } from "@kawo/dev/seed/insertRecords.js";
import { describe, expect } from "vitest";
import {
  createCustomer,
  createOnlineRider,
  createStaffMember,
  createUser,
  createVendor,
  POINTS,
} from "../../test/accountFixtures.js";
import { createTestClient } from "../../test/createTestClient.js";
import { createOrderFixture, listRows } from "../../test/orderFixtures.js";
import { test } from "../../test/serverTest.js";
import { createUserHistory } from "./test/createUserHistory.js";
import { findColumnsContaining } from "./test/findColumnsContaining.js";

const FREE_TEXT_COLUMNS = [
  "audit_entries.reason",
  "messages.body",
  "order_events.note",
  "orders.delivery_note",
  "orders.status_reason",
  "reviews.comment",
];

const SUBJECTS = [
  { role: "customer", details: ["Amaka", "14 Hughes Avenue"], point: POINTS.home },
  { role: "rider", details: ["Tunde", "Afolabi", "KJA 482 QL", "LAG12345AA01", "0123456789"], point: POINTS.surulere },
  {
    role: "vendor",
    details: ["Bisi", "Adeyemi", "3 Commercial Avenue", "RC1234567", "2233445566"],
    point: POINTS.vendor,
  },
];

async function deleteUser(server, user) {
  await user.post("/me/deletion");
  await server.advanceClock({ days: 30 });
}

describe.for(SUBJECTS)("deleting a $role", ({ role, details, point }) => {
  async function createFixture(server) {
    const bankAccount = { bankName: "Wema Bank", accountNumber: "2233445566", accountName: "Bisi Adeyemi" };
    const parties = {
      customer: await createCustomer(server),
      vendor: await createVendor(server, { bankAccount, item: { name: "Bisi's special" } }),
      rider: await createOnlineRider(server),
    };
    const user = role === "vendor" ? parties.vendor.owner : parties[role];
    const texts = [user.name, user.email, user.authId, user.phone.slice(4), ...details];
    const history = { text: texts.join(", "), point: role === "rider" ? point : POINTS.home };
    const { agent, order } = await createUserHistory(server, parties, history);
    if (role !== "customer")
      await agent.post(`/support/partners/${parties[role].id}/suspend`, { reason: history.text });
    return { ...parties, agent, order, user, texts };
  }

  test("leaves their details in no column of any table", async ({ server }) => {
    const { user, texts } = await createFixture(server);
    expect(await findColumnsContaining(server, texts)).toEqual(expect.arrayContaining(FREE_TEXT_COLUMNS));
    await deleteUser(server, user);
    expect(await findColumnsContaining(server, texts)).toEqual([]);
  });

  test("leaves their coordinates in no column of any table", async ({ server }) => {
    const { user } = await createFixture(server);
    // Backdated, because after 30 days the retention period would remove the rider's positions anyway.
    await server.database
      .updateTable("users")
      .set({ deletionRequestedAt: "2026-12-01" })
      .where("id", "=", user.id)
      .execute();
    expect(await findColumnsContaining(server, [point.lat, point.lng])).not.toEqual([]);
    await server.runPeriodicTasks();
    expect(await findColumnsContaining(server, [point.lat, point.lng])).toEqual([]);
  });

  test("leaves the ledger unchanged", async ({ server }) => {
    const { user } = await createFixture(server);
    const ledgerEntries = await listRows(server, "ledgerEntries");
    await deleteUser(server, user);
    expect(await listRows(server, "ledgerEntries")).toEqual(ledgerEntries);
  });

  test("leaves their orders readable by everyone else", async ({ server }) => {
    const { user, customer, vendor, rider, agent, order } = await createFixture(server);
    await deleteUser(server, user);
    const reads = [
      [customer, "/orders?state=past"],
      [vendor.owner, "/vendor/orders?state=past"],
      [rider, "/rider/jobs"],
      [agent, `/support/orders/${order.id}`],
      [agent, `/support/partners/${vendor.id}`],
      [agent, `/support/partners/${rider.id}`],
      ...(await listRows(server, "tickets")).map((ticket) => [agent, `/support/tickets/${ticket.id}`]),
    ].filter(([client]) => client !== user);
    for (const [client, url] of reads) await expect(client.get(url)).resolves.toBeDefined();
  });
});

test("a deletion revokes the user's sessions", async ({ server }) => {
  const user = await createUser(server);
  await deleteUser(server, user);
  expect((await user.request("GET", "/me")).statusCode).toBe(401);
});

test("signing in after a deletion creates a new account", async ({ server }) => {
  const user = await createUser(server);
  await deleteUser(server, user);
  const session = await createTestClient(server).post("/auth/google", { idToken: createTestIdToken(user) });
  expect(session.user.id).not.toBe(user.id);
});

test("deleting an owner takes the vendor role from the staff", async ({ server }) => {
  const vendor = await createVendor(server);
  const staffMember = await createStaffMember(server, vendor);
  await deleteUser(server, vendor.owner);
  expect(await staffMember.get("/me")).toMatchObject({ roles: ["customer"], activeRole: "customer", vendorId: null });
});

test("deleting a staff member leaves the shop open", async ({ server }) => {
  const vendor = await createVendor(server);
  await deleteUser(server, await createStaffMember(server, vendor));
  expect(await vendor.owner.get("/vendor/store")).toMatchObject({ name: "Iya Bisi Kitchen", isOpen: true });
});

test.for([
  ["Call 0801 234 5678 or +234 (0) 801-234-5678.", "Call [erased] or [erased]."],
  ["FEMI was kind. Thanks, Fẹ́mi Obi!", "[erased] was kind. Thanks, [erased]!"],
  ["His mobile was off, plate kja-482ql.", "His mobile was off, plate [erased]."],
])("a review of a deleted rider that says %j becomes %j", async ([comment, expectedComment], { server }) => {
  const rider = await createOnlineRider(server, { name: "Fẹ́mi (Obi*", phone: "+2348012345678" });
  const { customer, order } = await createOrderFixture(server, { rider, stage: "delivered" });
  await customer.post(`/orders/${order.id}/review`, { rating: 5, comment });
  await deleteUser(server, rider);
  expect(await listRows(server, "reviews")).toMatchObject([{ rating: 5, comment: expectedComment }]);
});

test("a deletion leaves a namesake's message intact", async ({ server }) => {
  const namesake = await createUser(server);
  await namesake.post("/tickets", { role: "customer", body: "I am Amaka Obi." });
  await deleteUser(server, await createUser(server));
  expect(await listRows(server, "messages")).toMatchObject([{ body: "I am Amaka Obi." }]);
});

test("another customer's note that quotes the deleted user's phone number is redacted", async ({ server }) => {
  await createOrderFixture(server, { stage: "delivered", deliveryNote: "Call Ngozi on 08012345678." });
  await deleteUser(server, await createUser(server, { name: "Ngozi Eze", phone: "+2348012345678" }));
  expect(await listRows(server, "orders")).toMatchObject([{ deliveryNote: "Call [erased] on [erased]." }]);
});

test("deleting an owner erases their name from a promo code and an option on a past order", async ({ server }) => {
  const choice = { id: randomUUID(), name: "Adeyemi sauce", priceKobo: 0 };
  const options = [{ id: randomUUID(), name: "Sauce", minCount: 0, maxCount: 1, choices: [choice] }];
  const vendor = await createVendor(server, { item: { options } });
  await insertPromotion(server, { vendorId: vendor.id, code: "ADEYEMI10", type: "percent", value: 10 });
  const lines = [{ itemId: vendor.item.id, quantity: 1, choiceIds: [choice.id] }];
  await createOrderFixture(server, { vendor, lines, promoCode: "ADEYEMI10", stage: "delivered" });
  expect(await findColumnsContaining(server, ["Adeyemi"])).toEqual(
    expect.arrayContaining(["orders.discount", "order_lines.options"]),
  );
  await deleteUser(server, vendor.owner);
  expect(await findColumnsContaining(server, ["Adeyemi"])).toEqual([]);
});
