import { expect } from "vitest";
import { createOnlineRider, createSupportAgent, createUser, createVendor } from "../../test/accountFixtures.js";
import { createOrderFixture, listRows } from "../../test/orderFixtures.js";
import { test } from "../../test/serverTest.js";
import { getUser } from "../accounts/userQueries.js";
import { completeDeletionRequests } from "./completeDeletionRequests.js";

async function isDeleted(server, user) {
  return (await getUser(server, user.id)).deletedAt !== null;
}

/** Returns a vendor that is owed ₦3,612.50, 14 days after its owner requested deletion. */
async function createDelayedVendor(server) {
  const { vendor } = await createOrderFixture(server, { stage: "delivered" });
  await vendor.owner.post("/me/deletion");
  await server.advanceClock({ days: 14 });
  return vendor;
}

test("a request sets a rider offline", async ({ server }) => {
  const rider = await createOnlineRider(server);
  await rider.post("/me/deletion");
  expect((await rider.get("/rider/status")).online).toBe(false);
});

test("an owner's request closes their shop", async ({ server }) => {
  const { owner } = await createVendor(server);
  await owner.post("/me/deletion");
  expect((await owner.get("/vendor/store")).isOpen).toBe(false);
});

test.for([
  [{ days: 13, hours: 23 }, false],
  [{ days: 14 }, true],
])("%j after a request, the account is deleted: %s", async ([duration, expected], { server }) => {
  const user = await createUser(server);
  await user.post("/me/deletion");
  await server.advanceClock(duration);
  expect(await isDeleted(server, user)).toBe(expected);
});

test("a repeated request does not restart the 14 days", async ({ server }) => {
  const user = await createUser(server);
  await user.post("/me/deletion");
  await server.advanceClock({ days: 10 });
  await user.post("/me/deletion");
  await server.advanceClock({ days: 4 });
  expect(await isDeleted(server, user)).toBe(true);
});

test("two processes can complete the request of a user with no name or phone at once", async ({ server }) => {
  const user = await createUser(server, { name: "", phone: null, deletionRequestedAt: "2026-12-01" });
  await Promise.all([completeDeletionRequests(server.context), completeDeletionRequests(server.context)]);
  expect(await isDeleted(server, user)).toBe(true);
});

test("a withdrawn request deletes nothing", async ({ server }) => {
  const user = await createUser(server);
  await user.post("/me/deletion");
  await server.advanceClock({ days: 13 });
  await user.delete("/me/deletion");
  await server.advanceClock({ days: 30 });
  expect(await isDeleted(server, user)).toBe(false);
});

test("a request cannot be withdrawn after 14 days", async ({ server }) => {
  const { owner } = await createDelayedVendor(server);
  expect((await owner.request("DELETE", "/me/deletion")).body.code).toBe("withdrawal_period_over");
});

test("an open order is a blocker", async ({ server }) => {
  const { customer } = await createOrderFixture(server);
  expect(await customer.get("/me/deletion")).toEqual({ request: null, blockers: ["order"] });
});

test("a refund that has not been paid is a blocker", async ({ server }) => {
  const { customer, order } = await createOrderFixture(server, { paymentMethod: "online" });
  await customer.post(`/orders/${order.id}/cancel`);
  expect((await customer.get("/me/deletion")).blockers).toEqual(["refund"]);
});

test("a balance delays the deletion and opens one ticket", async ({ server }) => {
  const { owner } = await createDelayedVendor(server);
  await server.advanceClock({ days: 15 });
  expect((await owner.get("/tickets")).rows).toMatchObject([{ subject: "Data deletion is delayed", status: "open" }]);
});

test("paying the balance completes a delayed deletion and resolves its ticket", async ({ server }) => {
  const vendor = await createDelayedVendor(server);
  const payout = { amountKobo: 3_612_50, bankReference: "NIP-0001" };
  await (await createSupportAgent(server)).post(`/support/partners/${vendor.id}/payouts`, payout);
  await server.runPeriodicTasks();
  expect(await isDeleted(server, vendor.owner)).toBe(true);
  expect(await listRows(server, "tickets")).toMatchObject([{ status: "resolved" }]);
});

test("on day 30 an unpaid vendor is closed, and stays on the list to settle", async ({ server }) => {
  await createDelayedVendor(server);
  await server.advanceClock({ days: 16 });
  const { rows } = await (await createSupportAgent(server)).get("/support/partners?list=vendor&filter=unsettled");
  expect(rows).toMatchObject([{ name: "Closed shop", status: "closed", balanceKobo: 3_612_50 }]);
});

test.for([
  ["preparing", { status: "cancelled", paymentStatus: "refunded" }],
  ["assigned", { status: "cancelled", paymentStatus: "refunded", settlementStatus: "due" }],
  ["picked_up", { status: "failed_delivery", settlementStatus: "due" }],
])("on day 30 a %s order ends as %j", async ([stage, expected], { server }) => {
  const { customer } = await createOrderFixture(server, { stage, paymentMethod: "online" });
  await customer.post("/me/deletion");
  await server.advanceClock({ days: 30 });
  expect(await listRows(server, "orders")).toMatchObject([{ ...expected, addressSnapshot: null }]);
});
