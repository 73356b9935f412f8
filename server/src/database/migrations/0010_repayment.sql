ALTER TABLE users ADD payment_methods jsonb NOT NULL DEFAULT '[]';

ALTER TABLE debts
  ADD loan_date date,
  ADD reminders_paused boolean NOT NULL DEFAULT false,
  ADD claimed_amount_minor bigint,
  -- When the lender is alerted once more about an unanswered claim.
  ADD claim_alert_at timestamptz,
  -- The latest promise, and the first one, which alone postpones reminders.
  ADD promised_date date,
  ADD first_promised_date date,
  -- Null once the lender has dismissed the dispute. last_disputed_at remains, for the 24 h limit.
  ADD disputed_at timestamptz,
  ADD dispute_message text,
  ADD last_disputed_at timestamptz;
CREATE INDEX ON debts (claim_alert_at, owner_id) WHERE claim_alert_at IS NOT NULL;

CREATE TABLE payments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  debt_id uuid NOT NULL REFERENCES debts ON DELETE CASCADE,
  amount_minor bigint NOT NULL CHECK (amount_minor > 0),
  currency text NOT NULL,
  paid_date date NOT NULL,
  note text,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON payments (owner_id, created_at, id);
CREATE INDEX ON payments (debt_id, created_at, id);
CALL create_change_triggers('payments', 'mark_rows_changed(payment)');

CREATE FUNCTION update_paid_amount() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  UPDATE debts
  SET paid_minor = paid_minor + coalesce(NEW.amount_minor, -OLD.amount_minor)
  -- The owner is absent while an account deletion cascades.
  WHERE id = coalesce(NEW.debt_id, OLD.debt_id) AND owner_id IN (SELECT id FROM users);
  RETURN NULL;
END
$$;
CREATE TRIGGER update_paid_amount AFTER INSERT OR DELETE ON payments
FOR EACH ROW EXECUTE FUNCTION update_paid_amount();
