import { randomBytes } from "node:crypto";
import { sumBy } from "@kawo/domain";
import { ApiError } from "./ApiError.js";
import { calculateFeesKobo } from "./calculateFeesKobo.js";
import { createChargeWebhook, createDisputeWebhook, createRefundWebhook } from "./payloads.js";

const CHECKOUT_OUTCOMES = ["success", "failed", "abandoned"];
const REFUND_STATUSES = ["pending", "processing", "processed", "failed", "needs-attention"];

function sumRefundedKobo(refunds) {
  return sumBy(refunds, (refund) => (refund.status === "failed" ? 0 : refund.amount));
}

/** Holds one merchant's transactions and refunds in memory. `amount` and `fees` are kobo, as in Paystack's API. */
export function createMerchantAccount({ publishWebhook, refundDelayMs }) {
  const transactions = new Map();
  const refunds = new Map();
  const refundTimers = [];
  // Like Paystack's, ids exceed 32 bits. Starting from the clock keeps them unique across restarts.
  let nextId = Date.now();

  const listTransactions = () => [...transactions.values()];
  const listRefunds = () => [...refunds.values()];

  function getTransaction(reference) {
    const transaction = transactions.get(reference);
    if (!transaction) throw new ApiError(400, "transaction_not_found", "Transaction reference not found.");
    return transaction;
  }

  function createTransaction(fields) {
    if (transactions.has(fields.reference)) {
      throw new ApiError(400, "duplicate_reference", "Duplicate Transaction Reference");
    }
    const transaction = {
      ...fields,
      id: nextId++,
      accessCode: randomBytes(8).toString("hex"),
      // Paystack reports a checkout as abandoned until the customer acts on it.
      status: "abandoned",
      requestedAmount: fields.amount,
      domain: "test",
      channel: "card",
      fees: null,
      paidAt: null,
      createdAt: new Date().toISOString(),
    };
    transactions.set(transaction.reference, transaction);
    return transaction;
  }

  /** `overrides` replaces transaction fields: amount, requestedAmount, currency, domain, channel or fees. */
  async function completeCheckout(reference, outcome, overrides = {}) {
    if (!CHECKOUT_OUTCOMES.includes(outcome)) throw new Error(`Unknown checkout outcome: ${outcome}`);
    const transaction = getTransaction(reference);
    if (transaction.paidAt) throw new Error(`Transaction is already paid: ${reference}`);
    Object.assign(transaction, { status: outcome }, overrides);
    // Paystack sends no webhook for a failed or abandoned checkout.
    if (outcome !== "success") return;
    transaction.paidAt = new Date().toISOString();
    transaction.fees ??= calculateFeesKobo(transaction.amount);
    await publishWebhook(createChargeWebhook(transaction));
  }

  function getRefundableKobo(transaction) {
    const transactionRefunds = listRefunds().filter((refund) => refund.transactionReference === transaction.reference);
    return transaction.amount - sumRefundedKobo(transactionRefunds);
  }

  function updateReversalStatus(transaction) {
    transaction.status = getRefundableKobo(transaction) > 0 ? "success" : "reversed";
  }

  function assertRefundable(transaction, amount) {
    if (!transaction.paidAt) throw new ApiError(400, "invalid_params", "Cannot refund an unsuccessful transaction");
    if (transaction.status === "reversed") {
      throw new ApiError(400, "transaction_reversed", "Transaction has been fully reversed");
    }
    if (amount > getRefundableKobo(transaction)) {
      const message = "Total refund amount cannot exceed original transaction amount";
      throw new ApiError(400, "refund_amount_exceeds_transaction_amount", message);
    }
  }

  function createRefund({ transactionReference, reference, amount = getTransaction(transactionReference).amount }) {
    const transaction = getTransaction(transactionReference);
    // Paystack does not document the order of these checks. This order hides the 409, which is harder for a client.
    assertRefundable(transaction, amount);
    if (refunds.has(reference)) {
      throw new ApiError(409, undefined, `A refund with reference ${reference} already exists`);
    }

    const createdAt = new Date().toISOString();
    const refund = { id: nextId++, reference, transactionReference, amount, status: "pending", createdAt };
    refunds.set(reference, refund);
    updateReversalStatus(transaction);
    if (refundDelayMs !== undefined) {
      refundTimers.push(setTimeout(() => processPendingRefund(refund), refundDelayMs));
    }
    return refund;
  }

  async function processPendingRefund(refund) {
    if (refund.status === "pending") await settleRefund(refund.reference, "processed");
  }

  /** `reference` is the refund's own reference, not its transaction's. */
  async function settleRefund(reference, status) {
    if (!REFUND_STATUSES.includes(status)) throw new Error(`Unknown refund status: ${status}`);
    const refund = refunds.get(reference);
    if (!refund) throw new Error(`Unknown refund reference: ${reference}`);
    const transaction = getTransaction(refund.transactionReference);
    refund.status = status;
    refund.refundedAt = status === "processed" ? new Date().toISOString() : null;
    updateReversalStatus(transaction);
    await publishWebhook(createRefundWebhook(refund, transaction));
  }

  /** Opens the transaction's one dispute or, with a `resolution`, resolves it. An accepted one is paid as a refund. */
  async function reportDispute(transactionReference, options) {
    const transaction = getTransaction(transactionReference);
    const { resolution = null, amount = transaction.amount } = options;
    const createdAt = new Date().toISOString();
    transaction.dispute ??= { id: nextId++, createdAt };
    Object.assign(transaction.dispute, { resolution, amount });
    if (resolution?.endsWith("-accepted")) {
      const reference = `dispute-${transaction.dispute.id}`;
      refunds.set(reference, { id: nextId++, reference, transactionReference, amount, status: "processed", createdAt });
      updateReversalStatus(transaction);
    }
    await publishWebhook(createDisputeWebhook(transaction));
  }

  function getBalanceKobo() {
    const charges = listTransactions().filter((transaction) => transaction.paidAt);
    return sumBy(charges, (charge) => charge.amount - charge.fees) - sumRefundedKobo(listRefunds());
  }

  function reset() {
    transactions.clear();
    refunds.clear();
    for (const timer of refundTimers.splice(0)) clearTimeout(timer);
  }

  return {
    createTransaction,
    getTransaction,
    listTransactions,
    completeCheckout,
    createRefund,
    listRefunds,
    settleRefund,
    reportDispute,
    getBalanceKobo,
    reset,
  };
}
