import { expect } from "vitest";
import {
  createCustomer,
  createOnlineRider,
  createRider,
  createSupportAgent,
  createVendor,
  POINTS,
} from "../../test/accountFixtures.js";
import { advanceOrder, createOrderBody, createOrderFixture, listRows } from "../../test/orderFixtures.js";
import { test } from "../../test/serverTest.js";

async function sendAction(server, partner, action) {
  const agent = await createSupportAgent(server);
  await agent.post(`/support/partners/${partner.id}/${action}`, { reason: "Repeated complaints" });
}

test("a cart quoted before the vendor's suspension cannot be ordered", async ({ server }) => {
  const parties = { customer: await createCustomer(server), vendor: await createVendor(server) };
  const orderBody = await createOrderBody(parties);
  await sendAction(server, parties.vendor, "suspend");
  expect((await parties.customer.request("POST", "/orders", orderBody)).body.code).toBe("cart_not_orderable");
});

test("a suspension sets the rider offline and withdraws their offer", async ({ server }) => {
  const rider = await createOnlineRider(server);
  await createOrderFixture(server, { stage: "ready" });
  await server.runPeriodicTasks();
  await sendAction(server, rider, "suspend");
  expect(await rider.get("/rider/status")).toMatchObject({ online: false, statusReason: "Repeated complaints" });
  expect(await listRows(server, "offers")).toMatchObject([{ status: "withdrawn" }]);
});

test.for([
  ["vendor", "placed", ["The vendor was suspended"]],
  ["rider", "picked_up", ["The rider was suspended"]],
  ["vendor", "pending_payment", []],
  ["vendor", "delivered", []],
])("suspending the %s of a %s order opens the tickets %j", async ([type, stage, expectedSubjects], { server }) => {
  const fixture = await createOrderFixture(server, { stage, paymentMethod: "online" });
  await sendAction(server, fixture[type], "suspend");
  expect((await listRows(server, "tickets")).map((ticket) => ticket.subject)).toEqual(expectedSubjects);
});

test("a suspended rider can deliver the order that they carry", async ({ server }) => {
  const fixture = await createOrderFixture(server, { stage: "picked_up" });
  await sendAction(server, fixture.rider, "suspend");
  await advanceOrder(server, fixture, "delivered");
  expect(fixture.order.status).toBe("delivered");
});

test("a reinstated rider can go online", async ({ server }) => {
  const rider = await createRider(server);
  await sendAction(server, rider, "suspend");
  await sendAction(server, rider, "reinstate");
  await rider.post("/rider/online", POINTS.nearVendor);
  expect(await rider.get("/rider/status")).toMatchObject({ online: true, statusReason: null });
});

test("an agent cannot reinstate the shop that they work for", async ({ server }) => {
  const vendor = await createVendor(server, { status: "suspended" });
  const agent = await createSupportAgent(server, { roles: ["customer", "vendor", "support"], vendorId: vendor.id });
  const response = await agent.request("POST", `/support/partners/${vendor.id}/reinstate`, { reason: "Resolved" });
  expect(response).toMatchObject({ statusCode: 403, body: { code: "conflict_of_interest" } });
});
