import { type Insertable, type Selectable, sql, type Updateable } from 'kysely';

import type { OwnerScope } from '../../database/connection';
import { matchAny } from '../../database/expressions';
import type { Tables } from '../../database/tables';
import type { JobPayloads } from '../../jobs/jobQueue';

export type Delivery = Selectable<Tables['deliveries']>;
export type NewDelivery = Insertable<Tables['deliveries']>;
export type SendTarget = JobPayloads['sendReminders'];

/** A delivery that is already pending for the same debt and channel is kept instead. */
export async function insertDeliveries(
  { database }: OwnerScope,
  deliveries: NewDelivery[],
): Promise<void> {
  if (deliveries.length > 0) {
    await database
      .insertInto('deliveries')
      .values(deliveries)
      .onConflict((conflict) => conflict.columns(['debtId', 'channel']).doNothing())
      .execute();
  }
}

export function listDueSendTargets({ database, ownerId, now }: OwnerScope): Promise<SendTarget[]> {
  return database
    .selectFrom('deliveries')
    .select(['ownerId', 'debtorId', 'channel'])
    .where('ownerId', '=', ownerId)
    .where('sendAt', '<=', now)
    .groupBy(['ownerId', 'debtorId', 'channel'])
    .orderBy((builder) => builder.fn.min('id'))
    .execute();
}

/** The oldest comes first, so that a daily limit does not defer the same delivery every day. */
export function listDueDeliveries(
  { database, ownerId, now }: OwnerScope,
  { debtorId, channel }: SendTarget,
): Promise<Delivery[]> {
  return database
    .selectFrom('deliveries')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .where('debtorId', '=', debtorId)
    .where('channel', '=', channel)
    .where('sendAt', '<=', now)
    .orderBy('id')
    .execute();
}

/** A postponed delivery is started by the scheduler, so the send window applies to it. */
export async function postponeDeliveries(
  { database, ownerId }: OwnerScope,
  deliveries: Delivery[],
  values: Pick<Updateable<Tables['deliveries']>, 'sendAt' | 'deferral' | 'isRetry'>,
): Promise<void> {
  await database
    .updateTable('deliveries')
    .set({ ...values, isImmediate: false })
    .where('ownerId', '=', ownerId)
    .where('id', '=', matchAny(deliveries.map(({ id }) => id)))
    .execute();
}

/** Returns how many of `deliveries` were still pending. */
export async function deleteDeliveries(
  { database, ownerId }: OwnerScope,
  deliveries: Delivery[],
): Promise<number> {
  const { numDeletedRows } = await database
    .deleteFrom('deliveries')
    .where('ownerId', '=', ownerId)
    .where('id', '=', matchAny(deliveries.map(({ id }) => id)))
    .executeTakeFirstOrThrow();
  return Number(numDeletedRows);
}

export async function deleteDeliveriesOfDebt(
  { database, ownerId }: OwnerScope,
  debtId: string,
): Promise<void> {
  await database
    .deleteFrom('deliveries')
    .where('ownerId', '=', ownerId)
    .where('debtId', '=', debtId)
    .execute();
}

/** Deletes the deliveries to `debtorId` that the current state of their debt does not allow. */
export async function deleteObsoleteDeliveries(
  { database, ownerId }: OwnerScope,
  debtorId: string,
): Promise<void> {
  await sql`
    DELETE FROM deliveries USING debts
    WHERE deliveries.owner_id = ${ownerId}
      AND deliveries.debtor_id = ${debtorId}
      AND debts.id = deliveries.debt_id
      AND NOT (
        debts.status = 'active'
        AND debts.debtor_id = deliveries.debtor_id
        AND deliveries.channel = ANY (debts.channels)
      )
  `.execute(database);
}

/** Makes the deliveries due that wait for the daily limit of an unverified account. */
export async function releaseUnverifiedDeferrals({
  database,
  ownerId,
  now,
}: OwnerScope): Promise<void> {
  await database
    .updateTable('deliveries')
    .set({ sendAt: now })
    .where('ownerId', '=', ownerId)
    .where('deferral', '=', 'unverified_limit')
    .execute();
}
