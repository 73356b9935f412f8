-- The schemas in the domain package describe the columns of debts, series, payments and audit_events.
ALTER TABLE payments ADD claimed_at timestamptz;
DROP INDEX payments_debt_id_created_at_id_idx;
CREATE INDEX ON payments (debt_id, paid_date, created_at, id);

ALTER TABLE debts ADD sync_hold_until timestamptz;

ALTER TABLE series
  ADD latest_cycle_date date,
  ADD is_paused_by_downgrade boolean NOT NULL DEFAULT false;
UPDATE series SET
  due_offset_days = greatest(due_offset_days, 0),
  latest_cycle_date = greatest(
    anchor_date,
    (SELECT max(start_date) FROM debts WHERE parent_series_id = series.id)
  );
ALTER TABLE series ALTER latest_cycle_date SET NOT NULL;
