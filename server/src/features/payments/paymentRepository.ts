import type { Page, PageQuery, Payment } from '@dueleaf/domain';
import type { Insertable, SelectQueryBuilder } from 'kysely';

import type { OwnerScope } from '../../database/connection';
import { matchAny } from '../../database/expressions';
import { createNewestFirstOrder, fetchPage } from '../../database/pagination';
import type { Tables } from '../../database/tables';

export interface PaymentWithDebt extends Payment {
  debtTitle: string;
  debtorName: string;
}

const NEWEST_FIRST = createNewestFirstOrder('payments');

function selectPayments({
  database,
  ownerId,
}: OwnerScope): SelectQueryBuilder<Tables, 'payments', Payment> {
  return database
    .selectFrom('payments')
    .select([
      'payments.id',
      'debtId',
      'payments.amountMinor',
      'payments.currency',
      'paidDate',
      'note',
      'payments.createdAt',
    ])
    .where('payments.ownerId', '=', ownerId);
}

export function findPayment(scope: OwnerScope, id: string): Promise<Payment | undefined> {
  return selectPayments(scope).where('id', '=', id).executeTakeFirst();
}

export function listPaymentsById(scope: OwnerScope, ids: string[]): Promise<Payment[]> {
  return selectPayments(scope).where('id', '=', matchAny(ids)).execute();
}

export function listPaymentsOfDebt(
  scope: OwnerScope,
  debtId: string,
  pageQuery: PageQuery,
): Promise<Page<Payment>> {
  return fetchPage(selectPayments(scope).where('debtId', '=', debtId), NEWEST_FIRST, pageQuery);
}

export function listPaymentsWithDebts(
  scope: OwnerScope,
  pageQuery: PageQuery,
): Promise<Page<PaymentWithDebt>> {
  const query = selectPayments(scope)
    .innerJoin('debts', 'debts.id', 'payments.debtId')
    .innerJoin('debtors', 'debtors.id', 'debts.debtorId')
    .select(['debts.title as debtTitle', 'debtors.name as debtorName']);
  return fetchPage(query, NEWEST_FIRST, pageQuery);
}

/** Returns the payment's id, or undefined when `values.id` is taken. */
export async function insertPayment(
  { database, ownerId, now }: OwnerScope,
  values: Omit<Insertable<Tables['payments']>, 'ownerId' | 'createdAt'>,
): Promise<string | undefined> {
  const row = await database
    .insertInto('payments')
    .values({ ...values, ownerId, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return row?.id;
}

export async function deletePaymentRow(
  { database, ownerId }: OwnerScope,
  id: string,
): Promise<void> {
  await database
    .deleteFrom('payments')
    .where('ownerId', '=', ownerId)
    .where('id', '=', id)
    .execute();
}
