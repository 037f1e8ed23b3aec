-- Up Migration
-- The last good answers of the weather, rates and transport services, shared by all processes.
CREATE TABLE gateway_cache (
  key text PRIMARY KEY,
  content json,
  fetched_at timestamptz(3),
  -- No process calls the service for this key before then.
  refresh_at timestamptz(3) NOT NULL,
  is_refreshing boolean NOT NULL
);
