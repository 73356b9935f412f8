import type { Instant } from '@dueleaf/domain';
import { type Insertable, sql } from 'kysely';

import type { BatchScope, OwnerScope } from '../../database/connection';
import { matchAny } from '../../database/expressions';
import { createRowSet, insertRows } from '../../database/rowSets';
import type { Tables } from '../../database/tables';
import type { DebtRow } from '../debts/debtRepository';

// A send reads only the columns that it uses, because decoding whole rows slows the worker.
const MESSAGE_COLUMNS = [
  'id',
  'ownerId',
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
  'ownerId',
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

export interface UpcomingReminderState extends ReminderState {
  nextReminderAt: Instant;
}

export function listMessageDebts(
  { database }: BatchScope,
  notices: Pick<Tables['reminders'], 'debtId' | 'recipientId'>[],
): Promise<MessageDebt[]> {
  const noticeRows = database
    .selectFrom(createRowSet('reminders', notices).as('rows'))
    .select(['debtId', 'recipientId']);
  const isFirstNotice = sql<boolean>`NOT EXISTS (
    SELECT FROM reminders
    WHERE debt_id = debts.id AND recipient_id = notices.recipient_id AND result = 'sent'
  )`;
  return database
    .selectFrom('debts')
    .innerJoin(noticeRows.as('notices'), 'notices.debtId', 'debts.id')
    .select([...MESSAGE_COLUMNS, isFirstNotice.as('isFirstNotice')])
    .execute();
}

export function listReminderStates(
  { database }: BatchScope,
  debtIds: string[],
): Promise<ReminderState[]> {
  return database
    .selectFrom('debts')
    .select(STATE_COLUMNS)
    .where('id', '=', matchAny(debtIds))
    .execute();
}

/** Lists the debts of `debtorIds` whose next reminder is before `end`, oldest first. */
export function listUpcomingReminderStates(
  { database }: BatchScope,
  debtorIds: string[],
  end: Instant,
): Promise<UpcomingReminderState[]> {
  return database
    .selectFrom('debts')
    .select(STATE_COLUMNS)
    .where('debtorId', '=', matchAny(debtorIds))
    .where('nextReminderAt', '<', end)
    .orderBy('createdAt')
    .$narrowType<{ nextReminderAt: Instant }>()
    .execute();
}

export async function insertReminders(
  { database, now }: BatchScope,
  reminders: Omit<Required<Insertable<Tables['reminders']>>, 'sentAt'>[],
): Promise<void> {
  if (reminders.length > 0) {
    const rows = reminders.map((reminder) => ({ ...reminder, sentAt: now }));
    await insertRows(database, 'reminders', rows).execute();
  }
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
