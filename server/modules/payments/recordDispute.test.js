import { expect } from "vitest";
import { findMoneyViolations, NO_MONEY_VIOLATIONS } from "../../test/moneyInvariants.js";
import { getLedgerBalances, getOrder, listRows } from "../../test/orderFixtures.js";
import { test } from "../../test/serverTest.js";
import { createBlockedRefund, createSupportFixture, getSupportOrder } from "../support/test/supportFixtures.js";

function reportDispute({ fakePaystack }, resolution, amount) {
  const [{ reference }] = fakePaystack.listTransactions();
  return fakePaystack.reportDispute(reference, { resolution, amount });
}

/** Returns the fixture of a paid order that was cancelled during an open dispute. */
async function cancelDisputedOrder(server) {
  const fixture = await createSupportFixture(server, { stage: "placed" });
  await reportDispute(server);
  await fixture.customer.post(`/orders/${fixture.order.id}/cancel`);
  await server.runQueuedJobs();
  return fixture;
}

test("a dispute opens a ticket", async ({ server }) => {
  await createSupportFixture(server);
  await reportDispute(server);
  expect(await listRows(server, "tickets")).toMatchObject([{ subject: "Payment disputed at the bank" }]);
});

test("support cannot refund while a dispute is open", async ({ server }) => {
  const fixture = await createSupportFixture(server);
  await reportDispute(server);
  expect((await getSupportOrder(fixture)).allowedActions).toEqual(["issueVoucher"]);
});

test("support cannot resend a failed refund while a dispute is open", async ({ server }) => {
  const fixture = await createBlockedRefund(server);
  await reportDispute(server);
  expect((await getSupportOrder(fixture)).allowedActions).toEqual(["issueVoucher"]);
});

test("support can refund after a dispute is declined", async ({ server }) => {
  const fixture = await createSupportFixture(server);
  await reportDispute(server);
  await reportDispute(server, "declined");
  expect((await getSupportOrder(fixture)).allowedActions).toEqual(["refund", "issueVoucher"]);
});

test.for(["merchant-accepted", "auto-accepted"])("the resolution %s is a refund", async (resolution, { server }) => {
  const fixture = await createSupportFixture(server);
  await reportDispute(server, resolution);
  expect(await getOrder(fixture)).toMatchObject({
    paymentStatus: "refunded",
    refunds: [{ cause: "chargeback", amountKobo: 5_262_50, status: "processed" }],
  });
});

test("a chargeback is not also sent to Paystack as a refund", async ({ server }) => {
  await createSupportFixture(server);
  await reportDispute(server, "merchant-accepted", 1_000_00);
  await server.runQueuedJobs();
  expect(await findMoneyViolations(server)).toEqual(NO_MONEY_VIOLATIONS);
});

test("repeated and reordered dispute webhooks post one chargeback", async ({ server }) => {
  await createSupportFixture(server);
  server.fakePaystack.holdWebhooks();
  await reportDispute(server);
  await reportDispute(server, "merchant-accepted", 1_000_00);
  const [opening, resolution] = server.fakePaystack.takeHeldWebhooks();
  for (const webhook of [resolution, opening, resolution]) await server.fakePaystack.sendWebhook(webhook);
  expect((await getLedgerBalances(server)).platform_losses).toBe(1_000_00);
});

test("a chargeback settles a failed refund", async ({ server }) => {
  await createBlockedRefund(server);
  await reportDispute(server, "auto-accepted");
  expect(await getLedgerBalances(server)).toEqual({ paystack: -178_94, gateway_fees: 178_94 });
});

test("a chargeback settles a refund that fails afterwards", async ({ server }) => {
  await createBlockedRefund(server, "needs-attention");
  const [refund] = server.fakePaystack.listRefunds();
  await reportDispute(server, "auto-accepted");
  await server.fakePaystack.settleRefund(refund.reference, "failed");
  expect(await getLedgerBalances(server)).toEqual({ paystack: -178_94, gateway_fees: 178_94 });
});

test("a partial chargeback leaves only the rest of a failed refund owed", async ({ server }) => {
  const fixture = await createBlockedRefund(server);
  await reportDispute(server, "merchant-accepted", 4_250_00);
  const { refunds } = await getSupportOrder(fixture);
  expect(refunds.filter(({ status }) => status === "failed")).toMatchObject([{ amountKobo: 1_012_50 }]);
});

test("a cancellation's refund is not sent while a dispute is open", async ({ server }) => {
  await cancelDisputedOrder(server);
  expect(server.fakePaystack.listRefunds()).toEqual([]);
});

test.for(["declined", "auto-accepted"])("a held refund is paid once after %s", async (resolution, { server }) => {
  await cancelDisputedOrder(server);
  await reportDispute(server, resolution);
  await server.runQueuedJobs();
  expect(await getLedgerBalances(server)).toEqual({ paystack: -178_94, gateway_fees: 178_94 });
});

test("the periodic verify finds a resolution that sent no webhook", async ({ server }) => {
  const fixture = await createSupportFixture(server);
  await reportDispute(server);
  server.fakePaystack.holdWebhooks();
  await reportDispute(server, "auto-accepted");
  await server.advanceClock({ hours: 1 });
  expect((await getOrder(fixture)).paymentStatus).toBe("refunded");
});

test("a chargeback of money that was already refunded is a platform loss", async ({ server }) => {
  const { customer, order } = await createSupportFixture(server, { stage: "placed" });
  await customer.post(`/orders/${order.id}/cancel`);
  await server.runQueuedJobs();
  await reportDispute(server, "auto-accepted");
  expect((await getLedgerBalances(server)).platform_losses).toBe(5_262_50);
});
