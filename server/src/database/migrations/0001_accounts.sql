CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  auth_uid text NOT NULL DEFAULT gen_random_uuid(),
  email text UNIQUE,
  email_verified_at timestamptz,
  password_hash text,
  display_name text NOT NULL,
  home_currency text NOT NULL,
  time_zone text NOT NULL,
  locale text NOT NULL,
  plan text NOT NULL DEFAULT 'free' CHECK (plan IN ('free', 'pro')),
  created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (owner_id);

CREATE TABLE idempotency_records (
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  key text NOT NULL,
  request_hash bytea NOT NULL,
  record_id uuid,
  PRIMARY KEY (owner_id, key)
);
