-- Up Migration
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  provider text NOT NULL CHECK (provider IN ('google', 'apple')),
  subject text NOT NULL,
  display_name text NOT NULL,
  email text NOT NULL,
  topics text[] NOT NULL DEFAULT '{}',
  theme text NOT NULL DEFAULT 'system' CHECK (theme IN ('system', 'light', 'dark')),
  data_saver boolean NOT NULL DEFAULT false,
  -- Only the switches that the user has changed; domain/ holds the defaults.
  notification_preferences jsonb NOT NULL DEFAULT '{}',
  created_at timestamptz(3) NOT NULL,
  search_text text GENERATED ALWAYS AS (normalize_search_text(display_name || ' ' || email)) STORED,
  UNIQUE (provider, subject)
);
CREATE INDEX ON users USING gin (search_text gin_trgm_ops);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  access_token_hash bytea NOT NULL UNIQUE,
  access_expires_at timestamptz(3) NOT NULL,
  refresh_token_hash bytea NOT NULL UNIQUE,
  -- The replaced refresh token repeats its answer until the client is known to have received it.
  previous_refresh_token_hash bytea UNIQUE,
  rotation_salt text,
  rotation_acknowledged_at timestamptz(3),
  expires_at timestamptz(3) NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (expires_at);

CREATE TABLE used_nonces (
  nonce_hash text PRIMARY KEY,
  expires_at timestamptz(3) NOT NULL
);

-- Apple refresh tokens, encrypted. Sign-in claims a grant by its nonce; deletion sets revoke_at.
CREATE TABLE provider_grants (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid REFERENCES users ON DELETE SET NULL,
  provider text NOT NULL,
  client_id text NOT NULL,
  encrypted_refresh_token text NOT NULL,
  nonce_hash text NOT NULL,
  revoke_at timestamptz(3),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON provider_grants (user_id);
