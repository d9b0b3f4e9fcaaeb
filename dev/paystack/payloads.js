// Converts the fake's records to the JSON of Paystack's replies and webhooks.

const INTEGRATION_ID = 463433;
const MERCHANT_EMAIL = "payments@kawo.example";
const REFUND_DURATION_MS = 10 * 24 * 60 * 60 * 1000;

const GATEWAY_RESPONSES = {
  success: "Successful",
  reversed: "Successful",
  failed: "Declined",
  abandoned: "The transaction was not completed",
};

const CARD_AUTHORIZATION = {
  authorization_code: "AUTH_k7q2m9x4vd",
  bin: "408408",
  last4: "4081",
  exp_month: "12",
  exp_year: "2030",
  channel: "card",
  card_type: "visa",
  bank: "TEST BANK",
  country_code: "NG",
  brand: "visa",
  reusable: true,
  signature: "SIG_r5Tn8WbLq3ZcYh6JdXp1",
  account_name: "TEST CARDHOLDER",
};

function serializeCustomer(transaction) {
  return {
    id: 181873746,
    first_name: "Test",
    last_name: "Cardholder",
    email: transaction.email,
    customer_code: "CUS_3fw8n2ha6yd0k5s",
    phone: "08000000000",
    metadata: "",
    risk_action: "default",
    international_format_phone: "+2348000000000",
  };
}

export function serializeTransaction(transaction) {
  return {
    id: transaction.id,
    domain: transaction.domain,
    status: transaction.status,
    reference: transaction.reference,
    amount: transaction.amount,
    requested_amount: transaction.requestedAmount,
    currency: transaction.currency,
    fees: transaction.fees,
    channel: transaction.channel,
    gateway_response: GATEWAY_RESPONSES[transaction.status] ?? "Transaction in progress",
    metadata: transaction.metadata ?? "",
    authorization: transaction.status === "abandoned" ? {} : CARD_AUTHORIZATION,
    customer: serializeCustomer(transaction),
    ip_address: "203.0.113.24",
    paid_at: transaction.paidAt,
    paidAt: transaction.paidAt,
    created_at: transaction.createdAt,
    createdAt: transaction.createdAt,
    transaction_date: transaction.createdAt,
    connect: null,
    fees_breakdown: null,
    fees_split: null,
    log: null,
    message: null,
    order_id: null,
    plan: null,
    plan_object: {},
    pos_transaction_data: null,
    receipt_number: null,
    source: null,
    split: {},
    subaccount: {},
  };
}

function serializeCommonRefundFields(refund, transaction) {
  const note = `Refund for transaction ${transaction.reference}`;
  return {
    id: refund.id,
    reference: refund.reference,
    status: refund.status,
    amount: refund.amount,
    currency: transaction.currency,
    domain: transaction.domain,
    integration: INTEGRATION_ID,
    deducted_amount: refund.status === "processed" ? refund.amount : 0,
    customer_note: note,
    merchant_note: `${note} by ${MERCHANT_EMAIL}`,
    refunded_by: MERCHANT_EMAIL,
    expected_at: new Date(Date.parse(refund.createdAt) + REFUND_DURATION_MS).toISOString(),
    createdAt: refund.createdAt,
  };
}

/** The reply to `POST /refund`, where `transaction` is an object. */
export function serializeCreatedRefund(refund, transaction) {
  return {
    ...serializeCommonRefundFields(refund, transaction),
    transaction: { ...serializeTransaction(transaction), plan: {}, subaccount: { currency: null } },
    channel: null,
    fully_deducted: false,
    updatedAt: refund.createdAt,
  };
}

/** A refund as the GET routes return it, where `transaction` is an id. */
export function serializeRefund(refund, transaction) {
  return {
    ...serializeCommonRefundFields(refund, transaction),
    transaction: transaction.id,
    transaction_reference: transaction.reference,
    transaction_amount: transaction.amount,
    customer: serializeCustomer(transaction),
    refund_type: refund.amount === transaction.amount ? "Full" : "Partial",
    refund_channel: "processor",
    refunded_at: refund.refundedAt ?? null,
    fully_deducted: refund.status === "processed" ? 1 : 0,
    initiated_by: MERCHANT_EMAIL,
    reason: refund.status.toUpperCase(),
    collect_account_number: refund.status === "needs-attention",
    bank_reference: null,
    dispute: null,
    session_id: null,
    settlement: null,
  };
}

export function serializeDispute(transaction) {
  const { id, resolution, amount, createdAt } = transaction.dispute;
  return {
    id,
    status: resolution ? "resolved" : "awaiting-merchant-feedback",
    resolution,
    refund_amount: amount,
    currency: transaction.currency,
    domain: transaction.domain,
    category: "chargeback",
    transaction: {
      ...serializeTransaction(transaction),
      authorization: { ...CARD_AUTHORIZATION, receiver_bank: null, receiver_bank_account_number: null },
      metadata: { custom_fields: [] },
      plan: {},
    },
    customer: { ...serializeCustomer(transaction), metadata: {} },
    bin: CARD_AUTHORIZATION.bin,
    last4: CARD_AUTHORIZATION.last4,
    history: [],
    messages: [],
    createdAt,
    updatedAt: createdAt,
    attachments: null,
    dueAt: null,
    evidence: null,
    note: null,
    resolvedAt: null,
    transaction_reference: null,
  };
}

/** Omits `requested_amount`, as Paystack's webhooks may. */
export function createChargeWebhook(transaction) {
  const { requested_amount, ...data } = serializeTransaction(transaction);
  return { event: "charge.success", data };
}

export function createDisputeWebhook(transaction) {
  const event = transaction.dispute.resolution ? "charge.dispute.resolve" : "charge.dispute.create";
  return { event, data: serializeDispute(transaction) };
}

/** Like Paystack's, the event identifies the transaction but not the refund, and `amount` is a string. */
export function createRefundWebhook(refund, transaction) {
  const { first_name, last_name, email } = serializeCustomer(transaction);
  return {
    event: `refund.${refund.status}`,
    data: {
      status: refund.status,
      transaction_reference: transaction.reference,
      refund_reference: null,
      amount: String(refund.amount),
      currency: transaction.currency,
      customer: { first_name, last_name, email },
      integration: INTEGRATION_ID,
      domain: transaction.domain,
    },
  };
}
