ALTER TABLE debts
  DROP CONSTRAINT debts_channels_check,
  ADD CHECK (channels <@ '{email,sms}' AND (channels <> '{}' OR reminders_paused)),
  DROP last_disputed_at,
  ADD reminder_tone text NOT NULL DEFAULT 'friendly',
  ADD reminder_message text,
  ADD min_due_alert_date date,
  ADD promise_alert_at timestamptz,
  ADD dispute_hold_until timestamptz,
  ADD acknowledged_at timestamptz,
  ADD unsent_answers jsonb NOT NULL DEFAULT '[]',
  ADD daily_action_counts jsonb,
  ADD recipient_version integer NOT NULL DEFAULT 0;

UPDATE series SET template = template || '{"reminderTone": "friendly", "reminderMessage": null}';

ALTER TABLE audit_events
  ADD reason text,
  ADD field_changes jsonb,
  -- The debt's recipient_version at the time. Null for an event from before this migration, whose
  -- author may have been the holder of a replaced address.
  ADD recipient_version integer;

ALTER TABLE payments ADD notice_at timestamptz;
CREATE INDEX ON payments (owner_id, notice_at) WHERE notice_at IS NOT NULL;
