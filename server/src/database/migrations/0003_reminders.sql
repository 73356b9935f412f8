CREATE FUNCTION hash_address(address text) RETURNS bytea
LANGUAGE sql STABLE STRICT AS $$
  SELECT sha256(convert_to(address, 'UTF8'))
$$;

-- An address that a lender has sent to. It outlives debts and debtors, so an opt-out does too.
CREATE TABLE recipients (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  channel text NOT NULL CHECK (channel IN ('email', 'sms')),
  address_hash bytea NOT NULL,
  unsubscribe_token text NOT NULL UNIQUE,
  opted_out_at timestamptz,
  UNIQUE (owner_id, address_hash)
);

-- Separate from reminders, so that deleting a debt does not reset a daily limit.
CREATE TABLE daily_message_counts (
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  recipient_id uuid NOT NULL REFERENCES recipients ON DELETE CASCADE,
  local_date date NOT NULL,
  message_count integer NOT NULL,
  PRIMARY KEY (recipient_id, local_date)
);
CREATE INDEX ON daily_message_counts (owner_id, local_date);

-- A reminder that has yet to be sent on one channel.
CREATE TABLE deliveries (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  debt_id uuid NOT NULL REFERENCES debts ON DELETE CASCADE,
  debtor_id uuid NOT NULL,
  channel text NOT NULL CHECK (channel IN ('email', 'sms')),
  send_at timestamptz NOT NULL,
  -- The lender's own action, which does not wait for the send window.
  is_immediate boolean NOT NULL,
  is_retry boolean NOT NULL DEFAULT false,
  -- The daily limit that postponed it.
  deferral text CHECK (deferral IN ('address_limit', 'lender_limit', 'unverified_limit')),
  UNIQUE (debt_id, channel)
);
CREATE INDEX ON deliveries (owner_id, debtor_id, channel);
CREATE INDEX ON deliveries (send_at, owner_id);

-- One finished send attempt.
CREATE TABLE reminders (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  debt_id uuid NOT NULL REFERENCES debts ON DELETE CASCADE,
  recipient_id uuid NOT NULL,
  channel text NOT NULL CHECK (channel IN ('email', 'sms')),
  sent_at timestamptz NOT NULL,
  result text NOT NULL CHECK (result IN ('sent', 'failed')),
  provider_message_id text,
  error text
);
CREATE INDEX ON reminders (owner_id);
CREATE INDEX ON reminders (debt_id);
