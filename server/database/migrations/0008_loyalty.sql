-- Up Migration

CREATE TABLE vouchers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  type text NOT NULL CHECK (type IN ('percent', 'fixed', 'freeDelivery')),
  value bigint NOT NULL CHECK (value >= 0),
  expires_at timestamptz NOT NULL,
  used_order_id uuid UNIQUE REFERENCES orders,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON vouchers (user_id);

CREATE TABLE loyalty_entries (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  order_id uuid REFERENCES orders,
  voucher_id uuid REFERENCES vouchers,
  points integer NOT NULL CHECK (points <> 0),
  reason text NOT NULL CHECK (reason IN ('earn', 'redeem', 'expire', 'adjust')),
  -- For an 'earn' entry: how many of its points are still unspent, and when they expire.
  remaining_points integer NOT NULL DEFAULT 0 CHECK (remaining_points >= 0),
  expires_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON loyalty_entries (user_id, id);
CREATE INDEX ON loyalty_entries (expires_at) WHERE remaining_points > 0;
CREATE UNIQUE INDEX loyalty_entries_one_earn_per_order ON loyalty_entries (order_id) WHERE reason = 'earn';
