-- Running sums of active and claimed debts. Only the triggers below write them.
CREATE TABLE lender_balances (
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  currency text NOT NULL,
  amount_minor bigint NOT NULL,
  PRIMARY KEY (owner_id, currency)
);

CREATE TABLE debtor_balances (
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  debtor_id uuid NOT NULL,
  currency text NOT NULL,
  amount_minor bigint NOT NULL,
  PRIMARY KEY (owner_id, debtor_id, currency)
);

CREATE FUNCTION add_to_balances(debt debts, delta_minor bigint) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  -- The owner is absent while an account deletion cascades.
  IF debt.status IN ('active', 'claimed') AND EXISTS (SELECT FROM users WHERE id = debt.owner_id) THEN
    INSERT INTO lender_balances VALUES (debt.owner_id, debt.currency, delta_minor)
    ON CONFLICT (owner_id, currency)
    DO UPDATE SET amount_minor = lender_balances.amount_minor + delta_minor;

    INSERT INTO debtor_balances VALUES (debt.owner_id, debt.debtor_id, debt.currency, delta_minor)
    ON CONFLICT (owner_id, debtor_id, currency)
    DO UPDATE SET amount_minor = debtor_balances.amount_minor + delta_minor;
  END IF;
END
$$;

CREATE FUNCTION update_balances() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP <> 'INSERT' THEN
    PERFORM add_to_balances(OLD, -OLD.outstanding_minor);
  END IF;
  IF TG_OP <> 'DELETE' THEN
    PERFORM add_to_balances(NEW, NEW.outstanding_minor);
  END IF;
  RETURN NULL;
END
$$;

CREATE TRIGGER update_balances_on_insert_or_delete AFTER INSERT OR DELETE ON debts
FOR EACH ROW EXECUTE FUNCTION update_balances();

CREATE TRIGGER update_balances_on_update AFTER UPDATE ON debts
FOR EACH ROW
WHEN (
  (OLD.status, OLD.debtor_id, OLD.currency, OLD.outstanding_minor)
  <> (NEW.status, NEW.debtor_id, NEW.currency, NEW.outstanding_minor)
)
EXECUTE FUNCTION update_balances();
