import { isDeepStrictEqual } from 'node:util';

import { type DebtFields, isOpenStatus, type UpdateDebtRequest } from '@dueleaf/domain';

import { type DebtRow, type DebtUpdate, getDebtRow, updateDebtRow } from './debtRepository';
import { validateDebt } from './validateDebt';
import { createFieldError } from '../../http/ApiError';
import { createLinkToken } from '../../security/tokens';
import type { LenderTransaction } from '../accounts/lenderTransaction';
import { insertAuditEvent } from '../activity/activityRepository';
import { deleteObsoleteDeliveries } from '../reminders/deliveryRepository';
import { queueFirstReminder } from '../reminders/queueReminders';
import { hasSentReminder } from '../reminders/reminderRepository';
import {
  getInitialSchedule,
  getRestartedSchedule,
  recomputeNextReminder,
} from '../schedule/debtSchedule';
import { applyDebtEditToSeries } from '../series/seriesOfDebt';

type FieldName = keyof DebtFields;

function isFieldEditable({ status }: DebtRow, field: FieldName): boolean {
  if (status === 'claimed') {
    return field !== 'startDate';
  }
  return isOpenStatus(status) || field === 'notes';
}

function getScheduleUpdate(
  { now, today, lender }: LenderTransaction,
  previous: DebtRow,
  edited: DebtRow,
): DebtUpdate {
  const isStartMoved = edited.startDate !== previous.startDate;
  const isRescheduled = isStartMoved && (edited.status === 'scheduled' || edited.startDate > today);
  const isReassigned = edited.debtorId !== previous.debtorId;
  if (isRescheduled) {
    return getInitialSchedule(edited.startDate, now, lender.timeZone);
  }
  if (isReassigned && edited.status === 'claimed') {
    // The claim was the previous debtor's.
    return { ...getInitialSchedule(today, now, lender.timeZone), claimedAt: null };
  }
  if (isReassigned) {
    return getRestartedSchedule(edited, now, lender.timeZone);
  }
  return { nextReminderAt: recomputeNextReminder(edited, now, lender.timeZone) };
}

function getContactUpdate(previous: DebtRow, edited: DebtRow): DebtUpdate {
  if (edited.debtorId === previous.debtorId) {
    const { failedChannels, channels } = edited;
    return { failedChannels: failedChannels.filter((channel) => channels.includes(channel)) };
  }
  // The previous debtor must lose access to the page, and the new one must not read their message.
  return {
    viewToken: createLinkToken(),
    lastViewedAt: null,
    lastViewPushAt: null,
    claimMessage: null,
    failedChannels: [],
  };
}

export async function updateDebt(
  transaction: LenderTransaction,
  id: string,
  { submittedAt, ...fields }: UpdateDebtRequest,
): Promise<string> {
  const previous = await getDebtRow(transaction, id);
  const edited = { ...previous, ...fields };
  const changedFields = (Object.keys(fields) as FieldName[]).filter(
    (field) => !isDeepStrictEqual(edited[field], previous[field]),
  );
  if (changedFields.length === 0) {
    return id;
  }

  const readOnlyField = changedFields.find((field) => !isFieldEditable(previous, field));
  if (readOnlyField) {
    const message = `${readOnlyField} cannot be edited in status ${previous.status}`;
    throw createFieldError('invalid_status', readOnlyField, message);
  }
  if (isOpenStatus(previous.status)) {
    await validateDebt(transaction, edited, { submittedAt, previous });
  }

  const debt = await updateDebtRow(transaction, id, {
    ...fields,
    ...getScheduleUpdate(transaction, previous, edited),
    ...getContactUpdate(previous, edited),
    parentSeriesId: await applyDebtEditToSeries(transaction, previous, edited),
  });
  const detail = changedFields.join(',');
  await insertAuditEvent(transaction, debt, { type: 'edited', actor: 'lender', detail });

  await deleteObsoleteDeliveries(transaction, previous.debtorId);
  const isActivated = previous.status === 'scheduled' && debt.status === 'active';
  if (isActivated && !(await hasSentReminder(transaction, id))) {
    await queueFirstReminder(transaction, debt, submittedAt);
  }
  return id;
}
