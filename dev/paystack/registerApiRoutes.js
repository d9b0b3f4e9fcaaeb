import { randomUUID } from "node:crypto";
import { ApiError } from "./ApiError.js";
import { serializeCreatedRefund, serializeDispute, serializeRefund, serializeTransaction } from "./payloads.js";

const MIN_CHARGE_KOBO = 50_00;
const PAGE_SIZE = 50;

const initializeBodySchema = {
  type: "object",
  required: ["email", "amount"],
  properties: {
    email: { type: "string", format: "email" },
    amount: { type: "integer", minimum: MIN_CHARGE_KOBO },
    currency: { enum: ["NGN"], default: "NGN" },
    reference: { type: "string", pattern: "^[A-Za-z0-9.=-]+$" },
    callback_url: { type: "string", format: "uri" },
    metadata: { type: "object", properties: { cancel_action: { type: "string", format: "uri" } } },
  },
};

const refundBodySchema = {
  type: "object",
  required: ["transaction"],
  properties: {
    transaction: { type: "string" },
    amount: { type: "integer", minimum: 1 },
    reference: { type: "string", pattern: "^[A-Za-z0-9_-]{8,64}$" },
  },
};

function sendError(error, request, reply) {
  const statusCode = error.statusCode ?? 500;
  reply.code(statusCode).send({
    status: false,
    message: error.message,
    type: statusCode === 429 || statusCode >= 500 ? "api_error" : "validation_error",
    code: error.validation ? "invalid_params" : error.code,
  });
}

export async function registerApiRoutes(app, { account, failureInjector, secretKey, getCheckoutUrl }) {
  const toRefundPayload = (refund) => serializeRefund(refund, account.getTransaction(refund.transactionReference));

  app.setErrorHandler(sendError);
  app.addHook("onRequest", async (request) => {
    if (request.headers.authorization !== `Bearer ${secretKey}`) throw new ApiError(401, "invalid_Key", "Invalid key");
  });
  failureInjector.addHooks(app);

  app.post("/transaction/initialize", { schema: { body: initializeBodySchema } }, async (request) => {
    const { email, amount, currency, metadata, reference = randomUUID(), callback_url: callbackUrl } = request.body;
    const { accessCode } = account.createTransaction({ email, amount, currency, metadata, reference, callbackUrl });
    const data = { authorization_url: getCheckoutUrl(accessCode), access_code: accessCode, reference };
    return { status: true, message: "Authorization URL created", data };
  });

  app.get("/transaction/verify/:reference", async (request) => {
    const transaction = account.getTransaction(request.params.reference);
    return { status: true, message: "Verification successful", data: serializeTransaction(transaction) };
  });

  app.post("/refund", { schema: { body: refundBodySchema } }, async (request) => {
    const { transaction: transactionReference, amount, reference = randomUUID() } = request.body;
    const refund = account.createRefund({ transactionReference, amount, reference });
    const data = serializeCreatedRefund(refund, account.getTransaction(transactionReference));
    return { status: true, message: "Refund has been queued for processing", data };
  });

  app.get("/refund", async (request) => {
    const { reference } = request.query;
    const refunds = account.listRefunds().filter((refund) => !reference || refund.reference === reference);
    return {
      status: true,
      message: "Refunds retrieved",
      data: refunds.slice(0, PAGE_SIZE).map(toRefundPayload),
      meta: {
        total: refunds.length,
        skipped: 0,
        perPage: String(PAGE_SIZE),
        page: 1,
        pageCount: Math.ceil(refunds.length / PAGE_SIZE),
        failedRefundCount: refunds.filter((refund) => refund.status === "failed").length,
      },
    };
  });

  app.get("/refund/:id", async (request) => {
    const refund = account.listRefunds().find(({ id }) => String(id) === request.params.id);
    if (!refund) throw new ApiError(404, "not_found", "Refund not found");
    return { status: true, message: "Refund retrieved", data: toRefundPayload(refund) };
  });

  app.get("/dispute/:id", async (request) => {
    const transaction = account.listTransactions().find(({ dispute }) => String(dispute?.id) === request.params.id);
    if (!transaction) throw new ApiError(404, "not_found", "Dispute not found");
    return { status: true, message: "Dispute retrieved", data: serializeDispute(transaction) };
  });
}
