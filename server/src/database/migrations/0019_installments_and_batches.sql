ALTER TABLE debts
  ADD installment_plan jsonb,
  ADD plan_version integer NOT NULL DEFAULT 0,
  ADD paid_before_plan_minor bigint NOT NULL DEFAULT 0,
  ADD last_reminder_date date,
  ADD batch_id uuid,
  ADD group_title text;
CREATE INDEX ON debts (batch_id) WHERE batch_id IS NOT NULL;

ALTER TABLE payments ADD plan_version integer NOT NULL DEFAULT 0;
