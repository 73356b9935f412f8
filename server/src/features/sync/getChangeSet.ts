import { type ChangeSet, getLocalDate, idSchema } from '@dueleaf/domain';
import { z } from 'zod';

import { type ChangePosition, listChangesAfter, type RecordChange } from './changeRepository';
import type { OwnerScope } from '../../database/connection';
import type { LenderScope } from '../../database/lenderTransaction';
import { decodeCursor, encodeCursor } from '../../database/pagination';
import type { UserRow } from '../../database/tables';
import { getTimeZone } from '../../time/timeZones';
import { serializeUser } from '../accounts/userResponse';
import { listAttachmentsById } from '../attachments/attachmentRepository';
import { listDebtorsById } from '../debts/repositories/debtorRepository';
import { listDebtsById } from '../debts/repositories/debtRepository';
import { listPaymentsById } from '../debts/repositories/paymentRepository';
import { listSeriesById } from '../debts/repositories/seriesRepository';
import { getDailyMessageCounts } from '../reminders/messageCountRepository';

const PAGE_SIZE = 500;

const START_POSITION: ChangePosition = {
  revision: 0,
  recordId: '00000000-0000-0000-0000-000000000000',
};

const cursorSchema = z.object({ epoch: idSchema, revision: z.int(), recordId: idSchema });

/** Returns null for a cursor that is malformed, from another account, or from before a restore. */
function parsePosition(cursor: string, lender: UserRow): ChangePosition | null {
  const position = decodeCursor(cursor, cursorSchema);
  const isUsable = position?.epoch === lender.revisionEpoch && position.revision <= lender.revision;
  return isUsable ? position : null;
}

export async function getChangeSet(scope: LenderScope, cursor?: string): Promise<ChangeSet> {
  const { lender, now } = scope;
  const today = getLocalDate(now, getTimeZone(lender.timeZone));
  const position = cursor ? parsePosition(cursor, lender) : null;
  const rows = await listChangesAfter(scope, position ?? START_POSITION, PAGE_SIZE + 1);
  const changes = rows.slice(0, PAGE_SIZE);

  async function loadRecords<Item>(
    recordType: RecordChange['recordType'],
    listById: (scope: OwnerScope, ids: string[]) => Promise<Item[]>,
  ): Promise<Item[]> {
    const ids = changes.filter((row) => row.recordType === recordType).map((row) => row.recordId);
    return ids.length > 0 ? listById(scope, ids) : [];
  }

  // These reads need no snapshot: a record that changes meanwhile is reported again later.
  const records = {
    debtors: await loadRecords('debtor', listDebtorsById),
    debts: await loadRecords('debt', listDebtsById),
    series: await loadRecords('series', listSeriesById),
    attachments: await loadRecords('attachment', listAttachmentsById),
    payments: await loadRecords('payment', listPaymentsById),
  };

  const existingIds = new Set(Object.values(records).flatMap((items) => items.map(({ id }) => id)));
  const { revision, recordId } = changes.at(-1) ?? position ?? START_POSITION;
  return {
    user: serializeUser(lender, now),
    ...records,
    deletedIds: changes.map((change) => change.recordId).filter((id) => !existingIds.has(id)),
    messageCounts: changes.length > 0 ? await getDailyMessageCounts(scope, today) : undefined,
    isReset: position === null,
    hasMore: rows.length > PAGE_SIZE,
    cursor: encodeCursor({ epoch: lender.revisionEpoch, revision, recordId }),
  };
}
