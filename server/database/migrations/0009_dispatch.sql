-- Up Migration

CREATE TABLE offers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  order_id uuid NOT NULL REFERENCES orders,
  rider_id uuid NOT NULL REFERENCES riders,
  status text NOT NULL CHECK (status IN ('open', 'accepted', 'declined', 'expired', 'withdrawn')),
  -- Each rider gets one offer per cycle. The next cycle starts when all have been tried.
  cycle integer NOT NULL,
  pay_kobo bigint NOT NULL,
  pickup_distance_meters integer NOT NULL,
  delivery_distance_meters integer NOT NULL,
  expires_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX offers_one_per_rider_and_cycle ON offers (order_id, cycle, rider_id);
CREATE UNIQUE INDEX offers_one_open_per_order ON offers (order_id) WHERE status = 'open';
CREATE UNIQUE INDEX offers_one_open_per_rider ON offers (rider_id) WHERE status = 'open';

-- The route, position and ETA of a placed order. A separate row, so that a position never waits for the order's lock.
-- The free space and the absence of an index on refresh_at let PostgreSQL update rows in place.
CREATE TABLE deliveries (
  order_id uuid PRIMARY KEY REFERENCES orders,
  -- Set only during a job. Positions from any other rider are ignored.
  tracked_rider_id uuid UNIQUE REFERENCES riders,
  -- Routes are { polyline, distanceMeters, durationSeconds, isApproximate }.
  delivery_route jsonb,
  rider_route jsonb,
  rider_leg text CHECK (rider_leg IN ('pickup', 'dropoff')),
  travelled_meters integer NOT NULL DEFAULT 0,
  lat double precision,
  lng double precision,
  heading real,
  -- The phone's time of the last job position. Until there is one, lat and lng hold the dispatch position.
  recorded_at timestamptz,
  -- The server's time of that position, or of the assignment.
  received_at timestamptz,
  eta_at timestamptz,
  eta_quality text CHECK (eta_quality IN ('road', 'approximate', 'stale')),
  rider_arrival_at timestamptz,
  predicted_travel_seconds integer,
  actual_travel_seconds integer,
  is_active boolean NOT NULL DEFAULT true,
  -- Rises with every change. A write or an event from an older revision is dropped.
  revision integer NOT NULL DEFAULT 0,
  refresh_at timestamptz NOT NULL
) WITH (fillfactor = 70);
CREATE INDEX deliveries_active ON deliveries (order_id) WHERE is_active;

CREATE TABLE rider_locations (
  rider_id uuid NOT NULL,
  order_id uuid NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  heading real,
  recorded_at timestamptz NOT NULL
);
CREATE INDEX ON rider_locations (order_id);
CREATE INDEX ON rider_locations USING brin (recorded_at);

-- One row for each direction of a masked call.
CREATE TABLE call_routes (
  caller_phone text NOT NULL,
  proxy_number text NOT NULL,
  callee_phone text NOT NULL,
  order_id uuid NOT NULL REFERENCES orders,
  PRIMARY KEY (caller_phone, proxy_number)
);
CREATE INDEX ON call_routes (order_id);
