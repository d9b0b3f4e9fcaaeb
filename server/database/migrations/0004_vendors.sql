-- Up Migration

-- Lower case, without accents or apostrophes, and with one space for any other punctuation.
CREATE FUNCTION to_search_text(input text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN regexp_replace(replace(lower(unaccent('unaccent', input)), '''', ''), '[^a-z0-9]+', ' ', 'g');

CREATE TABLE photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  vendor_id uuid NOT NULL,
  list_image bytea NOT NULL,
  detail_image bytea NOT NULL,
  -- Null while an item or a logo uses the photo, as of the last run of deleteUnusedPhotos.
  unused_since timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON photos (vendor_id);

CREATE TABLE vendors (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL UNIQUE REFERENCES users,
  name text NOT NULL,
  search_text text GENERATED ALWAYS AS (to_search_text(name)) STORED,
  category text NOT NULL CHECK (category IN ('restaurant', 'supermarket', 'pharmacy', 'store')),
  address_line text NOT NULL,
  area text NOT NULL,
  lat double precision,
  lng double precision,
  phone text,
  cac_number text NOT NULL,
  licence_number text,
  -- { bankName, accountNumber, accountName }
  bank_account jsonb,
  logo_id uuid REFERENCES photos,
  logo_url text GENERATED ALWAYS AS ('/photos/' || logo_id::text) STORED,
  prep_minutes integer NOT NULL DEFAULT 20,
  rating_sum integer NOT NULL DEFAULT 0,
  rating_count integer NOT NULL DEFAULT 0,
  rating double precision GENERATED ALWAYS AS (round(rating_sum::numeric / nullif(rating_count, 0), 1)) STORED,
  -- False while the "closed now" switch is on.
  is_open_override boolean NOT NULL DEFAULT true,
  consecutive_timeout_count integer NOT NULL DEFAULT 0,
  status text NOT NULL CHECK (status IN ('pending', 'active', 'suspended', 'rejected', 'closed')),
  status_reason text,
  created_at timestamptz NOT NULL,
  CHECK (status = 'closed' OR (lat IS NOT NULL AND lng IS NOT NULL))
);

ALTER TABLE photos ADD FOREIGN KEY (vendor_id) REFERENCES vendors;

-- The approved vendor that the user owns or works for.
ALTER TABLE users
  ADD COLUMN vendor_id uuid REFERENCES vendors,
  ADD CONSTRAINT users_vendor_role_has_vendor CHECK ((vendor_id IS NOT NULL) = ('vendor' = ANY (roles)));
CREATE INDEX ON users (vendor_id) WHERE vendor_id IS NOT NULL;

CREATE TABLE opening_hours (
  vendor_id uuid NOT NULL REFERENCES vendors,
  weekday integer NOT NULL CHECK (weekday BETWEEN 0 AND 6),
  opens time NOT NULL,
  closes time NOT NULL,
  PRIMARY KEY (vendor_id, weekday)
);

CREATE FUNCTION get_bounding_box(geojson jsonb) RETURNS box LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN (
  SELECT box(point(min(vertex[0]::float), min(vertex[1]::float)), point(max(vertex[0]::float), max(vertex[1]::float)))
  FROM jsonb_array_elements(geojson -> 'coordinates' -> 0) AS vertex
);

CREATE TABLE zones (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  vendor_id uuid NOT NULL REFERENCES vendors,
  name text NOT NULL,
  polygon jsonb NOT NULL,
  bounding_box box GENERATED ALWAYS AS (get_bounding_box(polygon)) STORED,
  delivery_fee_kobo bigint NOT NULL CHECK (delivery_fee_kobo >= 0),
  min_order_kobo bigint NOT NULL CHECK (min_order_kobo >= 0)
);
CREATE INDEX ON zones (vendor_id);
CREATE INDEX ON zones USING gist (bounding_box) INCLUDE (vendor_id);

CREATE TABLE menu_sections (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  vendor_id uuid NOT NULL REFERENCES vendors,
  name text NOT NULL,
  sort_order integer NOT NULL,
  UNIQUE (vendor_id, id)
);

CREATE TABLE items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  vendor_id uuid NOT NULL,
  section_id uuid NOT NULL,
  name text NOT NULL,
  description text NOT NULL DEFAULT '',
  search_text text GENERATED ALWAYS AS (to_search_text(name)) STORED,
  price_kobo bigint NOT NULL CHECK (price_kobo > 0),
  photo_id uuid REFERENCES photos,
  photo_url text GENERATED ALWAYS AS ('/photos/' || photo_id::text) STORED,
  in_stock boolean NOT NULL DEFAULT true,
  -- [{ id, name, minCount, maxCount, choices: [{ id, name, priceKobo }] }]
  options jsonb NOT NULL DEFAULT '[]',
  sort_order integer NOT NULL,
  FOREIGN KEY (vendor_id, section_id) REFERENCES menu_sections (vendor_id, id) ON DELETE CASCADE
);
CREATE INDEX ON items (section_id, sort_order, id);
CREATE INDEX ON items (vendor_id, search_text);
CREATE INDEX ON items (photo_id) WHERE photo_id IS NOT NULL;

CREATE TABLE promotions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  vendor_id uuid NOT NULL REFERENCES vendors,
  -- Null for a promotion that applies automatically.
  code text CHECK (code = upper(code)),
  type text NOT NULL CHECK (type IN ('percent', 'fixed', 'freeDelivery')),
  value bigint NOT NULL CHECK (value >= 0),
  min_subtotal_kobo bigint NOT NULL DEFAULT 0,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz,
  active boolean NOT NULL DEFAULT true,
  max_use_count integer,
  max_uses_per_customer integer,
  created_at timestamptz NOT NULL,
  CHECK (type <> 'percent' OR value <= 100)
);
CREATE INDEX ON promotions (vendor_id);
