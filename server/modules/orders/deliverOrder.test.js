import { expect } from "vitest";
import { createOnlineRider } from "../../test/accountFixtures.js";
import {
  createCart,
  createOrderFixture,
  getLedgerBalances,
  getOffer,
  getOrder,
  listRows,
} from "../../test/orderFixtures.js";
import { test } from "../../test/serverTest.js";

function requestDeliver({ rider, order }, overrides) {
  const body = { deliveryCode: order.deliveryCode, cashCollectedKobo: order.totalKobo, ...overrides };
  return rider.request("POST", `/rider/jobs/${order.id}/deliver`, body);
}

function sendWrongCode(fixture) {
  return requestDeliver(fixture, { deliveryCode: fixture.order.deliveryCode === "0000" ? "0001" : "0000" });
}

test("the code and the cash confirmation deliver a cash order", async ({ server }) => {
  const fixture = await createOrderFixture(server, { stage: "picked_up" });
  await requestDeliver(fixture);
  expect(await getOrder(fixture)).toMatchObject({ status: "delivered", paymentStatus: "cash_collected" });
});

test("returns 409 while the order is preparing, with no points or ledger entries", async ({ server }) => {
  const rider = await createOnlineRider(server);
  const fixture = await createOrderFixture(server, { rider, stage: "preparing" });
  await server.advanceClock({ minutes: 18 });
  await rider.post(`/rider/offers/${(await getOffer(rider)).id}/accept`);

  expect(await requestDeliver(fixture)).toMatchObject({ statusCode: 409, body: { details: { status: "preparing" } } });
  expect([...(await listRows(server, "loyaltyEntries")), ...(await listRows(server, "ledgerEntries"))]).toEqual([]);
});

test.for([null, 5_000_00])("returns 409 when cashCollectedKobo is %s", async (cashCollectedKobo, { server }) => {
  const fixture = await createOrderFixture(server, { stage: "picked_up" });
  const { body } = await requestDeliver(fixture, { cashCollectedKobo });
  expect(body).toEqual({ code: "cash_not_confirmed", message: "Confirm that ₦5,262.50 was collected." });
});

test("a wrong code says how many entries remain", async ({ server }) => {
  const { body } = await sendWrongCode(await createOrderFixture(server, { stage: "picked_up" }));
  expect(body.message).toBe("That code is wrong. You have 4 more tries.");
});

test("five wrong codes lock out the right one", async ({ server }) => {
  const fixture = await createOrderFixture(server, { stage: "picked_up" });
  await Promise.all([1, 2, 3, 4, 5].map(() => sendWrongCode(fixture)));
  expect(await requestDeliver(fixture)).toMatchObject({ statusCode: 409, body: { code: "code_locked" } });
});

test("a locked code opens one ticket for the rider", async ({ server }) => {
  const fixture = await createOrderFixture(server, { stage: "picked_up" });
  await Promise.all([1, 2, 3, 4, 5, 6].map(() => sendWrongCode(fixture)));
  expect(await listRows(server, "tickets")).toMatchObject([
    { userId: fixture.rider.id, subject: "Delivery code locked" },
  ]);
});

test("a failed delivery opens a ticket and pays nobody", async ({ server }) => {
  const { rider, order } = await createOrderFixture(server, { stage: "picked_up" });
  await rider.post(`/rider/jobs/${order.id}/fail`, { reason: "Nobody is home" });
  expect(await listRows(server, "tickets")).toMatchObject([{ subject: "Delivery failed" }]);
  expect(await getLedgerBalances(server)).toEqual({});
});

test("a refused cash order disables cash for the customer", async ({ server }) => {
  const fixture = await createOrderFixture(server, { stage: "picked_up" });
  await fixture.rider.post(`/rider/jobs/${fixture.order.id}/fail`, { reason: "Would not pay", isCashRefused: true });
  const { cashRestriction } = await fixture.customer.post("/orders/quote", createCart(fixture));
  expect(cashRestriction).toBe("Cash is switched off for your account. Contact support to restore it.");
});

test("the rider's job has no delivery code", async ({ server }) => {
  const { rider } = await createOrderFixture(server, { stage: "picked_up" });
  const { job } = await rider.get("/rider/status");
  expect(job).not.toHaveProperty("deliveryCode");
});

test("the rider's history has no customer name or address", async ({ server }) => {
  const { rider } = await createOrderFixture(server, { stage: "delivered" });
  const { rows } = await rider.get("/rider/jobs");
  expect(JSON.stringify(rows[0])).not.toMatch(/Amaka|Hughes/);
});
