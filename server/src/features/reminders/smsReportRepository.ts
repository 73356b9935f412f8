import {
  addMilliseconds,
  DAY_MS,
  type Debt,
  type Instant,
  listSentDeliveries,
} from '@dueleaf/domain';
import type { Selectable } from 'kysely';

import type { Database, OwnerScope } from '../../database/connection';
import type { LenderTransaction } from '../../database/lenderTransaction';
import type { Tables } from '../../database/tables';
import { computeSha256, createLinkToken } from '../../security/tokens';

export type SmsReport = Selectable<Tables['smsReports']>;

/** Longer than the validity period for which carriers keep trying. */
const REPORT_LIFETIME_MS = 8 * DAY_MS;

/**
 * Returns the token of the report's URL. It precedes the send, because a report can arrive before
 * the gateway's response to the send.
 */
export async function insertSmsReport(
  transaction: LenderTransaction,
  recipientId: string,
  debts: Debt[],
): Promise<string> {
  const { database, ownerId, now } = transaction;
  const token = createLinkToken();
  await database
    .insertInto('smsReports')
    .values({
      tokenHash: computeSha256(token),
      ownerId,
      recipientId,
      deliveries: JSON.stringify(listSentDeliveries(debts, transaction)),
      expiresAt: addMilliseconds(now, REPORT_LIFETIME_MS),
    })
    .execute();
  return token;
}

export function findSmsReport(
  database: Database,
  token: string,
  now: Instant,
): Promise<SmsReport | undefined> {
  return database
    .selectFrom('smsReports')
    .selectAll()
    .where('tokenHash', '=', computeSha256(token))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}

/** Keeps the first result if the gateway repeats its report. */
export async function setSmsReportResult(
  { database, ownerId }: OwnerScope,
  { tokenHash }: SmsReport,
  result: SmsReport['result'],
): Promise<void> {
  await database
    .updateTable('smsReports')
    .set({ result, isDue: true })
    .where('ownerId', '=', ownerId)
    .where('tokenHash', '=', tokenHash)
    .where('result', 'is', null)
    .execute();
}

export function listDueSmsReports(database: Database, ownerId: string): Promise<SmsReport[]> {
  return database
    .selectFrom('smsReports')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .where('isDue', '=', true)
    .execute();
}

export async function markSmsReportApplied(
  { database, ownerId }: OwnerScope,
  { tokenHash }: SmsReport,
): Promise<void> {
  await database
    .updateTable('smsReports')
    .set({ isDue: false })
    .where('ownerId', '=', ownerId)
    .where('tokenHash', '=', tokenHash)
    .execute();
}

export async function deleteExpiredSmsReports(database: Database, now: Instant): Promise<void> {
  await database.deleteFrom('smsReports').where('expiresAt', '<=', now).execute();
}
