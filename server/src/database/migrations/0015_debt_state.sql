-- A row of debts holds the whole Debt record, as the rules in the domain package return it.
DROP VIEW debt_responses;
DROP FUNCTION update_paid_amount CASCADE;

ALTER TABLE debts ALTER outstanding_minor DROP EXPRESSION;
ALTER TABLE debts
  DROP paid_minor,
  ADD CHECK (outstanding_minor <= amount_minor),
  ADD deliveries jsonb NOT NULL DEFAULT '[]',
  ADD reminder_deferral text,
  ADD sent_channels text[] NOT NULL DEFAULT '{}',
  -- The result of getAdvanceTime: when the debt starts, or its next reminder or alert is due.
  ADD advance_at timestamptz,
  -- The earliest sendAt in deliveries.
  ADD next_delivery_at timestamptz;

CREATE FUNCTION format_instant(instant timestamptz) RETURNS text LANGUAGE sql STABLE STRICT AS $$
  SELECT to_char(instant AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
$$;

UPDATE debts SET
  advance_at = least(activates_at, next_reminder_at, claim_alert_at),
  sent_channels = ARRAY(
    SELECT DISTINCT reminders.channel
    FROM reminders JOIN recipients ON recipients.id = recipient_id
    WHERE debt_id = debts.id AND result = 'sent'
      AND address_hash IN (hash_address(debtors.email), hash_address(debtors.phone))
    ORDER BY 1
  )
FROM debtors WHERE debtors.id = debtor_id;

UPDATE debts SET
  deliveries = queued.items, reminder_deferral = queued.deferral, next_delivery_at = queued.send_at
FROM (
  SELECT debt_id, min(deferral) AS deferral, min(send_at) AS send_at, jsonb_agg(jsonb_build_object(
    'channel', channel,
    'queuedAt', format_instant(least(send_at, interval_start_at)),
    'sendAt', format_instant(send_at),
    'isImmediate', is_immediate,
    'isRetry', is_retry,
    'deferral', deferral
  ) ORDER BY channel) AS items
  FROM deliveries JOIN debts ON debts.id = debt_id
  WHERE status = 'active' AND channel = ANY (channels) AND debts.debtor_id = deliveries.debtor_id
  GROUP BY debt_id
) AS queued
WHERE id = queued.debt_id;

DROP TABLE deliveries;
DROP FUNCTION mark_deferred_debts_changed, format_instant;

ALTER TABLE debts
  DROP activates_at,
  ADD CHECK (status <> 'scheduled' OR advance_at IS NOT NULL),
  ADD CHECK (status = 'active' OR deliveries = '[]');

DROP INDEX debts_next_reminder_at_owner_id_debtor_id_idx, debts_claim_alert_at_owner_id_idx;
CREATE INDEX ON debts (advance_at, owner_id) WHERE advance_at IS NOT NULL;
CREATE INDEX ON debts (owner_id, advance_at) WHERE advance_at IS NOT NULL;
CREATE INDEX ON debts (owner_id, next_delivery_at) WHERE next_delivery_at IS NOT NULL;

CREATE FUNCTION delete_receipt_without_debts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM receipts
  WHERE id = OLD.receipt_id AND NOT EXISTS (SELECT FROM debts WHERE receipt_id = OLD.receipt_id);
  RETURN NULL;
END $$;

CREATE TRIGGER delete_receipt_without_debts AFTER DELETE ON debts
FOR EACH ROW WHEN (OLD.receipt_id IS NOT NULL) EXECUTE FUNCTION delete_receipt_without_debts();

-- No worker runs these tasks. Their work is still due in debts, so it is enqueued again.
SELECT graphile_worker.force_unlock_workers(array_agg(locked_by))
FROM graphile_worker.jobs WHERE task_identifier IN ('remindDueDebtors', 'sendReminders');
SELECT graphile_worker.complete_jobs(array_agg(id))
FROM graphile_worker.jobs WHERE task_identifier IN ('remindDueDebtors', 'sendReminders');
