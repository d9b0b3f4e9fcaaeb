-- Up Migration

CREATE TABLE places (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- True for the rows that syncBundledPlaces owns; an import replaces all the others.
  is_bundled boolean NOT NULL,
  kind text NOT NULL CHECK (kind IN ('state', 'city', 'town', 'area', 'street', 'landmark')),
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  name text NOT NULL,
  aliases text[] NOT NULL,
  description text NOT NULL,
  -- Every prefix of every normalized word of the name and the aliases.
  terms text[] COLLATE "C" NOT NULL
);

-- Writes are rare and in bulk, and every search would have to scan a pending list.
CREATE INDEX places_terms_index ON places USING gin (terms) WITH (fastupdate = off);
CREATE INDEX places_bundled_terms_index ON places USING gin (terms) WITH (fastupdate = off) WHERE is_bundled;
CREATE INDEX places_bundled_point_index ON places USING gist (point(lng, lat)) WHERE is_bundled;
CREATE INDEX places_landmark_point_index ON places USING gist (point(lng, lat)) WHERE kind = 'landmark';

-- The distinct values of places.terms: the dictionary for typo correction.
CREATE TABLE place_terms (
  term text COLLATE "C" PRIMARY KEY
);

-- Street geometry for reverse geocoding, as open paths of (lng, lat) points.
CREATE TABLE place_street_paths (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  name text NOT NULL,
  path path NOT NULL,
  bounds box NOT NULL GENERATED ALWAYS AS (box(polygon(pclose(path)))) STORED
);

CREATE INDEX place_street_paths_bounds_index ON place_street_paths USING gist (bounds);
