import { type Channel, type Debt, type Delivery, findDelivery, isDue } from '@dueleaf/domain';
import { type RawBuilder, sql } from 'kysely';

import type { OwnerScope } from '../../database/connection';
import { selectDebts } from '../debts/repositories/debtRepository';

type DueChannel = Pick<Delivery, 'channel' | 'sendAt' | 'isImmediate'>;

export interface DueMessage {
  kind: 'reminder' | 'notice';
  debtorId: string;
  channel: Channel;
}

/** A subquery with one row per due item of the owner's `debts.deliveries`, and per due notice. */
function selectDueItems({ ownerId, now }: OwnerScope): RawBuilder<unknown> {
  return sql`(
    SELECT 'reminder' AS kind, debtor_id, channel, "isImmediate" AS is_immediate,
      "queuedAt" AS queued_at, created_at
    FROM debts, jsonb_to_recordset(deliveries)
      AS (channel text, "queuedAt" timestamptz, "sendAt" timestamptz, "isImmediate" boolean)
    WHERE owner_id = ${ownerId} AND next_delivery_at <= ${now} AND "sendAt" <= ${now}
    UNION ALL
    SELECT 'notice', (SELECT debtor_id FROM debts WHERE id = debt_id), 'email', false,
      created_at, created_at
    FROM payments WHERE owner_id = ${ownerId} AND notice_at <= ${now}
  )`;
}

/** Lists the channels on which the owner has a due message or delivery report. */
export async function listDueChannels(scope: OwnerScope): Promise<DueChannel[]> {
  const { rows } = await sql<Omit<DueChannel, 'sendAt'>>`
    SELECT channel, is_immediate FROM ${selectDueItems(scope)} AS items
    UNION SELECT 'sms', false FROM sms_reports WHERE owner_id = ${scope.ownerId} AND is_due
  `.execute(scope.database);
  return rows.map((row) => ({ ...row, sendAt: scope.now }));
}

/**
 * Lists the due messages on `channel`. Immediate deliveries come first and then the oldest, so that
 * a daily limit does not defer the same debtor every day.
 */
export async function listDueMessages(
  scope: OwnerScope,
  channel: Channel,
  limit: number,
): Promise<DueMessage[]> {
  const { rows } = await sql<DueMessage>`
    SELECT kind, debtor_id, channel FROM ${selectDueItems(scope)} AS items
    WHERE channel = ${channel}
    GROUP BY kind, debtor_id, channel
    ORDER BY bool_or(is_immediate) DESC, min(queued_at), min(created_at)
    LIMIT ${limit}
  `.execute(scope.database);
  return rows;
}

/** Lists the debtor's debts whose delivery on `channel` is due, oldest first. */
export async function listDueDebts(
  scope: OwnerScope,
  debtorId: string,
  channel: Channel,
): Promise<Debt[]> {
  const debts = await selectDebts(scope)
    .where('debtorId', '=', debtorId)
    .where('nextDeliveryAt', '<=', scope.now)
    .orderBy('createdAt')
    .execute();
  return debts.filter((debt) => isDue(findDelivery(debt, channel)?.sendAt, scope.now));
}
