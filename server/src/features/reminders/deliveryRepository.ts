import { type Insertable, type Selectable, sql, type Updateable } from 'kysely';

import type { BatchScope, OwnerScope } from '../../database/connection';
import { matchAny } from '../../database/expressions';
import { insertRows } from '../../database/rowSets';
import type { Tables } from '../../database/tables';
import type { JobPayloads } from '../../jobs/jobQueue';

export type Delivery = Selectable<Tables['deliveries']>;
export type NewDelivery = Insertable<Tables['deliveries']>;
export type SendTarget = JobPayloads['sendReminders'];

/** A delivery that is already pending for the same debt and channel is kept instead. */
export async function insertDeliveries(
  { database }: BatchScope,
  deliveries: NewDelivery[],
): Promise<void> {
  if (deliveries.length > 0) {
    await insertRows(database, 'deliveries', deliveries)
      .onConflict((conflict) => conflict.columns(['debtId', 'channel']).doNothing())
      .execute();
  }
}

/** The target with the oldest delivery comes first. */
export function listDueSendTargets(
  { database, now }: BatchScope,
  debtorIds: string[],
): Promise<SendTarget[]> {
  return database
    .selectFrom('deliveries')
    .select(['ownerId', 'debtorId', 'channel'])
    .where('debtorId', '=', matchAny(debtorIds))
    .where('sendAt', '<=', now)
    .groupBy(['ownerId', 'debtorId', 'channel'])
    .orderBy((builder) => builder.fn.min('id'))
    .execute();
}

/** The oldest comes first, so that a daily limit does not defer the same delivery every day. */
export function listDueDeliveries(
  { database, now }: BatchScope,
  debtorIds: string[],
): Promise<Delivery[]> {
  return database
    .selectFrom('deliveries')
    .selectAll()
    .where('debtorId', '=', matchAny(debtorIds))
    .where('sendAt', '<=', now)
    .orderBy('id')
    .execute();
}

/** A postponed delivery is started by the scheduler, so the send window applies to it. */
export async function postponeDeliveries(
  { database }: BatchScope,
  deliveries: Delivery[],
  values: Pick<Updateable<Tables['deliveries']>, 'sendAt' | 'deferral' | 'isRetry'>,
): Promise<void> {
  await database
    .updateTable('deliveries')
    .set({ ...values, isImmediate: false })
    .where('id', '=', matchAny(deliveries.map(({ id }) => id)))
    .execute();
}

/** Returns the ids of the `deliveries` that were still pending. */
export async function deleteDeliveries(
  { database }: BatchScope,
  deliveries: Delivery[],
): Promise<Set<number>> {
  const rows = await database
    .deleteFrom('deliveries')
    .where('id', '=', matchAny(deliveries.map(({ id }) => id)))
    .returning('id')
    .execute();
  return new Set(rows.map(({ id }) => id));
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

/** Deletes the deliveries to `debtorIds` that the current state of their debt does not allow. */
export async function deleteObsoleteDeliveries(
  { database }: BatchScope,
  debtorIds: string[],
): Promise<void> {
  await sql`
    DELETE FROM deliveries USING debts
    WHERE deliveries.debtor_id = ${matchAny(debtorIds)}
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
