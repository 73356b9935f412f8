ALTER TABLE debtors
  ADD statement_token text NOT NULL UNIQUE DEFAULT replace(gen_random_uuid()::text, '-', ''),
  ADD statement_sent_channels text[] NOT NULL DEFAULT '{}';

ALTER TABLE payments
  ADD lump_sum_id uuid,
  ADD kind text NOT NULL DEFAULT 'money' CHECK (kind IN ('money', 'offset', 'write_off')),
  ADD received_amount_minor bigint,
  ADD received_currency text,
  ADD CHECK ((received_amount_minor IS NULL) = (received_currency IS NULL));
CREATE INDEX ON payments (lump_sum_id) WHERE lump_sum_id IS NOT NULL;

ALTER TABLE audit_events ADD payment_kind text, ADD group_id uuid;

ALTER TABLE debts ADD claim_total_minor bigint, ADD disclosed_at timestamptz, ADD closed_at timestamptz;
UPDATE debts SET
  disclosed_at = (
    SELECT min(at) FROM audit_events
    WHERE debt_id = debts.id AND debtor_id = debts.debtor_id AND type = 'reminder_sent'
  ),
  closed_at = (
    SELECT max(at) FROM audit_events WHERE debt_id = debts.id AND type IN ('paid', 'cancelled')
  );
