-- The source of GET /changes. Only the triggers below write it.

ALTER TABLE users
  -- Incrementing it locks the row until commit, so revisions become visible in order.
  ADD revision bigint NOT NULL DEFAULT 0,
  -- Part of every cursor. Replacing it makes the lender's devices reload everything.
  ADD revision_epoch uuid NOT NULL DEFAULT gen_random_uuid();

-- One row per record, with the revision of its latest change. The row outlives the record.
CREATE TABLE record_changes (
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  record_type text NOT NULL,
  record_id uuid NOT NULL,
  revision bigint NOT NULL,
  PRIMARY KEY (owner_id, record_type, record_id)
);
CREATE INDEX ON record_changes (owner_id, revision, record_id);

CREATE FUNCTION mark_changed(lender_id uuid, changed_type text, changed_ids uuid[]) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  WITH counter AS (
    UPDATE users SET revision = revision + 1 WHERE id = lender_id RETURNING revision
  )
  INSERT INTO record_changes
  SELECT DISTINCT lender_id, changed_type, changed_id, counter.revision
  FROM counter, unnest(changed_ids) AS changed_id
  ON CONFLICT (owner_id, record_type, record_id) DO UPDATE SET revision = excluded.revision;
END
$$;

-- Runs `function_call` after each statement that writes `table_name`, with the written rows in
-- changed_rows. PostgreSQL allows a transition table only on a trigger with a single event.
CREATE PROCEDURE create_change_triggers(table_name text, function_call text)
LANGUAGE plpgsql AS $$
DECLARE
  event text;
BEGIN
  FOREACH event IN ARRAY ARRAY['insert', 'update', 'delete'] LOOP
    EXECUTE format(
      'CREATE TRIGGER %I AFTER %s ON %I REFERENCING %s TABLE AS changed_rows EXECUTE FUNCTION %s',
      'mark_changed_on_' || event,
      event,
      table_name,
      CASE event WHEN 'delete' THEN 'OLD' ELSE 'NEW' END,
      function_call
    );
  END LOOP;
END
$$;

-- A record's own row.
CREATE FUNCTION mark_rows_changed() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM mark_changed(owner_id, TG_ARGV[0], array_agg(id)) FROM changed_rows GROUP BY owner_id;
  RETURN NULL;
END
$$;
CALL create_change_triggers('debtors', 'mark_rows_changed(debtor)');
CALL create_change_triggers('debts', 'mark_rows_changed(debt)');
CALL create_change_triggers('series', 'mark_rows_changed(series)');

-- A row that belongs to a debt. Clients reload the activity feed when a debt changes.
CREATE FUNCTION mark_parent_debts_changed() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM mark_changed(owner_id, 'debt', array_agg(debt_id)) FROM changed_rows GROUP BY owner_id;
  RETURN NULL;
END
$$;
CALL create_change_triggers('audit_events', 'mark_parent_debts_changed()');

-- A debt's reminderDeferral.
CREATE FUNCTION mark_deferred_debts_changed() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM mark_changed(owner_id, 'debt', array_agg(debt_id))
  FROM changed_rows WHERE deferral IS NOT NULL GROUP BY owner_id;
  RETURN NULL;
END
$$;
CALL create_change_triggers('deliveries', 'mark_deferred_debts_changed()');

-- A debt's debtorName.
CREATE FUNCTION mark_debts_of_debtor_changed() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM mark_changed(NEW.owner_id, 'debt', ARRAY(SELECT id FROM debts WHERE debtor_id = NEW.id));
  RETURN NULL;
END
$$;
CREATE TRIGGER mark_changed_on_rename AFTER UPDATE ON debtors
FOR EACH ROW WHEN (OLD.name <> NEW.name) EXECUTE FUNCTION mark_debts_of_debtor_changed();

-- A debtor's optedOutChannels.
CREATE FUNCTION mark_debtors_of_recipient_changed() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM mark_changed(NEW.owner_id, 'debtor', ARRAY(
    SELECT id FROM debtors
    WHERE owner_id = NEW.owner_id AND NEW.address_hash IN (hash_address(email), hash_address(phone))
  ));
  RETURN NULL;
END
$$;
CREATE TRIGGER mark_changed_on_opt_out AFTER UPDATE OF opted_out_at ON recipients
FOR EACH ROW EXECUTE FUNCTION mark_debtors_of_recipient_changed();
