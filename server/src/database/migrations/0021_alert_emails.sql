ALTER TABLE users ADD alert_emails_enabled boolean NOT NULL DEFAULT true;

-- When the alert is emailed. Null once a device has fetched it, or its email has been handled.
ALTER TABLE notifications ADD email_at timestamptz;
CREATE INDEX ON notifications (owner_id, email_at) WHERE email_at IS NOT NULL;
