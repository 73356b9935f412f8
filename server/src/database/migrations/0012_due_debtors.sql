-- The scheduler reads due deliveries and due reminders in pages, in these orders.
DROP INDEX deliveries_send_at_owner_id_idx;
CREATE INDEX ON deliveries (send_at, id);

DROP INDEX debts_next_reminder_at_owner_id_idx;
CREATE INDEX ON debts (next_reminder_at, owner_id, debtor_id) WHERE next_reminder_at IS NOT NULL;

-- A page spans lenders, so it finds its deliveries by debtor.
DROP INDEX deliveries_owner_id_debtor_id_channel_idx;
CREATE INDEX ON deliveries (owner_id, send_at);
CREATE INDEX ON deliveries (debtor_id, send_at, id);
