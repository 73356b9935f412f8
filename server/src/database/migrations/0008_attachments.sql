-- A request to erase a stored file at run_at, unless a row refers to it by then.
CREATE TABLE file_cleanups (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  storage_key uuid NOT NULL,
  run_at timestamptz NOT NULL
);
CREATE INDEX ON file_cleanups (run_at, id);

-- As a trigger it also covers the cascades from debts and users.
CREATE FUNCTION request_file_cleanup() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
  cleanup_id bigint;
BEGIN
  INSERT INTO file_cleanups (storage_key, run_at) VALUES (OLD.storage_key, 'epoch')
  RETURNING id INTO cleanup_id;
  PERFORM graphile_worker.add_job('cleanUpFile', json_build_object('cleanupId', cleanup_id));
  RETURN NULL;
END
$$;

CREATE TABLE attachments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  debt_id uuid NOT NULL REFERENCES debts ON DELETE CASCADE,
  file_name text NOT NULL,
  mime_type text NOT NULL,
  size_bytes integer NOT NULL,
  -- Several rows can share one file.
  storage_key uuid NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON attachments (owner_id);
CREATE INDEX ON attachments (debt_id);
CREATE INDEX ON attachments (storage_key);

CREATE TRIGGER request_file_cleanup AFTER DELETE ON attachments
FOR EACH ROW EXECUTE FUNCTION request_file_cleanup();
CALL create_change_triggers('attachments', 'mark_rows_changed(attachment)');
