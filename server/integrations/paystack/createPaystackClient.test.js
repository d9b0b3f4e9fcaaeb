import { createHmac } from "node:crypto";
import { inspect } from "node:util";
import Fastify from "fastify";
import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test } from "vitest";
import { startFakePaystack } from "../../../dev/paystack/startFakePaystack.js";
import { createPaystackClient } from "./createPaystackClient.js";
import { PaystackError } from "./PaystackError.js";

const SHORT_TIMEOUT_MS = 1000;
const CHECKOUT = {
  email: "amaka@example.com",
  amountKobo: 13_300_00,
  reference: "attempt-1",
  callbackUrl: "https://kawo.example/payments/return",
};
const PARTIAL_REFUND = { transactionReference: "attempt-1", amountKobo: 500_00, reference: "refund-0001" };
const FULL_REFUND = { ...PARTIAL_REFUND, amountKobo: 13_300_00 };
const EXPECTED_CHARGE = {
  id: expect.stringMatching(/^\d+$/),
  reference: "attempt-1",
  status: "success",
  amountKobo: 13_300_00,
  requestedAmountKobo: 13_300_00,
  currency: "NGN",
  isExpectedDomain: true,
  feesKobo: 299_50,
  channel: "card",
  gatewayResponse: "Successful",
};

let paystack;
let client;

function createClient(overrides) {
  return createPaystackClient({ baseUrl: paystack.url, secretKey: paystack.secretKey, ...overrides });
}

/** Creates a client whose server answers each HTTP method with a fixed `[statusCode, body]`. */
async function createStubbedClient(repliesByRoute) {
  const app = Fastify({ forceCloseConnections: true });
  for (const [route, [statusCode, body]] of Object.entries(repliesByRoute)) {
    const [method, url = "*"] = route.split(" ");
    app.route({ method, url, handler: (request, reply) => reply.code(statusCode).send(body) });
  }
  onTestFinished(() => app.close());
  return createClient({ baseUrl: await app.listen({ host: "127.0.0.1", port: 0 }) });
}

async function createCharge(outcome = "success", overrides = {}) {
  await client.initializeTransaction(CHECKOUT);
  await paystack.completeCheckout(CHECKOUT.reference, outcome, overrides);
}

beforeAll(async () => {
  paystack = await startFakePaystack();
  client = createClient();
});
beforeEach(() => paystack.reset());
afterAll(() => paystack.close());

describe("initializeTransaction", () => {
  test("returns the authorization URL", async () => {
    const checkout = await client.initializeTransaction(CHECKOUT);

    expect(checkout).toEqual({ authorizationUrl: expect.stringContaining(`${paystack.url}/checkout/`) });
  });

  test("sends callbackUrl as both the callback and the cancel action", async () => {
    await client.initializeTransaction(CHECKOUT);

    expect(paystack.listTransactions()).toMatchObject([
      { callbackUrl: CHECKOUT.callbackUrl, metadata: { cancel_action: CHECKOUT.callbackUrl } },
    ]);
  });

  test("rejects a reused reference as not retryable", async () => {
    await client.initializeTransaction(CHECKOUT);

    await expect(client.initializeTransaction(CHECKOUT)).rejects.toMatchObject({
      code: "duplicate_reference",
      isRetryable: false,
    });
  });
});

describe("verifyTransaction", () => {
  test("returns only the allowlisted fields", async () => {
    await createCharge();

    expect(await client.verifyTransaction("attempt-1")).toEqual(EXPECTED_CHARGE);
  });

  test.each(["failed", "abandoned"])("returns status %s with no fees", async (status) => {
    await createCharge(status);

    expect(await client.verifyTransaction("attempt-1")).toMatchObject({ status, feesKobo: 0 });
  });

  test.each([
    [{ amount: 100_00 }, { amountKobo: 100_00, requestedAmountKobo: 13_300_00 }],
    [{ currency: "USD" }, { currency: "USD" }],
    [{ domain: "live" }, { isExpectedDomain: false }],
  ])("reports a charge with %j as %j", async (overrides, expectedFields) => {
    await createCharge("success", overrides);

    expect(await client.verifyTransaction("attempt-1")).toMatchObject(expectedFields);
  });

  test("returns null for 400 transaction_not_found", async () => {
    expect(await client.verifyTransaction("unknown")).toBeNull();
  });

  test("returns null for 404", async () => {
    const stubbedClient = await createStubbedClient({ GET: [404, { status: false, message: "Entity not found" }] });

    expect(await stubbedClient.verifyTransaction("unknown")).toBeNull();
  });
});

describe("ensureRefund", () => {
  beforeEach(() => createCharge());

  test("returns only the id and status of a new refund", async () => {
    expect(await client.ensureRefund(PARTIAL_REFUND)).toEqual({ id: expect.any(String), status: "pending" });
  });

  test("creates a second refund for a different reference", async () => {
    await client.ensureRefund(PARTIAL_REFUND);

    await client.ensureRefund({ ...PARTIAL_REFUND, reference: "refund-0002" });

    expect(paystack.listRefunds()).toMatchObject([{ amount: 500_00 }, { amount: 500_00 }]);
  });

  test.each([
    { reply: "409", amountKobo: 500_00 },
    { reply: "refund_amount_exceeds_transaction_amount", amountKobo: 10_000_00 },
    { reply: "transaction_reversed", amountKobo: 13_300_00 },
  ])("returns the existing refund when a repeated request gets $reply", async ({ amountKobo }) => {
    const existingRefund = await client.ensureRefund({ ...PARTIAL_REFUND, amountKobo });

    expect(await client.ensureRefund({ ...PARTIAL_REFUND, amountKobo })).toEqual(existingRefund);
  });

  test("returns the refund when its reply is lost", async () => {
    paystack.failRequests({ path: "/refund", failure: "timeoutAfterProcessing", count: 1 });

    const refund = await createClient({ timeoutMs: SHORT_TIMEOUT_MS }).ensureRefund(FULL_REFUND);

    expect(paystack.listRefunds()).toMatchObject([{ id: Number(refund.id) }]);
  });

  test("rejects as retryable when the reply and the lookup are both lost", async () => {
    paystack.failRequests({ path: "/refund", failure: "timeoutAfterProcessing" });

    const result = createClient({ timeoutMs: SHORT_TIMEOUT_MS }).ensureRefund(FULL_REFUND);

    await expect(result).rejects.toMatchObject({ code: "timeout", isRetryable: true });
  });

  test("matches a listed refund by amount and transaction when the list omits references", async () => {
    const stubbedClient = await createStubbedClient({
      POST: [409, { status: false }],
      GET: [
        200,
        {
          status: true,
          data: [6, 7].map((id) => ({ id, status: "processed", amount: 500_00, transaction: id + 100 })),
        },
      ],
      "GET /transaction/*": [
        200,
        {
          status: true,
          data: { id: 107, reference: "order", status: "success", amount: 1, currency: "NGN", domain: "test" },
        },
      ],
    });

    expect(await stubbedClient.ensureRefund(PARTIAL_REFUND)).toEqual({ id: "7", status: "processed" });
  });

  test("rejects as retryable when the refund behind a 409 is not listed", async () => {
    const stubbedClient = await createStubbedClient({
      POST: [409, { status: false }],
      GET: [200, { status: true, data: [] }],
    });

    await expect(stubbedClient.ensureRefund(PARTIAL_REFUND)).rejects.toMatchObject({ isRetryable: true });
  });

  test("rejects when a refund with another reference reversed the transaction", async () => {
    await client.ensureRefund(FULL_REFUND);

    const result = client.ensureRefund({ ...FULL_REFUND, reference: "refund-0002" });

    await expect(result).rejects.toMatchObject({ code: "transaction_reversed", isRetryable: false });
  });
});

describe("getRefund", () => {
  test.each(["processed", "failed", "needs-attention"])("returns the current status %s", async (status) => {
    await createCharge();
    const { id } = await client.ensureRefund(FULL_REFUND);
    await paystack.settleRefund(FULL_REFUND.reference, status);

    expect(await client.getRefund(id)).toEqual({ id, status });
  });
});

describe("parseWebhook", () => {
  const signBody = (body, secretKey) => createHmac("sha512", secretKey).update(body).digest("hex");
  const parseSignedBody = (body) => client.parseWebhook(Buffer.from(body), signBody(body, paystack.secretKey));
  const takeLastWebhookBody = () => JSON.stringify(paystack.takeHeldWebhooks().at(-1));

  beforeEach(() => paystack.holdWebhooks());

  test("returns only the allowlisted fields of charge.success", async () => {
    await createCharge();

    expect(parseSignedBody(takeLastWebhookBody())).toEqual({ type: "charge", charge: EXPECTED_CHARGE });
  });

  test.each(["processed", "failed"])("returns the transaction reference of refund.%s", async (status) => {
    await createCharge();
    await client.ensureRefund(FULL_REFUND);
    await paystack.settleRefund(FULL_REFUND.reference, status);

    expect(parseSignedBody(takeLastWebhookBody())).toEqual({ type: "refund", transactionReference: "attempt-1" });
  });

  test.each(['{"event":"transfer.success","data":{}}', '{"event":"charge.success","data":{}}', "null", "{"])(
    "ignores the signed body %s",
    (body) => {
      expect(parseSignedBody(body)).toEqual({ type: "ignored" });
    },
  );

  test.each([
    { problem: "is missing", signature: undefined },
    { problem: "is too short", signature: "abc" },
    { problem: "has 128 multi-byte characters", signature: "é".repeat(128) },
    { problem: "uses another key", signature: signBody("{}", "sk_test_other") },
  ])("returns null when the signature $problem", ({ signature }) => {
    expect(client.parseWebhook(Buffer.from("{}"), signature)).toBeNull();
  });

  test("returns null when the body changed after signing", () => {
    expect(client.parseWebhook(Buffer.from("{ }"), signBody("{}", paystack.secretKey))).toBeNull();
  });
});

describe("errors", () => {
  test("rejects with a PaystackError", async () => {
    await expect(client.getRefund("1")).rejects.toBeInstanceOf(PaystackError);
  });

  test.each([
    [429, "rate_limited"],
    [500, "unknown"],
    ["timeout", "timeout"],
  ])("marks failure %s as retryable with code %s", async (failure, code) => {
    paystack.failRequests({ failure });

    const result = createClient({ timeoutMs: SHORT_TIMEOUT_MS }).verifyTransaction("attempt-1");

    await expect(result).rejects.toMatchObject({ code, isRetryable: true });
  });

  test("marks a refused connection as retryable", async () => {
    const closedPaystack = await startFakePaystack();
    await closedPaystack.close();

    const result = createClient({ baseUrl: closedPaystack.url }).verifyTransaction("attempt-1");

    await expect(result).rejects.toMatchObject({ code: "network_error", isRetryable: true });
  });

  test.each([
    [200, "invalid_response"],
    [502, "http_502"],
  ])("marks HTML with status %i as retryable with code %s", async (statusCode, code) => {
    const stubbedClient = await createStubbedClient({ GET: [statusCode, "<html></html>"] });

    await expect(stubbedClient.verifyTransaction("attempt-1")).rejects.toMatchObject({ code, isRetryable: true });
  });

  test("marks a wrong secretKey as not retryable", async () => {
    const result = createClient({ secretKey: "sk_test_other" }).verifyTransaction("attempt-1");

    await expect(result).rejects.toMatchObject({ statusCode: 401, isRetryable: false });
  });

  test.each([
    [400, { status: false, message: "amaka@example.com is blocked" }],
    [200, { status: true, data: { customer: { email: "amaka@example.com" } } }],
    [200, "amaka@example.com"],
  ])("keeps customer data out of the error for the reply %i %j", async (statusCode, body) => {
    const stubbedClient = await createStubbedClient({ POST: [statusCode, body] });

    await expect(stubbedClient.initializeTransaction(CHECKOUT)).rejects.toSatisfy(
      (error) => !inspect(error, { depth: null }).includes("amaka"),
    );
  });
});
