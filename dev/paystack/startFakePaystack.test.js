import { createPaystackClient } from "@kawo/server/integrations/paystack/createPaystackClient.js";
import Fastify from "fastify";
import { describe, expect, onTestFinished, test } from "vitest";
import { startFakePaystack } from "./startFakePaystack.js";

const CALLBACK_URL = "https://kawo.example/return";
const CHECKOUT = {
  email: "o'neil&co@example.com",
  amountKobo: 10_000_00,
  reference: "attempt-1",
  callbackUrl: CALLBACK_URL,
};
const REFUND = { transactionReference: "attempt-1", amountKobo: 6_000_00, reference: "refund-0001" };

/** Starts a fake with one open checkout. `events` collects its webhooks as the client parses them. */
async function createCheckoutFixture({ timeoutMs, ...options } = {}) {
  const paystack = await startFakePaystack(options);
  const client = createPaystackClient({ baseUrl: paystack.url, secretKey: paystack.secretKey, timeoutMs });
  const events = [];
  const receiver = Fastify({ forceCloseConnections: true });
  receiver.addContentTypeParser("application/json", { parseAs: "buffer" }, async (request, body) => body);
  receiver.post("/", async ({ body, headers }) => {
    events.push(client.parseWebhook(body, headers["x-paystack-signature"]));
    return {};
  });
  paystack.setWebhookUrl(await receiver.listen({ host: "127.0.0.1", port: 0 }));
  onTestFinished(() => Promise.all([paystack.close(), receiver.close()]));
  const { authorizationUrl } = await client.initializeTransaction(CHECKOUT);
  return { paystack, client, events, authorizationUrl };
}

async function createPaidFixture(options) {
  const fixture = await createCheckoutFixture(options);
  await fixture.paystack.completeCheckout("attempt-1", "success");
  return fixture;
}

function submitCheckout(authorizationUrl, outcome) {
  return fetch(authorizationUrl, { method: "POST", body: new URLSearchParams({ outcome }), redirect: "manual" });
}

describe("checkout page", () => {
  test("shows the amount", async () => {
    const { authorizationUrl } = await createCheckoutFixture();

    const response = await fetch(authorizationUrl);

    expect(await response.text()).toContain("₦10,000.00");
  });

  test("escapes the email", async () => {
    const { authorizationUrl } = await createCheckoutFixture();

    const response = await fetch(authorizationUrl);

    expect(await response.text()).toContain("o&#39;neil&amp;co@example.com");
  });

  test.each([
    ["success", `${CALLBACK_URL}?trxref=attempt-1&reference=attempt-1`],
    ["failed", `${CALLBACK_URL}?trxref=attempt-1&reference=attempt-1`],
    ["abandoned", CALLBACK_URL],
  ])("redirects outcome %s to %s", async (outcome, expectedUrl) => {
    const { authorizationUrl } = await createCheckoutFixture();

    const response = await submitCheckout(authorizationUrl, outcome);

    expect(response.headers.get("location")).toBe(expectedUrl);
  });

  test.each([
    ["success", "failed"],
    ["failed", "success"],
  ])("ends as success after outcomes %s and %s", async (firstOutcome, secondOutcome) => {
    const { paystack, authorizationUrl } = await createCheckoutFixture();

    await submitCheckout(authorizationUrl, firstOutcome);
    await submitCheckout(authorizationUrl, secondOutcome);

    expect(paystack.listTransactions()).toMatchObject([{ status: "success" }]);
  });

  test("returns 404 for an unknown access code", async () => {
    const { paystack } = await createCheckoutFixture();

    expect(await fetch(`${paystack.url}/checkout/unknown`)).toHaveProperty("status", 404);
  });

  test("uses publicHost in the authorization URL", async () => {
    const { authorizationUrl } = await createCheckoutFixture({ publicHost: "laptop.example" });

    expect(new URL(authorizationUrl).hostname).toBe("laptop.example");
  });
});

describe("webhooks", () => {
  test("delivers a signed charge.success before completeCheckout resolves", async () => {
    const { events } = await createPaidFixture();

    expect(events).toMatchObject([{ type: "charge", charge: { reference: "attempt-1" } }]);
  });

  test.each(["failed", "abandoned"])("sends none for outcome %s", async (outcome) => {
    const { paystack, events } = await createCheckoutFixture();

    await paystack.completeCheckout("attempt-1", outcome);

    expect(events).toEqual([]);
  });

  test("does not deliver a held webhook", async () => {
    const { paystack, events } = await createCheckoutFixture();
    paystack.holdWebhooks();

    await paystack.completeCheckout("attempt-1", "success");

    expect(events).toEqual([]);
  });

  test("includes card data in charge.success", async () => {
    const { paystack } = await createCheckoutFixture();
    paystack.holdWebhooks();

    await paystack.completeCheckout("attempt-1", "success");

    expect(paystack.takeHeldWebhooks()).toMatchObject([{ data: { authorization: { bin: "408408", last4: "4081" } } }]);
  });

  test("sendWebhook delivers while webhooks are held", async () => {
    const { paystack, events } = await createCheckoutFixture();
    paystack.holdWebhooks();

    await paystack.sendWebhook({ event: "transfer.success", data: {} });

    expect(events).toEqual([{ type: "ignored" }]);
  });

  test("sendWebhook uses the given signature", async () => {
    const { paystack, events } = await createCheckoutFixture();

    await paystack.sendWebhook({ event: "transfer.success", data: {} }, { signature: "invalid" });

    expect(events).toEqual([null]);
  });
});

describe("refunds", () => {
  test("refuses a refund of an unpaid transaction", async () => {
    const { client } = await createCheckoutFixture();

    await expect(client.ensureRefund(REFUND)).rejects.toMatchObject({ statusCode: 400 });
  });

  test("refuses refunds that together exceed the charge", async () => {
    const { client } = await createPaidFixture();
    await client.ensureRefund(REFUND);

    const result = client.ensureRefund({ ...REFUND, reference: "refund-0002" });

    await expect(result).rejects.toMatchObject({ code: "refund_amount_exceeds_transaction_amount" });
  });

  test("processes a refund after refundDelayMs", async () => {
    const { paystack, client } = await createPaidFixture({ refundDelayMs: 10 });
    paystack.holdWebhooks();

    await client.ensureRefund(REFUND);

    await expect.poll(paystack.listRefunds).toMatchObject([{ status: "processed" }]);
  });

  test.each([
    ["pending", 3_750_00],
    ["processed", 3_750_00],
    ["failed", 9_750_00],
  ])("a %s refund leaves a balance of %i kobo", async (status, expectedBalanceKobo) => {
    const { paystack, client } = await createPaidFixture();
    await client.ensureRefund(REFUND);

    await paystack.settleRefund(REFUND.reference, status);

    expect(paystack.getBalanceKobo()).toBe(expectedBalanceKobo);
  });
});

describe("failRequests", () => {
  test.each([
    [429, 0],
    [500, 0],
    ["timeout", 0],
    ["timeoutAfterProcessing", 1],
  ])("a refund request that fails with %s creates %i refunds", async (failure, expectedRefundCount) => {
    const { paystack, client } = await createPaidFixture({ timeoutMs: 2000 });
    paystack.failRequests({ failure, count: 1 });

    await Promise.allSettled([client.ensureRefund(REFUND)]);

    expect(paystack.listRefunds()).toHaveLength(expectedRefundCount);
  });

  test("stops after count requests", async () => {
    const { paystack, client } = await createPaidFixture();
    paystack.failRequests({ failure: 500, count: 1 });
    await Promise.allSettled([client.verifyTransaction("attempt-1")]);

    expect(await client.verifyTransaction("attempt-1")).toMatchObject({ status: "success" });
  });

  test("does not affect other paths", async () => {
    const { paystack, client } = await createPaidFixture();
    paystack.failRequests({ path: "/refund", failure: 500 });

    expect(await client.verifyTransaction("attempt-1")).toMatchObject({ status: "success" });
  });
});
