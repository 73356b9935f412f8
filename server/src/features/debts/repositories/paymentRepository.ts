import {
  calendarDateSchema,
  type Debt,
  groupPayments,
  idSchema,
  instantSchema,
  type LumpSum,
  type Page,
  type PageQuery,
  type Payment,
} from '@dueleaf/domain';
import { type SelectQueryBuilder, sql } from 'kysely';
import { z } from 'zod';

import type { OwnerScope } from '../../../database/connection';
import { createNewestFirstOrder, fetchPage, type SortOrder } from '../../../database/pagination';
import type { Tables } from '../../../database/tables';

export interface ExportedPayment extends Payment {
  debtTitle: string;
  debtorName: string;
}

const NEWEST_FIRST = createNewestFirstOrder('payments');

const LATEST_DATE_FIRST: SortOrder<Payment> = {
  columns: ['paidDate', 'createdAt', 'id'],
  direction: 'desc',
  keySchema: z.tuple([calendarDateSchema, instantSchema, idSchema]),
  getKey: (payment) => [payment.paidDate, payment.createdAt, payment.id],
};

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

/** `id` is a `lumpSumId`, or the id of a single payment. */
export async function findLumpSum(scope: OwnerScope, id: string): Promise<LumpSum | undefined> {
  const payments = await selectPayments(scope)
    .where((builder) => builder.or({ id, lumpSumId: id }))
    .execute();
  return groupPayments(payments)[0];
}

export function listPaymentsById(scope: OwnerScope, ids: string[]): Promise<Payment[]> {
  return selectPayments(scope).where('id', 'in', ids).execute();
}

export function listPaymentsOfDebt(scope: OwnerScope, debtId: string): Promise<Payment[]> {
  return selectPayments(scope).where('debtId', '=', debtId).execute();
}

export function listPaymentsOfDebts(scope: OwnerScope, debts: Debt[]): Promise<Payment[]> {
  const debtIds = debts.map((debt) => debt.id);
  return selectPayments(scope)
    .where('debtId', '=', sql<string>`ANY (${debtIds})`)
    .execute();
}

export function getPaymentPage(
  scope: OwnerScope,
  debtId: string,
  pageQuery: PageQuery,
): Promise<Page<Payment>> {
  return fetchPage(
    selectPayments(scope).where('debtId', '=', debtId),
    LATEST_DATE_FIRST,
    pageQuery,
  );
}

export function listPaymentsOfDebtor(scope: OwnerScope, debtorId: string): Promise<Payment[]> {
  const debtIds = scope.database.selectFrom('debts').select('id').where('debtorId', '=', debtorId);
  return selectPayments(scope).where('debtId', 'in', debtIds).execute();
}

export function listExportedPayments(
  scope: OwnerScope,
  pageQuery: PageQuery,
): Promise<Page<ExportedPayment>> {
  const query = selectPayments(scope)
    .innerJoin('debts', 'debts.id', 'payments.debtId')
    .innerJoin('debtors', 'debtors.id', 'debts.debtorId')
    .select(['debts.title as debtTitle', 'debtors.name as debtorName']);
  return fetchPage(query, NEWEST_FIRST, pageQuery);
}
