import { type Channel, type Debt, type Delivery, findDelivery, isDue } from '@dueleaf/domain';
import { type RawBuilder, sql } from 'kysely';

import type { OwnerScope } from '../../database/connection';
import { selectDebts } from '../debts/repositories/debtRepository';

type DueChannel = Pick<Delivery, 'channel' | 'sendAt' | 'isImmediate'>;

/** A FROM and WHERE clause with one row per due item of the owner's `debts.deliveries`. */
function buildDueDeliveriesClause({ ownerId, now }: OwnerScope): RawBuilder<unknown> {
  return sql`
    FROM debts, jsonb_to_recordset(deliveries)
      AS (channel text, "queuedAt" timestamptz, "sendAt" timestamptz, "isImmediate" boolean)
    WHERE owner_id = ${ownerId} AND next_delivery_at <= ${now} AND "sendAt" <= ${now}
  `;
}

/** Summarizes the owner's due deliveries per channel. */
export async function listDueChannels(scope: OwnerScope): Promise<DueChannel[]> {
  const { rows } = await sql<DueChannel>`
    SELECT channel, min("sendAt") AS send_at, bool_or("isImmediate") AS is_immediate
    ${buildDueDeliveriesClause(scope)}
    GROUP BY channel
  `.execute(scope.database);
  return rows;
}

/**
 * Lists the debtors with a due delivery on `channel`. Immediate deliveries come first and then the
 * oldest, so that a daily limit does not defer the same debtor every day.
 */
export async function listDueDebtorIds(
  scope: OwnerScope,
  channel: Channel,
  limit: number,
): Promise<string[]> {
  const { rows } = await sql<{ debtorId: string }>`
    SELECT debtor_id ${buildDueDeliveriesClause(scope)} AND channel = ${channel}
    GROUP BY debtor_id
    ORDER BY bool_or("isImmediate") DESC, min("queuedAt"), min(created_at)
    LIMIT ${limit}
  `.execute(scope.database);
  return rows.map((row) => row.debtorId);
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
