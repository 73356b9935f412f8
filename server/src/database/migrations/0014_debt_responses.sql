-- A debt as the API returns it. As a view, it spares each request the building of this query.
-- A field from another table needs a trigger that marks the debt in record_changes.
CREATE VIEW debt_responses AS
SELECT
  debts.id, debts.owner_id, debtor_id, debtors.name AS debtor_name, title, amount_minor,
  outstanding_minor, currency, loan_date, start_date, due_date, recurrence, parent_series_id,
  receipt_id, notes, status, reminder_interval_days, channels, reminders_paused, failed_channels,
  next_reminder_at, last_manual_reminder_at,
  (SELECT deferral FROM deliveries WHERE debt_id = debts.id AND deferral IS NOT NULL LIMIT 1)
    AS reminder_deferral,
  view_token, last_viewed_at, claimed_at, claimed_amount_minor, claim_message, promised_date,
  disputed_at, dispute_message, debts.created_at, updated_at
FROM debts JOIN debtors ON debtors.id = debts.debtor_id;
