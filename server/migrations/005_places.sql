-- Up Migration
CREATE TABLE places (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  category text NOT NULL CHECK (category IN ('sight', 'food', 'shop', 'institution')),
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  -- True while the position comes from the address and staff have not corrected it.
  is_position_approximate boolean NOT NULL DEFAULT false,
  address text NOT NULL DEFAULT '',
  phone text,
  web text,
  hours json NOT NULL DEFAULT '[]',
  photo_ids uuid[] NOT NULL DEFAULT '{}',
  -- Such as node/123.
  osm_id text,
  -- The name and address under which an import first knew the place, whatever changes later.
  import_key text,
  -- The fields that staff have set by hand, which an import leaves alone.
  edited_fields text[] NOT NULL DEFAULT '{}',
  version integer NOT NULL DEFAULT 1,
  search_text text COLLATE "C"
    GENERATED ALWAYS AS (normalize_search_text(name || ' ' || address)) STORED
);
CREATE UNIQUE INDEX ON places (osm_id) WHERE osm_id IS NOT NULL;
-- The prefix keeps a page cursor short.
CREATE INDEX ON places (left(search_text, 60), id);

-- Staff cannot remove a place from an OpenStreetMap extract, so the next import skips these.
CREATE TABLE deleted_osm_places (osm_id text PRIMARY KEY);
