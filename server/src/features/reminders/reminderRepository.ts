import { type Insertable, sql } from 'kysely';

import type { OwnerScope } from '../../database/connection';
import { matchAny } from '../../database/expressions';
import type { Tables } from '../../database/tables';
import { type DebtRow, selectDebtRows } from '../debts/debtRepository';

// A send reads only the columns that it uses, because decoding whole rows slows the worker.
const MESSAGE_COLUMNS = [
  'id',
  'debtorId',
  'title',
  'outstandingMinor',
  'currency',
  'dueDate',
  'status',
  'viewToken',
] as const;
const STATE_COLUMNS = [
  'id',
  'debtorId',
  'status',
  'channels',
  'failedChannels',
  'reminderIntervalDays',
  'remindersPaused',
  'firstPromisedDate',
  'intervalStartAt',
  'nextReminderAt',
] as const;

export interface MessageDebt extends Pick<DebtRow, (typeof MESSAGE_COLUMNS)[number]> {
  /** No message about the debt has reached the recipient before. */
  isFirstNotice: boolean;
}

export type ReminderState = Pick<DebtRow, (typeof STATE_COLUMNS)[number]>;

export function listMessageDebts(
  scope: OwnerScope,
  debtIds: string[],
  recipientId: string,
): Promise<MessageDebt[]> {
  const isFirstNotice = sql<boolean>`NOT EXISTS (
    SELECT FROM reminders
    WHERE debt_id = debts.id AND recipient_id = ${recipientId} AND result = 'sent'
  )`;
  return selectDebtRows(scope)
    .clearSelect()
    .select([...MESSAGE_COLUMNS, isFirstNotice.as('isFirstNotice')])
    .where('id', '=', matchAny(debtIds))
    .execute();
}

export function findReminderState(
  scope: OwnerScope,
  debtId: string,
): Promise<ReminderState | undefined> {
  return selectDebtRows(scope)
    .clearSelect()
    .select(STATE_COLUMNS)
    .where('id', '=', debtId)
    .executeTakeFirst();
}

export async function insertReminder(
  { database, ownerId, now }: OwnerScope,
  values: Omit<Insertable<Tables['reminders']>, 'ownerId' | 'sentAt'>,
): Promise<void> {
  await database
    .insertInto('reminders')
    .values({ ...values, ownerId, sentAt: now })
    .execute();
}

export async function hasSentReminder(
  { database, ownerId }: OwnerScope,
  debtId: string,
): Promise<boolean> {
  const row = await database
    .selectFrom('reminders')
    .select('id')
    .where('ownerId', '=', ownerId)
    .where('debtId', '=', debtId)
    .where('result', '=', 'sent')
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}
