CREATE TABLE debtors (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  -- The name without case or accents, so that search does not depend on the database's locale.
  search_name text NOT NULL,
  email text,
  phone text,
  contact_ref text,
  created_at timestamptz NOT NULL,
  -- A deleted debtor keeps its row, without addresses, because closed debts show the name.
  deleted_at timestamptz,
  UNIQUE (owner_id, id),
  CHECK (deleted_at IS NULL OR num_nonnulls(email, phone, contact_ref) = 0)
);
CREATE INDEX ON debtors (owner_id, search_name, id) WHERE deleted_at IS NULL;

CREATE TABLE series (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  debtor_id uuid NOT NULL,
  template jsonb NOT NULL,
  cadence text NOT NULL CHECK (cadence IN ('monthly', 'biweekly')),
  anchor_date date NOT NULL,
  due_offset_days integer NOT NULL,
  active boolean NOT NULL,
  next_cycle_index integer NOT NULL CHECK (next_cycle_index > 0),
  next_cycle_date date,
  -- The start of next_cycle_date in the lender's time zone.
  next_cycle_at timestamptz,
  created_at timestamptz NOT NULL,
  FOREIGN KEY (owner_id, debtor_id) REFERENCES debtors (owner_id, id) ON DELETE CASCADE,
  CHECK (active = (next_cycle_date IS NOT NULL) AND active = (next_cycle_at IS NOT NULL))
);
CREATE INDEX ON series (owner_id, created_at, id);
CREATE INDEX ON series (owner_id, debtor_id);
CREATE INDEX ON series (next_cycle_at, owner_id) WHERE next_cycle_at IS NOT NULL;

CREATE TABLE debts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  debtor_id uuid NOT NULL,
  parent_series_id uuid REFERENCES series ON DELETE SET NULL,
  title text NOT NULL,
  amount_minor bigint NOT NULL CHECK (amount_minor > 0),
  -- The sum of the debt's payments. Only a trigger on payments writes it.
  paid_minor bigint NOT NULL DEFAULT 0,
  outstanding_minor bigint NOT NULL
    GENERATED ALWAYS AS (amount_minor - paid_minor) STORED CHECK (outstanding_minor >= 0),
  currency text NOT NULL,
  start_date date NOT NULL,
  due_date date NOT NULL,
  recurrence text NOT NULL CHECK (recurrence IN ('none', 'monthly', 'biweekly')),
  notes text,
  status text NOT NULL CHECK (status IN ('scheduled', 'active', 'claimed', 'paid', 'cancelled')),
  -- The start of start_date in the lender's time zone.
  activates_at timestamptz,
  reminder_interval_days integer NOT NULL CHECK (reminder_interval_days IN (1, 3, 7, 14)),
  channels text[] NOT NULL CHECK (channels <> '{}' AND channels <@ '{email,sms}'),
  failed_channels text[] NOT NULL DEFAULT '{}',
  next_reminder_at timestamptz,
  -- The send from which next_reminder_at is counted. Null when something else determined it.
  interval_start_at timestamptz,
  last_manual_reminder_at timestamptz,
  view_token text NOT NULL UNIQUE,
  last_viewed_at timestamptz,
  last_view_push_at timestamptz,
  claimed_at timestamptz,
  claim_message text,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  FOREIGN KEY (owner_id, debtor_id) REFERENCES debtors (owner_id, id) ON DELETE CASCADE,
  CHECK ((status = 'scheduled') = (activates_at IS NOT NULL)),
  CHECK (status = 'active' OR next_reminder_at IS NULL),
  CHECK ((status = 'claimed') = (claimed_at IS NOT NULL))
);
CREATE INDEX ON debts (owner_id, created_at, id);
CREATE INDEX ON debts (owner_id, status, created_at, id);
CREATE INDEX ON debts (debtor_id, created_at, id);
CREATE INDEX ON debts (parent_series_id) WHERE parent_series_id IS NOT NULL;
CREATE INDEX ON debts (activates_at, owner_id) WHERE activates_at IS NOT NULL;
CREATE INDEX ON debts (next_reminder_at, owner_id) WHERE next_reminder_at IS NOT NULL;

CREATE TABLE audit_events (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  debt_id uuid NOT NULL REFERENCES debts ON DELETE CASCADE,
  -- Like the amount, the debtor is the one at the time of the event.
  debtor_id uuid NOT NULL,
  type text NOT NULL,
  actor text NOT NULL CHECK (actor IN ('lender', 'debtor', 'system')),
  at timestamptz NOT NULL,
  detail text,
  amount_minor bigint NOT NULL,
  currency text NOT NULL
);
CREATE INDEX ON audit_events (owner_id, at, id);
CREATE INDEX ON audit_events (owner_id, type, at, id);
CREATE INDEX ON audit_events (debt_id, at, id);

CREATE TABLE notifications (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  debt_id uuid NOT NULL REFERENCES debts ON DELETE CASCADE,
  type text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON notifications (owner_id, id);
CREATE INDEX ON notifications (debt_id);
