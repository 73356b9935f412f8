-- The recognized tax, service and tip that total_minor includes in addition to the items.
ALTER TABLE receipts ADD charges_minor bigint NOT NULL DEFAULT 0;

-- A split receipt is deleted with the last attachment that shows its image. Deleting a debt deletes
-- its attachments, so this replaces delete_receipt_without_debts.
DROP FUNCTION delete_receipt_without_debts CASCADE;

CREATE FUNCTION delete_unattached_receipt() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM receipts
  WHERE storage_key = OLD.storage_key
    AND NOT EXISTS (SELECT FROM attachments WHERE storage_key = OLD.storage_key);
  RETURN NULL;
END
$$;

CREATE TRIGGER delete_unattached_receipt AFTER DELETE ON attachments
FOR EACH ROW EXECUTE FUNCTION delete_unattached_receipt();

DELETE FROM receipts
WHERE expires_at IS NULL
  AND NOT EXISTS (SELECT FROM attachments WHERE storage_key = receipts.storage_key);
