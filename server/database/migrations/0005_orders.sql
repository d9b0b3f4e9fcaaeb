-- Up Migration

CREATE TABLE orders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  number text NOT NULL UNIQUE,
  customer_id uuid NOT NULL REFERENCES users,
  vendor_id uuid NOT NULL REFERENCES vendors,
  rider_id uuid REFERENCES riders,
  -- { label, line, area, lat, lng, notes }. Null once the customer's data is deleted.
  address_snapshot jsonb,
  delivery_note text NOT NULL DEFAULT '',
  status text NOT NULL CHECK (
    status IN (
      'pending_payment', 'placed', 'accepted', 'preparing', 'ready', 'picked_up',
      'delivered', 'rejected', 'cancelled', 'failed_delivery'
    )
  ),
  status_reason text,

  subtotal_kobo bigint NOT NULL CHECK (subtotal_kobo >= 0),
  delivery_fee_kobo bigint NOT NULL CHECK (delivery_fee_kobo >= 0),
  service_fee_kobo bigint NOT NULL CHECK (service_fee_kobo >= 0),
  discount_kobo bigint NOT NULL CHECK (discount_kobo >= 0),
  total_kobo bigint NOT NULL CHECK (total_kobo >= 0),
  -- { source, type, value, label }: the terms that a recalculation reuses.
  discount jsonb,
  promotion_id uuid REFERENCES promotions,
  commission_percent integer NOT NULL,
  rider_pay_kobo bigint,

  payment_method text NOT NULL CHECK (payment_method IN ('online', 'cash')),
  payment_status text NOT NULL CHECK (
    payment_status IN ('pending', 'paid', 'failed', 'refunded', 'cash_due', 'cash_collected')
  ),
  paid_kobo bigint NOT NULL DEFAULT 0,
  refunded_kobo bigint NOT NULL DEFAULT 0,
  -- 'due' while support has to decide who is paid for an undelivered order.
  settlement_status text CHECK (settlement_status IN ('due', 'settled')),

  prep_minutes integer,
  delivery_code text NOT NULL CHECK (delivery_code ~ '^\d{4}$'),
  wrong_code_count integer NOT NULL DEFAULT 0,
  is_favourite boolean NOT NULL DEFAULT false,
  -- The kinds of delay for which a ticket has been opened.
  reported_stalls text[] NOT NULL DEFAULT '{}',

  -- When the system ends the order if it is still unpaid, unaccepted, or ready without a rider.
  deadline_at timestamptz,
  created_at timestamptz NOT NULL,
  placed_at timestamptz,
  accepted_at timestamptz,
  prep_deadline_at timestamptz,
  ready_at timestamptz,
  picked_up_at timestamptz,
  ended_at timestamptz,

  CONSTRAINT orders_total_formula CHECK (
    total_kobo = subtotal_kobo + delivery_fee_kobo + service_fee_kobo - discount_kobo
  ),
  CONSTRAINT orders_refunds_within_payment CHECK (refunded_kobo BETWEEN 0 AND paid_kobo),
  CONSTRAINT orders_rider_is_not_customer CHECK (rider_id <> customer_id),
  CONSTRAINT orders_ended_at_matches_status CHECK (
    (ended_at IS NOT NULL) = (status IN ('delivered', 'rejected', 'cancelled', 'failed_delivery'))
  )
);
CREATE INDEX ON orders (customer_id, ended_at, id);
CREATE INDEX ON orders (vendor_id, ended_at, id);
CREATE INDEX ON orders (rider_id, ended_at, id) WHERE rider_id IS NOT NULL;
CREATE INDEX ON orders (promotion_id, customer_id) INCLUDE (status) WHERE promotion_id IS NOT NULL;
CREATE INDEX ON orders (deadline_at) WHERE deadline_at IS NOT NULL;
CREATE INDEX orders_active ON orders (created_at, id) WHERE ended_at IS NULL;
CREATE INDEX orders_settlement_due ON orders (ended_at, id) WHERE settlement_status = 'due';
CREATE UNIQUE INDEX orders_one_active_job_per_rider ON orders (rider_id) WHERE ended_at IS NULL;

CREATE TABLE order_lines (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  order_id uuid NOT NULL REFERENCES orders,
  -- Not a foreign key: a line outlives its item.
  item_id uuid NOT NULL,
  name_snapshot text NOT NULL,
  unit_price_kobo bigint NOT NULL CHECK (unit_price_kobo >= 0),
  quantity integer NOT NULL CHECK (quantity > 0),
  -- [{ choiceId, name, priceKobo }]
  options jsonb NOT NULL,
  is_removed boolean NOT NULL DEFAULT false,
  sort_order integer NOT NULL
);
CREATE INDEX ON order_lines (order_id);

CREATE TABLE order_events (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  order_id uuid NOT NULL REFERENCES orders,
  -- The status that the order entered, or another change such as 'rider_assigned'.
  type text NOT NULL,
  actor_role text NOT NULL CHECK (actor_role IN ('customer', 'vendor', 'rider', 'support', 'system')),
  actor_id uuid REFERENCES users,
  note text,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON order_events (order_id);

CREATE TABLE reviews (
  order_id uuid PRIMARY KEY REFERENCES orders,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  vendor_id uuid NOT NULL REFERENCES vendors,
  customer_id uuid NOT NULL REFERENCES users,
  rating integer NOT NULL CHECK (rating BETWEEN 1 AND 5),
  comment text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON reviews (vendor_id, created_at, id);
CREATE INDEX ON reviews (customer_id);
