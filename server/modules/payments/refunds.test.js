import { expect, vi } from "vitest";
import { createOrderFixture, getLedgerBalances, getOrder, listRows, startPayment } from "../../test/orderFixtures.js";
import { test } from "../../test/serverTest.js";

async function createCancelledOrder(server) {
  const fixture = await createOrderFixture(server, { paymentMethod: "online" });
  await fixture.customer.post(`/orders/${fixture.order.id}/cancel`);
  return fixture;
}

async function settleRefund(server, status) {
  await server.runQueuedJobs();
  const [refund] = server.fakePaystack.listRefunds();
  await server.fakePaystack.settleRefund(refund.reference, status);
}

test("an automatic rejection shows the payment as refunded at once", async ({ server }) => {
  const fixture = await createOrderFixture(server, { paymentMethod: "online" });
  await server.advanceClock({ minutes: 5 });
  expect(await getOrder(fixture)).toMatchObject({ status: "rejected", paymentStatus: "refunded" });
});

test.for([429, 500, "timeout", "timeoutAfterProcessing"])("refunds once after a %s", async (failure, { server }) => {
  await createCancelledOrder(server);
  server.fakePaystack.failRequests({ path: "/refund", failure, count: 2 });
  await server.runQueuedJobs();
  await server.runQueuedJobs();
  expect(server.fakePaystack.listRefunds()).toMatchObject([{ amount: 5_262_50 }]);
  expect(await listRows(server, "refunds")).toMatchObject([{ status: "submitted" }]);
});

test("a processed refund leaves only the gateway's fee in the ledger", async ({ server }) => {
  await createCancelledOrder(server);
  await settleRefund(server, "processed");
  expect(await getLedgerBalances(server)).toEqual({ paystack: -178_94, gateway_fees: 178_94 });
});

test("the periodic verify finds an outcome that sent no webhook", async ({ server }) => {
  const fixture = await createCancelledOrder(server);
  server.fakePaystack.holdWebhooks();
  await settleRefund(server, "processed");
  await server.advanceClock({ hours: 6 });
  expect(await getOrder(fixture)).toMatchObject({ refunds: [{ status: "processed" }] });
});

test("a failed refund is owed again in the ledger", async ({ server }) => {
  await createCancelledOrder(server);
  await settleRefund(server, "failed");
  expect(await getLedgerBalances(server)).toMatchObject({ refunds_payable: -5_262_50 });
});

test.for([
  ["failed", "Refund failed"],
  ["needs-attention", "Refund needs bank details"],
])("a refund that is %s opens a ticket", async ([status, subject], { server }) => {
  const { customer } = await createCancelledOrder(server);
  await settleRefund(server, status);
  expect(await listRows(server, "tickets")).toMatchObject([{ userId: customer.id, subject }]);
});

test("a payment of the wrong amount is refunded in full", async ({ server }) => {
  const fixture = await createOrderFixture(server, { paymentMethod: "online", stage: "pending_payment" });
  await server.fakePaystack.completeCheckout(await startPayment(fixture), "success", { amount: 5_441_44 });
  await server.runQueuedJobs();
  expect(server.fakePaystack.listRefunds()).toMatchObject([{ amount: 5_441_44 }]);
});

test("a refund stays queued when its reply is lost and the lookup is refused", async ({ server }) => {
  await createCancelledOrder(server);
  vi.spyOn(globalThis, "fetch")
    .mockRejectedValueOnce(new TypeError("fetch failed"))
    .mockResolvedValueOnce(Response.json({ status: false, message: "Forbidden" }, { status: 403 }));
  await server.runQueuedJobs();
  expect(await listRows(server, "refunds")).toMatchObject([{ status: "queued" }]);
});
