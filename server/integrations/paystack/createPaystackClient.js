import { createHmac, timingSafeEqual } from "node:crypto";
import { parseJson } from "./parseJson.js";
import { PaystackError } from "./PaystackError.js";
import {
  checkoutSchema,
  createChargeSchema,
  createWebhookSchema,
  disputeSchema,
  refundListSchema,
  refundSchema,
} from "./schemas.js";
import { sendRequest } from "./sendRequest.js";

const CURRENCY = "NGN";
const CHANNELS = ["card", "bank_transfer"];
const DEFAULT_TIMEOUT_MS = 10_000;

/** Every asynchronous method rejects with a PaystackError. No result or error contains card or customer data. */
export function createPaystackClient({ baseUrl, secretKey, timeoutMs = DEFAULT_TIMEOUT_MS }) {
  const connection = { baseUrl, secretKey, timeoutMs };
  const chargeSchema = createChargeSchema(secretKey.startsWith("sk_test_") ? "test" : "live");
  const webhookSchema = createWebhookSchema(chargeSchema);

  function initializeTransaction({ email, amountKobo, reference, callbackUrl }) {
    return sendRequest(connection, {
      method: "POST",
      path: "/transaction/initialize",
      body: {
        email,
        amount: amountKobo,
        currency: CURRENCY,
        reference,
        channels: CHANNELS,
        callback_url: callbackUrl,
        metadata: { cancel_action: callbackUrl },
      },
      dataSchema: checkoutSchema,
    });
  }

  /** Returns the charge, or null when Paystack does not know `reference`. */
  async function verifyTransaction(reference) {
    const path = `/transaction/verify/${encodeURIComponent(reference)}`;
    try {
      return await sendRequest(connection, { method: "GET", path, dataSchema: chargeSchema });
    } catch (error) {
      // The OpenAPI file documents 404; the live API is reported to answer 400 with this code.
      if (error.statusCode === 404 || error.code === "transaction_not_found") return null;
      throw error;
    }
  }

  async function findRefund({ transactionReference, amountKobo, reference }) {
    const path = `/refund?${new URLSearchParams({ reference })}`;
    const refunds = await sendRequest(connection, { method: "GET", path, dataSchema: refundListSchema });
    const unlabelledRefunds = refunds.filter(
      (refund) => refund.reference === undefined && refund.amount === amountKobo,
    );
    if (unlabelledRefunds.length === 0) return refunds.find((refund) => refund.reference === reference);

    // Paystack documents the filter, but its list samples have no `reference` field.
    const charge = await verifyTransaction(transactionReference);
    return unlabelledRefunds.find((refund) => refund.transaction === charge?.id);
  }

  /**
   * Creates a refund, or returns the one that has `reference` (8 to 64 letters, digits, `_` or `-`). That includes a
   * failed one, so sending a failed refund again takes a new `reference`.
   */
  async function ensureRefund({ transactionReference, amountKobo, reference }) {
    const body = { transaction: transactionReference, amount: amountKobo, reference };
    try {
      return await sendRequest(connection, { method: "POST", path: "/refund", body, dataSchema: refundSchema });
    } catch (error) {
      // No error proves that the refund is absent: a reply can be lost, and a repeated request can fail with 409,
      // transaction_reversed or refund_amount_exceeds_transaction_amount.
      const refund = await findRefund({ transactionReference, amountKobo, reference }).catch((lookupError) => {
        // Until a lookup succeeds the refund may exist, so the caller must not treat it as failed.
        throw Object.assign(lookupError, { isRetryable: true });
      });
      if (refund) return { id: refund.id, status: refund.status };
      if (error.statusCode !== 409) throw error;
      // The refund exists, so a permanent error would let the caller pay the customer a second time.
      throw new PaystackError(`Paystack has refund ${reference} but does not list it`, {
        code: "refund_not_listed",
        isRetryable: true,
        cause: error,
      });
    }
  }

  function getRefund(id) {
    const path = `/refund/${encodeURIComponent(id)}`;
    return sendRequest(connection, { method: "GET", path, dataSchema: refundSchema });
  }

  function getDispute(id) {
    const path = `/dispute/${encodeURIComponent(id)}`;
    return sendRequest(connection, { method: "GET", path, dataSchema: disputeSchema });
  }

  /** Returns the event, or null unless `signatureHeader` (x-paystack-signature) is the signature of `rawBody`. */
  function parseWebhook(rawBody, signatureHeader) {
    if (!rawBody || typeof signatureHeader !== "string") return null;
    const expectedSignature = Buffer.from(createHmac("sha512", secretKey).update(rawBody).digest("hex"));
    const signature = Buffer.from(signatureHeader);
    if (signature.length !== expectedSignature.length || !timingSafeEqual(signature, expectedSignature)) return null;
    return webhookSchema.parse(parseJson(rawBody.toString()));
  }

  return { initializeTransaction, verifyTransaction, ensureRefund, getRefund, getDispute, parseWebhook };
}
