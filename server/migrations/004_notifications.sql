-- Up Migration
CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  url text NOT NULL,
  deduplication_key text,
  is_read boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (user_id, deduplication_key)
);
CREATE INDEX ON notifications (user_id, created_at DESC, id DESC);
CREATE INDEX ON notifications USING brin (created_at);

-- A push token belongs to the session that last sent it, and ends with it.
CREATE TABLE push_devices (
  token text PRIMARY KEY,
  session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
  user_id uuid NOT NULL,
  platform text NOT NULL CHECK (platform IN ('ios', 'android'))
);
CREATE INDEX ON push_devices (user_id);

-- One row per message and device until it is sent. It has no foreign keys, so that a concurrent
-- sign-out cannot fail the transaction that adds it; the sweep drops rows whose device is gone.
CREATE TABLE push_deliveries (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  notification_id uuid NOT NULL,
  session_id uuid NOT NULL,
  is_broadcast boolean NOT NULL,
  due_at timestamptz(3) NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0
);
CREATE INDEX ON push_deliveries (is_broadcast, due_at, id);
