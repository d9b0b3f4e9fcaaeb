-- Up Migration

CREATE TABLE payment_attempts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  order_id uuid NOT NULL REFERENCES orders,
  reference text NOT NULL UNIQUE,
  amount_kobo bigint NOT NULL CHECK (amount_kobo > 0),
  -- 'paid' paid for the order. 'surplus' had the wrong amount or came when it was not needed, and is refunded.
  -- 'mismatched' succeeded in another currency, or in the other of Paystack's test and live modes.
  status text NOT NULL CHECK (status IN ('pending', 'failed', 'paid', 'surplus', 'mismatched')),
  authorization_url text,
  -- Allowlisted fields of Paystack's result. Never card or customer data.
  raw_result jsonb,
  -- What the customer's bank took back and no refund accounts for. It settles a refund that fails later.
  unapplied_chargeback_kobo bigint NOT NULL DEFAULT 0 CHECK (unapplied_chargeback_kobo >= 0),
  verify_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON payment_attempts (order_id);
CREATE INDEX ON payment_attempts (verify_at) WHERE verify_at IS NOT NULL;
CREATE UNIQUE INDEX payment_attempts_one_paid_per_order ON payment_attempts (order_id) WHERE status = 'paid';

CREATE TABLE refunds (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  order_id uuid NOT NULL REFERENCES orders,
  -- Null for a cash order.
  payment_attempt_id uuid REFERENCES payment_attempts,
  cause text NOT NULL CHECK (
    cause IN ('cancellation', 'line_removal', 'surplus', 'failed_delivery', 'support', 'chargeback')
  ),
  amount_kobo bigint NOT NULL CHECK (amount_kobo > 0),
  -- Who pays for a refund after settlement. Null when it comes out of the customer's prepayment.
  bearer text CHECK (bearer IN ('vendor', 'platform')),
  status text NOT NULL CHECK (status IN ('queued', 'submitted', 'needs_attention', 'processed', 'failed')),
  -- Paystack's idempotency key. A retry after a failure gets a new one.
  reference text NOT NULL UNIQUE,
  paystack_refund_id text,
  bank_reference text,
  verify_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON refunds (order_id);
CREATE INDEX ON refunds (payment_attempt_id);
CREATE INDEX ON refunds (verify_at) WHERE verify_at IS NOT NULL;
CREATE UNIQUE INDEX refunds_one_per_surplus_attempt ON refunds (payment_attempt_id) WHERE cause = 'surplus';

CREATE TABLE disputes (
  -- Paystack's id.
  id text PRIMARY KEY,
  order_id uuid NOT NULL REFERENCES orders,
  -- 'accepted' is a chargeback: the customer's bank took money back.
  status text NOT NULL CHECK (status IN ('open', 'declined', 'accepted')),
  created_at timestamptz NOT NULL
);
CREATE INDEX ON disputes (order_id);
