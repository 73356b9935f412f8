CREATE TABLE receipts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The image. The attachments of the receipt's debts share its file.
  file_name text NOT NULL,
  mime_type text NOT NULL,
  size_bytes integer NOT NULL,
  storage_key uuid NOT NULL UNIQUE,
  items jsonb NOT NULL,
  total_minor bigint,
  currency text NOT NULL,
  -- Null once debts have been created from it. It is then deleted with the last of them.
  expires_at timestamptz
);
CREATE INDEX ON receipts (owner_id);
CREATE INDEX ON receipts (expires_at, owner_id) WHERE expires_at IS NOT NULL;

CREATE TRIGGER request_file_cleanup AFTER DELETE ON receipts
FOR EACH ROW EXECUTE FUNCTION request_file_cleanup();

ALTER TABLE debts ADD receipt_id uuid REFERENCES receipts ON DELETE SET NULL;
CREATE INDEX ON debts (receipt_id) WHERE receipt_id IS NOT NULL;
