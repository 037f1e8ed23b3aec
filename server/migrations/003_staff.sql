-- Up Migration
CREATE TABLE staff_accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  display_name text NOT NULL,
  roles text[] NOT NULL,
  is_active boolean NOT NULL DEFAULT true,
  password_hash text,
  encrypted_totp_secret text,
  -- The time step of the last accepted TOTP code, so that no code is accepted twice.
  last_totp_step bigint NOT NULL DEFAULT 0,
  -- Set while the account waits for its owner to choose a password.
  setup_token_hash bytea UNIQUE,
  setup_expires_at timestamptz(3),
  last_sign_in_at timestamptz(3),
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz(3) NOT NULL
);

CREATE TABLE staff_sessions (
  token_hash bytea PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES staff_accounts ON DELETE CASCADE,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON staff_sessions (account_id);

CREATE TABLE staff_sign_in_attempts (
  key_hash bytea PRIMARY KEY,
  attempt_count integer NOT NULL,
  expires_at timestamptz(3) NOT NULL
);

-- The account's name is copied, so that renaming an account does not rewrite its history.
CREATE TABLE audit_entries (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  occurred_at timestamptz(3) NOT NULL,
  account_id uuid NOT NULL,
  account_name text NOT NULL,
  account_email text NOT NULL,
  route text NOT NULL,
  description text NOT NULL,
  record_id text NOT NULL DEFAULT '',
  record_label text NOT NULL DEFAULT '',
  details jsonb NOT NULL DEFAULT '{}',
  -- NULL while the request runs, and after a process died in the middle of it.
  status_code smallint,
  search_text text GENERATED ALWAYS AS (normalize_search_text(
    account_name || ' ' || account_email || ' ' || description || ' ' || record_label || ' ' || record_id
  )) STORED
);
CREATE INDEX ON audit_entries (occurred_at, id);
CREATE INDEX ON audit_entries USING gin (search_text gin_trgm_ops);

-- The Idempotency-Key of each recent creation, so that saving again after a lost response adds nothing.
CREATE TABLE staff_creation_keys (
  key_hash bytea PRIMARY KEY,
  expires_at timestamptz(3) NOT NULL
);
