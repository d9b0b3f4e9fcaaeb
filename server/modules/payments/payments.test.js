import { expect } from "vitest";
import { createVendor } from "../../test/accountFixtures.js";
import { advanceOrder, createOrderFixture, getOrder, listRows, startPayment } from "../../test/orderFixtures.js";
import { test } from "../../test/serverTest.js";

/** Returns an order fixture that awaits payment, with the `reference` of its open attempt. */
async function createAttemptFixture(server, options) {
  const fixture = await createOrderFixture(server, { stage: "pending_payment", paymentMethod: "online", ...options });
  return { ...fixture, reference: await startPayment(fixture) };
}

const verifyPayment = ({ customer, order }) => customer.post(`/orders/${order.id}/verify-payment`);
const switchToCash = ({ customer, order }) => customer.request("POST", `/orders/${order.id}/switch-to-cash`);
const closeShop = ({ vendor }) => vendor.owner.put("/vendor/store/open", { isOpenOverride: false });

test("a signed webhook places the order", async ({ server }) => {
  const fixture = await createAttemptFixture(server);
  await server.fakePaystack.completeCheckout(fixture.reference, "success");
  expect(await getOrder(fixture)).toMatchObject({ status: "placed", paymentStatus: "paid", paidKobo: 5_262_50 });
});

test("opening the return URL without paying leaves the order pending", async ({ server }) => {
  const fixture = await createAttemptFixture(server);
  await fixture.customer.get("/payments/return", { reference: fixture.reference });
  expect(await verifyPayment(fixture)).toMatchObject({ status: "pending_payment" });
});

test("the vendor cannot accept an unpaid order", async ({ server }) => {
  const { vendor, order } = await createAttemptFixture(server);
  const response = await vendor.owner.request("POST", `/vendor/orders/${order.id}/accept`, { prepMinutes: 20 });
  expect(response.statusCode).toBe(404);
});

test("a refusal leaves the order pending, with retry and cash on offer", async ({ server }) => {
  const fixture = await createAttemptFixture(server);
  await server.fakePaystack.completeCheckout(fixture.reference, "failed");
  expect(await verifyPayment(fixture)).toMatchObject({
    status: "pending_payment",
    paymentStatus: "failed",
    allowedActions: ["switchToCash", "cancel", "pay"],
  });
});

test("a repeated pay request returns the same attempt", async ({ server }) => {
  const { customer, order } = await createOrderFixture(server, { stage: "pending_payment", paymentMethod: "online" });
  const sendPay = () =>
    customer.request("POST", `/orders/${order.id}/pay`, undefined, { "idempotency-key": "pay-0001" });
  const first = await sendPay();
  expect(await sendPay()).toMatchObject({ statusCode: 200, body: first.body });
  expect(await listRows(server, "paymentAttempts")).toMatchObject([{ reference: first.body.reference }]);
});

test("of two completed attempts, one is kept and the other refunded", async ({ server }) => {
  const fixture = await createAttemptFixture(server);
  const secondReference = await startPayment(fixture);
  await server.fakePaystack.completeCheckout(fixture.reference, "success");
  await server.fakePaystack.completeCheckout(secondReference, "success");
  await server.runQueuedJobs();

  expect(await getOrder(fixture)).toMatchObject({ paymentStatus: "paid", refundedKobo: 0 });
  expect(server.fakePaystack.listRefunds()).toMatchObject([
    { transactionReference: secondReference, amount: 5_262_50 },
  ]);
});

test("the periodic verify finds a success that sent no webhook", async ({ server }) => {
  const fixture = await createAttemptFixture(server);
  server.fakePaystack.holdWebhooks();
  await server.fakePaystack.completeCheckout(fixture.reference, "success");
  await server.advanceClock({ seconds: 30 });
  expect(await getOrder(fixture)).toMatchObject({ status: "placed" });
});

test("a later failure of another attempt does not overwrite paid", async ({ server }) => {
  const fixture = await createAttemptFixture(server);
  await server.fakePaystack.completeCheckout(await startPayment(fixture), "success");
  await server.fakePaystack.completeCheckout(fixture.reference, "failed");
  expect(await verifyPayment(fixture)).toMatchObject({ paymentStatus: "paid" });
});

test("a repeated webhook is recorded once", async ({ server }) => {
  const fixture = await createAttemptFixture(server);
  server.fakePaystack.holdWebhooks();
  await server.fakePaystack.completeCheckout(fixture.reference, "success");
  const [webhook] = server.fakePaystack.takeHeldWebhooks();
  await Promise.all([1, 2, 3].map(() => server.fakePaystack.sendWebhook(webhook)));
  expect(await listRows(server, "ledgerEntries")).toHaveLength(3);
});

test("a wrong signature confirms nothing", async ({ server }) => {
  const fixture = await createAttemptFixture(server);
  server.fakePaystack.holdWebhooks();
  await server.fakePaystack.completeCheckout(fixture.reference, "success");
  const [webhook] = server.fakePaystack.takeHeldWebhooks();
  await server.fakePaystack.sendWebhook(webhook, { signature: "0".repeat(128) });
  expect(await getOrder(fixture)).toMatchObject({ status: "pending_payment" });
});

test.for([{ amount: 100_00 }, { currency: "USD" }, { domain: "live" }])(
  "a success with %j confirms nothing",
  async (overrides, { server }) => {
    const fixture = await createAttemptFixture(server);
    await server.fakePaystack.completeCheckout(fixture.reference, "success", overrides);
    expect(await verifyPayment(fixture)).toMatchObject({ status: "pending_payment", paidKobo: 0 });
  },
);

test("stores no card data", async ({ server }) => {
  await createOrderFixture(server, { paymentMethod: "online" });
  const [{ rawResult }] = await listRows(server, "paymentAttempts");
  expect(rawResult).toMatchObject({ status: "success" });
  expect(JSON.stringify(rawResult)).not.toMatch(/AUTH_|SIG_|408408|TEST CARDHOLDER|@/);
});

test("with Paystack down, pay returns a clear message", async ({ server }) => {
  const { customer, order } = await createAttemptFixture(server);
  server.fakePaystack.failRequests({ failure: 500 });
  expect(await customer.request("POST", `/orders/${order.id}/pay`)).toMatchObject({
    statusCode: 503,
    body: { message: "Card and transfer payments aren't working right now. Try again, or pay with cash." },
  });
});

test("with Paystack down, the customer can switch to cash", async ({ server }) => {
  const fixture = await createAttemptFixture(server);
  server.fakePaystack.failRequests({ failure: 500 });
  expect((await switchToCash(fixture)).body).toMatchObject({ status: "placed", paymentStatus: "cash_due" });
});

test("switching to cash first finds a payment that sent no webhook", async ({ server }) => {
  const fixture = await createAttemptFixture(server);
  server.fakePaystack.holdWebhooks();
  await server.fakePaystack.completeCheckout(fixture.reference, "success");
  expect((await switchToCash(fixture)).body).toMatchObject({ paymentMethod: "online", paymentStatus: "paid" });
});

test("refuses a switch to cash above ₦50,000", async ({ server }) => {
  const vendor = await createVendor(server, { item: { priceKobo: 60_000_00 } });
  const response = await switchToCash(await createAttemptFixture(server, { vendor }));
  expect(response).toMatchObject({ statusCode: 409, body: { code: "payment_method_not_allowed" } });
});

test("refuses a switch to cash after the vendor closed", async ({ server }) => {
  const fixture = await createAttemptFixture(server);
  await closeShop(fixture);
  expect(await switchToCash(fixture)).toMatchObject({ statusCode: 409, body: { code: "vendor_closed" } });
});

test("a payment after the vendor closed cancels the order and is refunded", async ({ server }) => {
  const fixture = await createAttemptFixture(server);
  await closeShop(fixture);
  await server.fakePaystack.completeCheckout(fixture.reference, "success");
  expect(await getOrder(fixture)).toMatchObject({ status: "cancelled", paymentStatus: "refunded" });
});

test("a payment after a switch to cash and before pickup makes the rider's job paid", async ({ server }) => {
  const fixture = await createAttemptFixture(server);
  await switchToCash(fixture);
  await advanceOrder(server, fixture, "assigned");
  await server.fakePaystack.completeCheckout(fixture.reference, "success");
  expect(await fixture.rider.get("/rider/status")).toMatchObject({
    job: { paymentMethod: "online", paymentStatus: "paid" },
  });
});

test("a payment after a cash order's pickup is refunded", async ({ server }) => {
  const fixture = await createAttemptFixture(server);
  await switchToCash(fixture);
  await advanceOrder(server, fixture, "picked_up");
  await server.fakePaystack.completeCheckout(fixture.reference, "success");
  expect(await getOrder(fixture)).toMatchObject({ paymentStatus: "cash_due", refunds: [{ cause: "surplus" }] });
});

test("a payment after cancellation is refunded", async ({ server }) => {
  const fixture = await createAttemptFixture(server);
  await fixture.customer.post(`/orders/${fixture.order.id}/cancel`);
  await server.fakePaystack.completeCheckout(fixture.reference, "success");
  expect(await getOrder(fixture)).toMatchObject({ status: "cancelled", refunds: [{ amountKobo: 5_262_50 }] });
});

test("cancels an order that is unpaid after 35 minutes", async ({ server }) => {
  const fixture = await createAttemptFixture(server);
  await server.advanceClock({ minutes: 35 });
  expect(await getOrder(fixture)).toMatchObject({ status: "cancelled" });
});

test("a new attempt restarts the 35 minutes", async ({ server }) => {
  const fixture = await createAttemptFixture(server);
  await server.advanceClock({ minutes: 30 });
  await startPayment(fixture);
  await server.advanceClock({ minutes: 30 });
  expect(await getOrder(fixture)).toMatchObject({ status: "pending_payment" });
});
