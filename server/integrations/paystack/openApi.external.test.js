import { readFile } from "node:fs/promises";
import { Ajv } from "ajv";
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test, vi } from "vitest";
import { parse as parseYaml } from "yaml";
import { startFakePaystack } from "../../../dev/paystack/startFakePaystack.js";
import { getExternalDataPath } from "../../test/getExternalDataPath.js";
import { createPaystackClient } from "./createPaystackClient.js";

const CHECKOUT = {
  email: "amaka@example.com",
  amountKobo: 13_300_00,
  reference: "attempt-1",
  callbackUrl: "https://kawo.example/payments/return",
};
const REFUND = { transactionReference: "attempt-1", amountKobo: 500_00, reference: "refund-0001" };

let openApi;
let paystack;
let client;
let lastRequestBody;
let lastReplyBody;

/** Ajv refuses `nullable` in a schema without `type`. */
function removeUntypedNullable(key, value) {
  if (value?.nullable === undefined || value.type) return value;
  const { nullable, ...schema } = value;
  return schema;
}

function resolveReference(node) {
  if (!node.$ref) return node;
  const [, , section, name] = node.$ref.split("/");
  return openApi.components[section][name];
}

/** `definition` is an OpenAPI request body or response. */
function findSchemaErrors(definition, value) {
  const { schema } = resolveReference(definition).content["application/json"];
  const ajv = new Ajv({ strict: false, allErrors: true, validateFormats: false });
  ajv.validate({ ...schema, components: openApi.components }, value);
  return ajv.errors ?? [];
}

function findUndocumentedFields(definition, value) {
  const schema = resolveReference(definition.content["application/json"].schema);
  return Object.keys(value).filter((field) => !(field in schema.properties));
}

beforeAll(async () => {
  openApi = parseYaml(await readFile(getExternalDataPath("paystack/openapi.yaml"), "utf8"), removeUntypedNullable);
  paystack = await startFakePaystack();
  client = createPaystackClient({ baseUrl: paystack.url, secretKey: paystack.secretKey });
});

beforeEach(async () => {
  const originalFetch = fetch;
  vi.stubGlobal("fetch", async (url, options) => {
    const response = await originalFetch(url, options);
    lastRequestBody = JSON.parse(options.body ?? "null");
    lastReplyBody = await response.clone().json();
    return response;
  });
  paystack.reset();
  await client.initializeTransaction(CHECKOUT);
});

afterEach(() => vi.unstubAllGlobals());
afterAll(() => paystack?.close());

describe("POST /transaction/initialize", () => {
  const getOperation = () => openApi.paths["/transaction/initialize"].post;

  test("the request matches its schema", () => {
    expect(findSchemaErrors(getOperation().requestBody, lastRequestBody)).toEqual([]);
  });

  test("the request has no undocumented field", () => {
    expect(findUndocumentedFields(getOperation().requestBody, lastRequestBody)).toEqual([]);
  });

  test("the 200 reply matches its schema", () => {
    expect(findSchemaErrors(getOperation().responses[200], lastReplyBody)).toEqual([]);
  });

  test("the 400 reply matches its schema", async () => {
    await expect(client.initializeTransaction(CHECKOUT)).rejects.toMatchObject({ statusCode: 400 });

    expect(findSchemaErrors(getOperation().responses[400], lastReplyBody)).toEqual([]);
  });

  test("the validator reports a reply with missing fields", () => {
    expect(findSchemaErrors(getOperation().responses[200], { ...lastReplyBody, data: {} })).toHaveLength(3);
  });
});

describe("GET /transaction/verify/{reference}", () => {
  test.each(["success", "failed", "abandoned"])("the reply for outcome %s matches its schema", async (outcome) => {
    await paystack.completeCheckout("attempt-1", outcome);

    await client.verifyTransaction("attempt-1");

    const { responses } = openApi.paths["/transaction/verify/{reference}"].get;
    expect(findSchemaErrors(responses[200], lastReplyBody)).toEqual([]);
  });
});

test("the GET /dispute/{id} reply matches its schema", async () => {
  await paystack.completeCheckout("attempt-1", "success");
  await paystack.reportDispute("attempt-1", { resolution: "merchant-accepted" });

  await client.getDispute(paystack.listTransactions()[0].dispute.id);

  expect(findSchemaErrors(openApi.paths["/dispute/{id}"].get.responses[200], lastReplyBody)).toEqual([]);
});

describe("refunds", () => {
  let refund;

  beforeEach(async () => {
    await paystack.completeCheckout("attempt-1", "success");
    refund = await client.ensureRefund(REFUND);
  });

  test("the POST /refund request matches its schema", () => {
    expect(findSchemaErrors(openApi.paths["/refund"].post.requestBody, lastRequestBody)).toEqual([]);
  });

  // Paystack's API reference has `reference`; its OpenAPI file does not.
  test("the POST /refund request has no undocumented field except reference", () => {
    const { reference, ...body } = lastRequestBody;

    expect(findUndocumentedFields(openApi.paths["/refund"].post.requestBody, body)).toEqual([]);
  });

  test("the POST /refund reply matches its schema", () => {
    expect(findSchemaErrors(openApi.paths["/refund"].post.responses[200], lastReplyBody)).toEqual([]);
  });

  test("the GET /refund reply after a repeated request matches its schema", async () => {
    await client.ensureRefund(REFUND);

    expect(findSchemaErrors(openApi.paths["/refund"].get.responses[200], lastReplyBody)).toEqual([]);
  });

  test("the GET /refund/{id} reply matches its schema", async () => {
    await client.getRefund(refund.id);

    expect(findSchemaErrors(openApi.paths["/refund/{id}"].get.responses[200], lastReplyBody)).toEqual([]);
  });
});
