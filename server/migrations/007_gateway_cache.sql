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

-- The requests that all processes have sent to the transport service in the latest minute.
CREATE UNLOGGED TABLE transport_request_count (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  minute timestamptz(3) NOT NULL,
  request_count integer NOT NULL
);
