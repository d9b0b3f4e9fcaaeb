import { expect } from "vitest";
import { createSupportAgent } from "../../../test/accountFixtures.js";
import { listStatusCodes } from "../../../test/listStatusCodes.js";
import { getLedgerBalances, getOrder, listRows } from "../../../test/orderFixtures.js";
import { test } from "../../../test/serverTest.js";
import {
  createBlockedRefund,
  createSupportFixture,
  getSupportOrder,
  requestOrderAction,
} from "../test/supportFixtures.js";

function requestRefund(fixture, body, headers) {
  return requestOrderAction(fixture, "refund", { amountKobo: 1_000_00, bearer: "platform", ...body }, headers);
}

const requestRetry = (fixture) => requestOrderAction(fixture, "retry-refund", { refundId: fixture.refundId });
const requestTransfer = (fixture) =>
  requestOrderAction(fixture, "record-refund-transfer", { refundId: fixture.refundId, bankReference: "GTB-20417" });

test("the customer sees a partial refund", async ({ server }) => {
  const fixture = await createSupportFixture(server);
  await requestRefund(fixture);
  expect(await getOrder(fixture)).toMatchObject({
    paymentStatus: "paid",
    refunds: [{ cause: "support", amountKobo: 1_000_00 }],
  });
});

test("a full refund leaves nothing to refund", async ({ server }) => {
  const fixture = await createSupportFixture(server);
  await requestRefund(fixture, { amountKobo: 5_262_50 });
  expect(await getSupportOrder(fixture)).toMatchObject({ paymentStatus: "refunded", allowedActions: ["issueVoucher"] });
});

test("two agents refunding at once cannot exceed what was paid", async ({ server }) => {
  const fixture = await createSupportFixture(server);
  const agents = [fixture.agent, await createSupportAgent(server)];
  const requests = agents.map((agent) => requestRefund({ ...fixture, agent }, { amountKobo: 3_000_00 }));
  expect(listStatusCodes(await Promise.all(requests))).toEqual([204, 409]);
  expect(await getOrder(fixture)).toMatchObject({ refundedKobo: 3_000_00 });
});

test("a repeated request refunds once", async ({ server }) => {
  const fixture = await createSupportFixture(server);
  await Promise.all([1, 2].map(() => requestRefund(fixture, {}, { "idempotency-key": "repeated-key" })));
  await server.runQueuedJobs();
  expect(server.fakePaystack.listRefunds()).toMatchObject([{ amount: 1_000_00 }]);
});

test.for([
  ["vendor", { vendor_payable: -2_612_50 }],
  ["platform", { vendor_payable: -3_612_50, platform_losses: 1_000_00 }],
])("posts a refund that the %s bears", async ([bearer, expectedBalances], { server }) => {
  await requestRefund(await createSupportFixture(server), { bearer });
  expect(await getLedgerBalances(server)).toMatchObject(expectedBalances);
});

test("the vendor bears at most what it earned, over all refunds", async ({ server }) => {
  const fixture = await createSupportFixture(server);
  await requestRefund(fixture, { bearer: "vendor", amountKobo: 3_000_00 });
  expect(await requestRefund(fixture, { bearer: "vendor", amountKobo: 612_51 })).toMatchObject({
    statusCode: 409,
    body: { message: "The vendor can pay at most ₦612.50, its earnings from this order." },
  });
});

test.for([0, -100, 10.5])("returns 400 for amountKobo %d", async (amountKobo, { server }) => {
  expect(await requestRefund(await createSupportFixture(server), { amountKobo })).toMatchObject({ statusCode: 400 });
});

test("refuses to refund an active order", async ({ server }) => {
  expect(await requestRefund(await createSupportFixture(server, { stage: "placed" }))).toMatchObject({
    statusCode: 409,
  });
});

test("refuses a cash order's refund without a bank reference", async ({ server }) => {
  const fixture = await createSupportFixture(server, { paymentMethod: "cash" });
  expect(await requestRefund(fixture)).toMatchObject({ statusCode: 409, body: { code: "input_not_allowed" } });
});

test("records a cash order's refund as a bank transfer", async ({ server }) => {
  const fixture = await createSupportFixture(server, { paymentMethod: "cash" });
  await requestRefund(fixture, { bankReference: " GTB-20417 " });
  expect(await listRows(server, "refunds")).toMatchObject([{ status: "processed", bankReference: "GTB-20417" }]);
});

test("refuses to record one bank transfer twice", async ({ server }) => {
  const fixture = await createSupportFixture(server, { paymentMethod: "cash" });
  await requestRefund(fixture, { bankReference: "GTB-20417" });
  expect(await requestRefund(fixture, { bankReference: "gtb-20417" })).toMatchObject({ statusCode: 409 });
});

test("refuses one bank reference for refunds on two orders", async ({ server }) => {
  const firstFixture = await createSupportFixture(server, { paymentMethod: "cash" });
  const secondFixture = await createSupportFixture(server, { paymentMethod: "cash", rider: firstFixture.rider });
  await requestRefund(firstFixture, { bankReference: "GTB-20417" });
  const response = await requestRefund(secondFixture, { bankReference: "GTB-20417" });
  expect(response).toMatchObject({ statusCode: 409, body: { code: "bank_reference_used" } });
});

test("audits a refund with its agent, amount and reason", async ({ server }) => {
  const fixture = await createSupportFixture(server);
  await requestRefund(fixture);
  expect(await fixture.agent.get(`/support/orders/${fixture.order.id}/audit-log`)).toMatchObject({
    rows: [{ agentName: "Zainab Bello", action: "issued_refund", amountKobo: 1_000_00, reason: "Agreed by phone" }],
  });
});

test("a retried refund that succeeds leaves only the gateway's fee in the ledger", async ({ server }) => {
  await requestRetry(await createBlockedRefund(server));
  await server.runQueuedJobs();
  const [refund] = await listRows(server, "refunds");
  await server.fakePaystack.settleRefund(refund.reference, "processed");
  expect(await getLedgerBalances(server)).toEqual({ paystack: -178_94, gateway_fees: 178_94 });
});

test("a bank transfer pays a failed refund from the bank account", async ({ server }) => {
  await requestTransfer(await createBlockedRefund(server));
  expect(await getLedgerBalances(server)).toEqual({ paystack: 5_083_56, gateway_fees: 178_94, bank: -5_262_50 });
});

test("a concurrent retry and bank transfer settle a failed refund once", async ({ server }) => {
  const fixture = await createBlockedRefund(server);
  expect(listStatusCodes(await Promise.all([requestRetry(fixture), requestTransfer(fixture)]))).toEqual([204, 409]);
});

test("refuses a bank transfer for a refund that Paystack still holds", async ({ server }) => {
  expect(await requestTransfer(await createBlockedRefund(server, "needs-attention"))).toMatchObject({
    statusCode: 409,
  });
});

test("lists an order with a failed refund as unsettled", async ({ server }) => {
  const { agent } = await createBlockedRefund(server);
  expect(await agent.get("/support/orders", { state: "unsettled" })).toMatchObject({
    rows: [{ hasBlockedRefund: true }],
  });
});
