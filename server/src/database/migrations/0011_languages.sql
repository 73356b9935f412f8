-- Null means the lender's language.
ALTER TABLE debtors ADD language text;

-- The debtor's language at the last message, for an opt-out page that outlives the debtor.
ALTER TABLE recipients ADD language text;
