-- Up Migration
-- Metres on a plane that is true to scale at Budapest's latitude.
CREATE FUNCTION project_position(lat float8, lon float8) RETURNS point
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN point(lon * 75344, lat * 111181);

CREATE TABLE report_counters (
  year integer PRIMARY KEY,
  last_number integer NOT NULL
);

CREATE TABLE reports (
  id uuid PRIMARY KEY,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  reference_number text NOT NULL UNIQUE,
  category text NOT NULL CHECK (category IN ('road', 'lighting', 'waste', 'greenery', 'other')),
  description text NOT NULL,
  lat float8 NOT NULL,
  lon float8 NOT NULL,
  address text,
  photo_count smallint NOT NULL DEFAULT 0,
  status text NOT NULL DEFAULT 'submitted'
    CHECK (status IN ('submitted', 'accepted', 'in_progress', 'resolved', 'rejected')),
  -- The reporter has said that the fault is still there, and staff have not closed it since.
  is_reopened boolean NOT NULL DEFAULT false,
  assignee_id uuid REFERENCES staff_accounts ON DELETE SET NULL,
  -- A duplicate mirrors the status of this report, which is never a duplicate itself.
  merged_into_id uuid REFERENCES reports CHECK (merged_into_id <> id),
  created_at timestamptz(3) NOT NULL,
  closed_at timestamptz(3),
  search_text text GENERATED ALWAYS AS (
    normalize_search_text(reference_number || ' ' || description || ' ' || coalesce(address, ''))
  ) STORED,
  CHECK ((closed_at IS NOT NULL) = (status IN ('resolved', 'rejected')))
);
CREATE INDEX ON reports (created_at, id);
CREATE INDEX ON reports (user_id, created_at, id);
CREATE INDEX ON reports (status, created_at, id);
CREATE INDEX ON reports (category, created_at, id);
CREATE INDEX ON reports (assignee_id, created_at, id);
CREATE INDEX ON reports (merged_into_id) WHERE merged_into_id IS NOT NULL;
CREATE INDEX ON reports USING gin (search_text gin_trgm_ops);
CREATE INDEX reports_queue ON reports (created_at, id)
  WHERE closed_at IS NULL AND merged_into_id IS NULL;
CREATE INDEX reports_nearby ON reports USING gist (project_position(lat, lon))
  WHERE closed_at IS NULL AND merged_into_id IS NULL;
CREATE INDEX reports_resolution ON reports (closed_at) INCLUDE (category, created_at)
  WHERE status = 'resolved' AND merged_into_id IS NULL;
CREATE INDEX reports_photo_retention ON reports (closed_at) WHERE photo_count > 0;

CREATE TABLE report_photos (
  report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
  photo_index smallint NOT NULL,
  content bytea NOT NULL,
  PRIMARY KEY (report_id, photo_index)
);
ALTER TABLE report_photos ALTER content SET STORAGE EXTERNAL;

CREATE TABLE report_status_entries (
  id bigint GENERATED ALWAYS AS IDENTITY,
  report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
  status text NOT NULL,
  note text,
  author_name text,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (report_id, id)
);

CREATE TABLE report_internal_notes (
  id bigint GENERATED ALWAYS AS IDENTITY,
  report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
  text text NOT NULL,
  author_name text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (report_id, id)
);

CREATE TABLE report_followers (
  report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (report_id, user_id)
);
CREATE INDEX ON report_followers (user_id);

CREATE TABLE report_replies (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  title text NOT NULL,
  text text NOT NULL,
  version integer NOT NULL DEFAULT 1
);
