import { isDeepStrictEqual } from 'node:util';

import {
  type DebtFields,
  type Instant,
  isOpenStatus,
  type UpdateDebtRequest,
} from '@dueleaf/domain';

import { type DebtRow, type DebtUpdate, getDebtRow, updateDebtRow } from './debtRepository';
import { NO_CLAIM, NO_REPLIES } from './setDebtStatus';
import { validateDebt } from './validateDebt';
import { createFieldError } from '../../http/ApiError';
import { createLinkToken } from '../../security/tokens';
import type { LenderTransaction } from '../accounts/lenderTransaction';
import { insertAuditEvent } from '../activity/activityRepository';
import { getDebtor } from '../debtors/debtorRepository';
import { deleteDeliveriesOfDebt, deleteObsoleteDeliveries } from '../reminders/deliveryRepository';
import { queueFirstReminder } from '../reminders/queueDeliveries';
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
    return field !== 'startDate' && field !== 'currency';
  }
  return isOpenStatus(status) || field === 'notes';
}

function getScheduleUpdate(
  transaction: LenderTransaction,
  previous: DebtRow,
  edited: DebtRow,
): DebtUpdate {
  const isStartMoved = edited.startDate !== previous.startDate;
  const isRescheduled =
    isStartMoved && (edited.status === 'scheduled' || edited.startDate > transaction.today);
  const isReassigned = edited.debtorId !== previous.debtorId;
  if (isRescheduled) {
    return getInitialSchedule(transaction, edited);
  }
  if (isReassigned && edited.status === 'claimed') {
    // The claim was the previous debtor's.
    return { ...getInitialSchedule(transaction, edited), ...NO_CLAIM };
  }
  if (isReassigned) {
    // `edited` has lost the promise, but its nextReminderAt may still be the promised date.
    return getRestartedSchedule(transaction, {
      ...edited,
      firstPromisedDate: previous.firstPromisedDate,
    });
  }
  return { nextReminderAt: recomputeNextReminder(transaction, edited) };
}

function getContactUpdate(previous: DebtRow, edited: DebtRow): Partial<DebtRow> {
  if (edited.debtorId === previous.debtorId) {
    const { failedChannels, channels } = edited;
    return { failedChannels: failedChannels.filter((channel) => channels.includes(channel)) };
  }
  // The previous debtor must lose access to the page, and the new one must not inherit their replies.
  return {
    viewToken: createLinkToken(),
    lastViewedAt: null,
    lastViewPushAt: null,
    ...NO_REPLIES,
    failedChannels: [],
  };
}

async function updateDeliveries(
  transaction: LenderTransaction,
  previous: DebtRow,
  debt: DebtRow,
  submittedAt?: Instant,
): Promise<void> {
  if (debt.remindersPaused && !previous.remindersPaused) {
    await deleteDeliveriesOfDebt(transaction, debt.id);
  }
  await deleteObsoleteDeliveries(transaction, [previous.debtorId]);

  const isActivated = previous.status === 'scheduled' && debt.status === 'active';
  if (isActivated && !(await hasSentReminder(transaction, debt.id))) {
    await queueFirstReminder(transaction, debt, submittedAt);
  }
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
    const debtor = await getDebtor(transaction, edited.debtorId);
    validateDebt(transaction, edited, { debtor, submittedAt, previous });
  }

  const contactUpdate = getContactUpdate(previous, edited);
  await updateDebtRow(transaction, id, {
    ...fields,
    ...contactUpdate,
    ...getScheduleUpdate(transaction, previous, { ...edited, ...contactUpdate }),
    parentSeriesId: await applyDebtEditToSeries(transaction, previous, edited),
  });
  const debt = await getDebtRow(transaction, id);
  const detail = changedFields.join(',');
  await insertAuditEvent(transaction, debt, { type: 'edited', actor: 'lender', detail });

  await updateDeliveries(transaction, previous, debt, submittedAt);
  return id;
}
