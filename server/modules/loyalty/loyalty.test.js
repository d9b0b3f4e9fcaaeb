import { insertPromotion } from "@kawo/dev/seed/insertRecords.js";
import { expect } from "vitest";
import { runInTransaction } from "../../database/runInTransaction.js";
import { createVendor } from "../../test/accountFixtures.js";
import { createOrderFixture } from "../../test/orderFixtures.js";
import { test } from "../../test/serverTest.js";
import { SYSTEM_ACTOR } from "../orders/actors.js";
import { lockOrder } from "../orders/orderRows.js";
import { refundOrder } from "../payments/createRefund.js";

/** Delivers an online order that earns `points`. Sessions are extended, so that tests can move the clock by years. */
async function earnPoints(server, points, { customer, rider } = {}) {
  const vendor = await createVendor(server, { item: { priceKobo: points * 100_00 } });
  const fixture = await createOrderFixture(server, {
    customer,
    rider,
    vendor,
    paymentMethod: "online",
    stage: "delivered",
  });
  await server.database.updateTable("sessions").set({ expiresAt: "2099-01-01" }).execute();
  return fixture;
}

function issueRefund(server, { id }, amountKobo) {
  return runInTransaction(server.context, async (transaction) => {
    const order = await lockOrder(transaction, id, SYSTEM_ACTOR);
    await refundOrder(transaction, order, { cause: "support", amountKobo, bearer: "platform" });
  });
}

const redeemReward = (customer, rewardId = "voucher500") => customer.request("POST", "/rewards/redeem", { rewardId });
const getBalance = async (customer) => (await customer.get("/rewards")).pointsBalance;

test("a delivered ₦4,250 subtotal earns 42 points", async ({ server }) => {
  const { customer } = await createOrderFixture(server, { stage: "delivered" });
  expect(await customer.get("/rewards")).toMatchObject({
    pointsBalance: 42,
    rows: [{ points: 42, reason: "earn", vendorName: "Iya Bisi Kitchen" }],
  });
});

test.for([
  ["voucher500", 300, { type: "fixed", value: 500_00 }],
  ["freeDelivery", 0, { type: "freeDelivery" }],
])("redeeming %s from 800 points leaves %i", async ([rewardId, pointsBalance, voucher], { server }) => {
  const { customer } = await earnPoints(server, 800);
  await redeemReward(customer, rewardId);
  expect(await customer.get("/rewards")).toMatchObject({ pointsBalance, vouchers: [voucher] });
});

test("two concurrent redemptions cannot spend the same points", async ({ server }) => {
  const { customer } = await earnPoints(server, 600);
  await Promise.all([redeemReward(customer), redeemReward(customer)]);
  expect(await getBalance(customer)).toBe(100);
});

test("a full refund after redemption leaves −500 and blocks redemption", async ({ server }) => {
  const { customer, order } = await earnPoints(server, 500);
  await redeemReward(customer);
  await issueRefund(server, order, order.totalKobo);
  expect(await getBalance(customer)).toBe(-500);
  expect(await redeemReward(customer)).toMatchObject({ statusCode: 409 });
});

test("a refund of half the total reverses half the points", async ({ server }) => {
  const { customer, order } = await earnPoints(server, 100);
  await issueRefund(server, order, order.totalKobo / 2);
  expect(await getBalance(customer)).toBe(50);
});

test("expiry removes only what spending left of the oldest points", async ({ server }) => {
  const fixture = await earnPoints(server, 600);
  await server.advanceClock({ months: 6 });
  await earnPoints(server, 200, fixture);
  await redeemReward(fixture.customer);
  await server.advanceClock({ months: 6 });
  expect(await getBalance(fixture.customer)).toBe(200);
});

test("a refund does not reverse points that expired", async ({ server }) => {
  const { customer, order } = await earnPoints(server, 100);
  await server.advanceClock({ months: 12 });
  await issueRefund(server, order, order.totalKobo);
  expect(await getBalance(customer)).toBe(0);
});

test("points that repaid a negative balance do not expire again", async ({ server }) => {
  const fixture = await earnPoints(server, 500);
  await redeemReward(fixture.customer);
  await issueRefund(server, fixture.order, fixture.order.totalKobo);
  await earnPoints(server, 600, fixture);
  await server.advanceClock({ months: 12 });
  expect(await getBalance(fixture.customer)).toBe(0);
});

test("a voucher lasts 90 days", async ({ server }) => {
  const { customer } = await earnPoints(server, 500);
  await redeemReward(customer);
  await server.advanceClock({ days: 90 });
  expect(await customer.get("/rewards")).toMatchObject({ vouchers: [] });
});

test("a 100% promotion on ₦10,000,000 earns only the 500 points that the service fee covers", async ({ server }) => {
  const vendor = await createVendor(server, { item: { priceKobo: 10_000_000_00 } });
  await insertPromotion(server, { vendorId: vendor.id, type: "percent", value: 100 });
  const { customer } = await createOrderFixture(server, { vendor, stage: "delivered" });
  expect(await getBalance(customer)).toBe(500);
});
