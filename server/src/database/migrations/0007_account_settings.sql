ALTER TABLE users
  ADD push_token text,
  -- The types that are off, so that a new type is on by default.
  ADD disabled_notification_types text[] NOT NULL DEFAULT '{}';

CREATE TABLE identities (
  provider text NOT NULL CHECK (provider IN ('google', 'facebook')),
  subject text NOT NULL,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (provider, subject)
);
CREATE INDEX ON identities (owner_id);

CREATE TABLE email_codes (
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  purpose text NOT NULL CHECK (purpose IN ('verify_email', 'reset_password')),
  email text NOT NULL,
  -- Null until the send job generates the code, so that the code itself is never stored.
  code_hash bytea,
  -- Null once the email has been sent.
  send_at timestamptz,
  expires_at timestamptz NOT NULL,
  attempt_count integer NOT NULL,
  PRIMARY KEY (owner_id, purpose)
);
CREATE INDEX ON email_codes (send_at, owner_id) WHERE send_at IS NOT NULL;

-- Counters have no owner, because an email without an account must be limited in the same way.
CREATE TABLE rate_limit_counters (
  key_hash bytea PRIMARY KEY,
  request_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);
