-- The total size of the lender's files. A file that several rows share counts once.
ALTER TABLE users ADD stored_bytes bigint NOT NULL DEFAULT 0;

-- The number of attachments and receipts that refer to each file.
CREATE TABLE file_references (
  storage_key uuid PRIMARY KEY,
  reference_count integer NOT NULL
);

WITH files AS (
  SELECT owner_id, storage_key, max(size_bytes) AS size_bytes, count(*) AS reference_count
  FROM (
    SELECT owner_id, storage_key, size_bytes FROM attachments
    UNION ALL
    SELECT owner_id, storage_key, size_bytes FROM receipts
  ) AS referring_rows
  GROUP BY owner_id, storage_key
), inserted_references AS (
  INSERT INTO file_references SELECT storage_key, reference_count FROM files
)
UPDATE users SET stored_bytes = totals.size_bytes
FROM (SELECT owner_id, sum(size_bytes) AS size_bytes FROM files GROUP BY owner_id) AS totals
WHERE users.id = totals.owner_id;

CREATE FUNCTION add_file_reference() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  UPDATE file_references SET reference_count = reference_count + 1
  WHERE storage_key = NEW.storage_key;
  IF NOT FOUND THEN
    INSERT INTO file_references VALUES (NEW.storage_key, 1);
    UPDATE users SET stored_bytes = stored_bytes + NEW.size_bytes WHERE id = NEW.owner_id;
  END IF;
  RETURN NULL;
END
$$;

CREATE FUNCTION remove_file_reference() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM file_references WHERE storage_key = OLD.storage_key AND reference_count = 1;
  IF FOUND THEN
    UPDATE users SET stored_bytes = stored_bytes - OLD.size_bytes WHERE id = OLD.owner_id;
  ELSE
    UPDATE file_references SET reference_count = reference_count - 1
    WHERE storage_key = OLD.storage_key;
  END IF;
  RETURN NULL;
END
$$;

CREATE TRIGGER add_file_reference AFTER INSERT ON attachments
FOR EACH ROW EXECUTE FUNCTION add_file_reference();
CREATE TRIGGER add_file_reference AFTER INSERT ON receipts
FOR EACH ROW EXECUTE FUNCTION add_file_reference();

CREATE TRIGGER remove_file_reference AFTER DELETE ON attachments
FOR EACH ROW EXECUTE FUNCTION remove_file_reference();
CREATE TRIGGER remove_file_reference AFTER DELETE ON receipts
FOR EACH ROW EXECUTE FUNCTION remove_file_reference();
