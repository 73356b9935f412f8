-- Set while the provider's latest verdict is that the address does not exist.
ALTER TABLE recipients ADD refused_at timestamptz;
CREATE TRIGGER mark_changed_on_refusal AFTER UPDATE OF refused_at ON recipients
FOR EACH ROW EXECUTE FUNCTION mark_debtors_of_recipient_changed();

ALTER TABLE payments ADD notice_retry jsonb;

-- An SMS whose delivery report is accepted at the URL that holds its token.
CREATE TABLE sms_reports (
  token_hash bytea PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  recipient_id uuid NOT NULL,
  deliveries jsonb NOT NULL,
  -- Null until the gateway reports.
  result text CHECK (result IN ('sent', 'refused', 'failed')),
  -- True from the report until a job has applied it.
  is_due boolean NOT NULL DEFAULT false,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sms_reports (owner_id);
CREATE INDEX ON sms_reports (owner_id) WHERE is_due;
CREATE INDEX ON sms_reports (expires_at);
