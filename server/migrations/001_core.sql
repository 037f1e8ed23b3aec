-- Up Migration
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- For generated search columns. Gives the same result as normalizeSearchText in domain/.
CREATE FUNCTION normalize_search_text(value text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN lower(regexp_replace(normalize(value, NFD), '[\u0300-\u036f]', '', 'g'));

-- For instants inside json_build_object, which the driver's type parser does not see.
CREATE FUNCTION format_instant(value timestamptz) RETURNS text
LANGUAGE sql STABLE PARALLEL SAFE
RETURN to_char(value AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

CREATE TABLE district_settings (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  content jsonb NOT NULL,
  -- A copy that is read without decompressing the legal pages.
  features jsonb GENERATED ALWAYS AS (content -> 'features') STORED,
  version integer NOT NULL DEFAULT 1
);

INSERT INTO district_settings (content) VALUES ('{
  "name": "Budapest",
  "number": null,
  "contacts": {"address": null, "phone": null, "email": null, "web": null},
  "links": {"parking": null, "transitTicket": null, "vignette": null, "eAdministration": null,
            "appStore": null, "playStore": null},
  "features": {"ticketSales": true, "reports": true, "surveys": true, "transport": true,
               "weather": true, "rates": true},
  "minimumAppVersion": "1.0.0",
  "legalPages": {"privacy": "", "terms": "", "accessibility": ""}
}');

-- Public images. The checksum is the upload's SHA-256, so a repeated upload is stored once.
CREATE TABLE images (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  checksum bytea NOT NULL UNIQUE,
  full_content bytea NOT NULL,
  thumbnail_content bytea NOT NULL,
  created_at timestamptz(3) NOT NULL
);
ALTER TABLE images
  ALTER full_content SET STORAGE EXTERNAL,
  ALTER thumbnail_content SET STORAGE EXTERNAL;

-- One row per outside service whose most recent call failed.
CREATE TABLE gateway_failures (
  gateway text PRIMARY KEY,
  message text NOT NULL,
  first_failed_at timestamptz(3) NOT NULL,
  last_failed_at timestamptz(3) NOT NULL
);

-- Written every minute, so that the back office can tell when no worker is running.
CREATE TABLE worker_heartbeat (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  recorded_at timestamptz(3) NOT NULL
);
