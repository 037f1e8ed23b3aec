-- Up Migration
-- Both `sold` counters include the seats of pending orders, and change only under the event's lock.
CREATE TABLE events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  title text NOT NULL,
  description text NOT NULL,
  category text NOT NULL,
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) NOT NULL CHECK (ends_at > starts_at),
  place_id uuid NOT NULL REFERENCES places ON DELETE RESTRICT,
  image_id uuid REFERENCES images,
  image_alt text NOT NULL DEFAULT '',
  capacity integer,
  sold integer NOT NULL DEFAULT 0 CHECK (sold BETWEEN 0 AND coalesce(capacity, sold)),
  is_draft boolean NOT NULL DEFAULT false,
  is_cancelled boolean NOT NULL DEFAULT false,
  -- The starts_at for which the reminder was sent, so that a moved event gets another.
  reminded_starts_at timestamptz(3),
  version integer NOT NULL DEFAULT 1,
  search_text text GENERATED ALWAYS AS (normalize_search_text(title || ' ' || category)) STORED
);
CREATE INDEX ON events (starts_at, id);
CREATE INDEX ON events (starts_at, id) WHERE is_draft OR is_cancelled;
CREATE INDEX ON events (ends_at);
CREATE INDEX ON events (place_id);
CREATE INDEX ON events USING gin (search_text gin_trgm_ops);

CREATE TABLE ticket_types (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  sort_index integer NOT NULL,
  name text NOT NULL,
  price_huf integer NOT NULL CHECK (price_huf >= 0),
  capacity integer NOT NULL,
  sold integer NOT NULL DEFAULT 0 CHECK (sold BETWEEN 0 AND capacity)
);
CREATE INDEX ON ticket_types (event_id);
