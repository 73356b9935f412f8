import { addDays, type CalendarDate, calendarDateSchema } from '@dueleaf/domain';

import type { LinkedDebt } from './debtLinkRepository';
import { FormError, type ReplyForm } from './replyForm';
import type { LenderTransaction } from '../accounts/lenderTransaction';
import { insertAuditEvent } from '../activity/activityRepository';
import { updateDebtRow } from '../debts/debtRepository';
import { notifyLender } from '../notifications/notifyLender';
import { deleteDeliveriesOfDebt } from '../reminders/deliveryRepository';
import { recomputeNextReminder } from '../schedule/debtSchedule';

const MAX_PROMISE_DAYS = 30;

export function getMaxPromisedDate(today: CalendarDate): CalendarDate {
  return addDays(today, MAX_PROMISE_DAYS);
}

function parsePromisedDate(form: ReplyForm, today: CalendarDate): CalendarDate {
  const date = calendarDateSchema.safeParse(form.promisedDate?.trim()).data;
  if (!date || date < today || date > getMaxPromisedDate(today)) {
    throw new FormError('promisedDate', 'date_out_of_range');
  }
  return date;
}

/** Only the first promise postpones reminders, so that a debtor cannot defer them forever. */
export async function promisePayment(
  transaction: LenderTransaction,
  debt: LinkedDebt,
  form: ReplyForm,
): Promise<void> {
  if (debt.status !== 'active') {
    return;
  }
  const promisedDate = parsePromisedDate(form, transaction.today);
  if (promisedDate === debt.promisedDate) {
    return;
  }

  const firstPromisedDate = debt.firstPromisedDate ?? promisedDate;
  const nextReminderAt = recomputeNextReminder(transaction, { ...debt, firstPromisedDate });
  await updateDebtRow(transaction, debt.id, { promisedDate, firstPromisedDate, nextReminderAt });
  if (!debt.firstPromisedDate) {
    await deleteDeliveriesOfDebt(transaction, debt.id);
  }

  await insertAuditEvent(transaction, debt, {
    type: 'promised',
    actor: 'debtor',
    detail: promisedDate,
  });
  await notifyLender(transaction, debt.id, { type: 'promised' });
}
