import type { Changes, Debt, Payment } from '@dueleaf/domain';

import { enqueueReminderJobs } from './enqueueReminderJobs';
import { insertAuditEvents } from './repositories/activityRepository';
import { buildDebtorRow, markDebtorDeleted } from './repositories/debtorRepository';
import { buildDebtRows } from './repositories/debtRepository';
import { buildSeriesRows } from './repositories/seriesRepository';
import type { LenderTransaction } from '../../database/lenderTransaction';
import { rehashRecipientsOfDebtors } from '../../database/rehashRecipients';
import type { Tables } from '../../database/tables';
import { deleteRows, insertRows, updateRows } from '../../database/writeRows';
import { notifyLender } from '../notifications/notifyLender';

/** Stores the result of a rule. An empty list runs no statement. Foreign keys determine the order. */
export async function saveChanges(transaction: LenderTransaction, changes: Changes): Promise<void> {
  const { ownerId, timeZone } = transaction;
  const { newDebtors = [], updatedDebtors = [], deletedDebtorIds = [] } = changes;
  const { newSeries = [], updatedSeries = [], deletedSeriesIds = [] } = changes;
  const { newDebts = [], updatedDebts = [], deletedDebtIds = [] } = changes;
  const { newPayments = [], updatedPayments = [], deletedPaymentIds = [] } = changes;
  const { events = [], alerts = [] } = changes;
  const buildPaymentRow = (payment: Payment): Tables['payments'] => ({ ...payment, ownerId });

  await insertRows(transaction, 'debtors', newDebtors.map(buildDebtorRow));
  await updateRows(transaction, 'debtors', updatedDebtors.map(buildDebtorRow));
  await rehashRecipientsOfDebtors(transaction, [...newDebtors, ...updatedDebtors]);
  await insertRows(transaction, 'series', buildSeriesRows(newSeries, timeZone));
  await updateRows(transaction, 'series', buildSeriesRows(updatedSeries, timeZone));
  await insertRows(transaction, 'debts', buildDebtRows(newDebts, timeZone));
  await updateRows(transaction, 'debts', buildDebtRows(updatedDebts, timeZone));
  await insertRows(transaction, 'payments', newPayments.map(buildPaymentRow));
  await updateRows(transaction, 'payments', updatedPayments.map(buildPaymentRow));
  await insertAuditEvents(transaction, events);

  await deleteRows(transaction, 'payments', deletedPaymentIds);
  await deleteRows(transaction, 'debts', deletedDebtIds);
  await deleteRows(transaction, 'series', deletedSeriesIds);
  for (const debtorId of deletedDebtorIds) {
    await markDebtorDeleted(transaction, debtorId);
  }

  for (const alert of alerts) {
    await notifyLender(transaction, alert);
  }
  const deliveries = [...newDebts, ...updatedDebts].flatMap((debt) => debt.deliveries);
  await enqueueReminderJobs(transaction, deliveries);
}

/** Stores the result of a rule, and returns the new state of `debt`. */
export async function saveDebtChanges(
  transaction: LenderTransaction,
  debt: Debt,
  changes: Changes,
): Promise<Debt> {
  await saveChanges(transaction, changes);
  return changes.updatedDebts?.find(({ id }) => id === debt.id) ?? debt;
}
