-- The search for debts also reads the names of deleted debtors.
DROP INDEX debtors_owner_id_search_name_id_idx;
CREATE INDEX ON debtors (owner_id, search_name, id);

-- With an index on id alone, PostgreSQL may read other lenders' rows to find a page.
DROP INDEX notifications_owner_id_id_idx;
ALTER TABLE notifications DROP CONSTRAINT notifications_pkey, ADD PRIMARY KEY (owner_id, id);

-- An opt-out finds its debtors by the hash of their address. The function depends only on the
-- database's encoding, which cannot change.
ALTER FUNCTION hash_address IMMUTABLE;
CREATE INDEX debtors_email_hash_idx ON debtors (hash_address(email), owner_id);
CREATE INDEX debtors_phone_hash_idx ON debtors (hash_address(phone), owner_id);
