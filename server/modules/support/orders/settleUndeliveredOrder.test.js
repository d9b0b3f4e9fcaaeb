import { expect } from "vitest";
import { listStatusCodes } from "../../../test/listStatusCodes.js";
import { getLedgerBalances } from "../../../test/orderFixtures.js";
import { test } from "../../../test/serverTest.js";
import { createSupportFixture, getSupportOrder, requestOrderAction } from "../test/supportFixtures.js";

async function createFailedDelivery(server, options) {
  const fixture = await createSupportFixture(server, { stage: "picked_up", ...options });
  await requestOrderAction(fixture, "fail");
  return fixture;
}

function requestSettlement(fixture, decision) {
  return requestOrderAction(fixture, "settle", { isVendorPaid: true, isRiderPaid: true, amountKobo: 0, ...decision });
}

test("divides what is left after a partial refund", async ({ server }) => {
  await requestSettlement(await createFailedDelivery(server), { amountKobo: 500_00 });
  expect(await getLedgerBalances(server)).toEqual({
    paystack: 5_083_56,
    gateway_fees: 178_94,
    refunds_payable: -500_00,
    vendor_payable: -3_612_50,
    rider_payable: -800_00,
    platform_revenue: -350_00,
  });
});

test("the platform bears the rider's pay after a full refund", async ({ server }) => {
  await requestSettlement(await createFailedDelivery(server), { amountKobo: 5_262_50, isVendorPaid: false });
  expect(await getLedgerBalances(server)).toMatchObject({ rider_payable: -800_00, platform_losses: 800_00 });
});

test("the platform bears the pay for a failed cash delivery", async ({ server }) => {
  await requestSettlement(await createFailedDelivery(server, { paymentMethod: "cash" }));
  expect(await getLedgerBalances(server)).toEqual({
    vendor_payable: -3_612_50,
    rider_payable: -800_00,
    platform_losses: 4_412_50,
  });
});

test("refuses to refund more than was paid", async ({ server }) => {
  const response = await requestSettlement(await createFailedDelivery(server), { amountKobo: 5_262_51 });
  expect(response).toMatchObject({ statusCode: 409, body: { message: "Enter at most ₦5,262.50." } });
});

test("refuses to pay a rider for an order that had none", async ({ server }) => {
  const fixture = await createSupportFixture(server, { stage: "ready" });
  await requestOrderAction(fixture, "cancel");
  expect(await requestSettlement(fixture)).toMatchObject({ body: { message: "This order had no rider." } });
});

test("applies one of two concurrent decisions", async ({ server }) => {
  const fixture = await createFailedDelivery(server);
  const responses = await Promise.all([requestSettlement(fixture), requestSettlement(fixture)]);
  expect(listStatusCodes(responses)).toEqual([204, 409]);
});

test("an unpaid vendor bears no later refund", async ({ server }) => {
  const fixture = await createFailedDelivery(server);
  await requestSettlement(fixture, { isVendorPaid: false });
  expect(await getSupportOrder(fixture)).toMatchObject({ refundLimitKobo: 5_262_50, vendorRefundLimitKobo: 0 });
});

test("an undecided order stays listed after its ticket is resolved", async ({ server }) => {
  const fixture = await createFailedDelivery(server);
  const { tickets } = await getSupportOrder(fixture);
  await fixture.agent.post(`/support/tickets/${tickets[0].id}/resolve`, { reason: "Answered" });
  expect(await fixture.agent.get("/support/orders", { state: "unsettled" })).toMatchObject({
    rows: [{ settlementStatus: "due" }],
  });
});

test("a decided order leaves the list", async ({ server }) => {
  const fixture = await createFailedDelivery(server);
  await requestSettlement(fixture);
  expect(await fixture.agent.get("/support/orders", { state: "unsettled" })).toMatchObject({ rows: [] });
});
