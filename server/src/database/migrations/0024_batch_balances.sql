-- A row-level trigger updates the lender's balance once per inserted debt, and each update scans
-- the row versions of the previous ones, so the cost of a batch is quadratic.
CREATE FUNCTION add_inserted_debts_to_balances() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO lender_balances
  SELECT owner_id, currency, sum(outstanding_minor) FROM inserted_debts
  WHERE status IN ('active', 'claimed')
  GROUP BY owner_id, currency
  ON CONFLICT (owner_id, currency)
  DO UPDATE SET amount_minor = lender_balances.amount_minor + excluded.amount_minor;

  INSERT INTO debtor_balances
  SELECT owner_id, debtor_id, currency, sum(outstanding_minor) FROM inserted_debts
  WHERE status IN ('active', 'claimed')
  GROUP BY owner_id, debtor_id, currency
  ON CONFLICT (owner_id, debtor_id, currency)
  DO UPDATE SET amount_minor = debtor_balances.amount_minor + excluded.amount_minor;

  RETURN NULL;
END
$$;

DROP TRIGGER update_balances_on_insert_or_delete ON debts;

CREATE TRIGGER update_balances_on_insert AFTER INSERT ON debts
REFERENCING NEW TABLE AS inserted_debts
FOR EACH STATEMENT EXECUTE FUNCTION add_inserted_debts_to_balances();

CREATE TRIGGER update_balances_on_delete AFTER DELETE ON debts
FOR EACH ROW EXECUTE FUNCTION update_balances();
