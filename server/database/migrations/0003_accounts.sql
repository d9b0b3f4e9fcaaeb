-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  auth_id text UNIQUE,
  email text,
  name text NOT NULL,
  phone text CHECK (phone ~ '^\+234\d{10}$'),
  roles text[] NOT NULL DEFAULT '{customer}' CHECK (roles <@ '{customer,vendor,rider,support}'),
  active_role text NOT NULL DEFAULT 'customer',
  is_cash_disabled boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  deletion_requested_at timestamptz,
  -- When support was told that an open order, refund or balance delays the user's deletion.
  deletion_delayed_at timestamptz,
  deleted_at timestamptz,
  CHECK (active_role = ANY (roles))
);
CREATE INDEX ON users (email);
CREATE INDEX ON users (phone);
CREATE INDEX users_support_agents ON users (id) WHERE 'support' = ANY (roles);
CREATE INDEX ON users (deletion_requested_at) WHERE deletion_requested_at IS NOT NULL AND deleted_at IS NULL;

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  token_hash text NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (expires_at);

CREATE TABLE idempotency_keys (
  user_id uuid NOT NULL REFERENCES users,
  key text NOT NULL,
  request_hash text NOT NULL,
  resource_id uuid,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, key)
);
CREATE INDEX ON idempotency_keys (created_at);

CREATE TABLE addresses (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  label text NOT NULL,
  line text NOT NULL,
  area text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  notes text NOT NULL DEFAULT '',
  is_default boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON addresses (user_id);
CREATE UNIQUE INDEX addresses_one_default_per_user ON addresses (user_id) WHERE is_default;

CREATE TABLE riders (
  user_id uuid PRIMARY KEY REFERENCES users,
  vehicle text NOT NULL CHECK (vehicle IN ('bike', 'car')),
  plate_number text NOT NULL,
  licence_number text NOT NULL,
  -- { bankName, accountNumber, accountName }
  bank_account jsonb,
  status text NOT NULL CHECK (status IN ('pending', 'active', 'suspended', 'rejected', 'closed')),
  status_reason text,
  online boolean NOT NULL DEFAULT false,
  -- The one fix that dispatch ranks an online rider by.
  lat double precision,
  lng double precision,
  -- The server process that holds the rider's socket keeps this in the future.
  connected_until timestamptz,
  consecutive_expiry_count integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  CONSTRAINT riders_position_only_while_online CHECK (online = (lat IS NOT NULL AND lng IS NOT NULL))
);
CREATE INDEX riders_online ON riders (user_id) WHERE online;
