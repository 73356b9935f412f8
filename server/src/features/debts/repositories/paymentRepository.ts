import type { Page, PageQuery, Payment } from '@dueleaf/domain';
import type { SelectQueryBuilder } from 'kysely';

import type { OwnerScope } from '../../../database/connection';
import { createNewestFirstOrder, fetchPage } from '../../../database/pagination';
import type { Tables } from '../../../database/tables';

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
    .selectAll('payments')
    .where('payments.ownerId', '=', ownerId);
}

export function findPayment(scope: OwnerScope, id: string): Promise<Payment | undefined> {
  return selectPayments(scope).where('id', '=', id).executeTakeFirst();
}

export function listPaymentsById(scope: OwnerScope, ids: string[]): Promise<Payment[]> {
  return selectPayments(scope).where('id', 'in', ids).execute();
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
