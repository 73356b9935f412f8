import { randomUUID } from 'node:crypto';

import {
  applyDebtorDeletion,
  applyDebtorEdit,
  applyDebtorMerge,
  buildDebtor,
  type CreateDebtorRequest,
  type DebtorActionRequest,
  type DebtorRecords,
  type DebtorWithBalances,
  type MergeDebtorsRequest,
  type UpdateDebtorRequest,
} from '@dueleaf/domain';

import { moveAuditEvents } from './repositories/activityRepository';
import { getDebtor, getDebtorWithBalances } from './repositories/debtorRepository';
import { listDebtsOfDebtor } from './repositories/debtRepository';
import { listSeriesOfDebtor } from './repositories/seriesRepository';
import { saveChanges } from './saveChanges';
import type { OwnerScope } from '../../database/connection';
import type { LenderTransaction } from '../../database/lenderTransaction';

async function loadDebtorRecords(scope: OwnerScope, id: string): Promise<DebtorRecords> {
  return {
    debtor: await getDebtor(scope, id),
    debts: await listDebtsOfDebtor(scope, id),
    series: await listSeriesOfDebtor(scope, id),
  };
}

export async function createDebtor(
  transaction: LenderTransaction,
  { id = randomUUID(), ...fields }: CreateDebtorRequest,
): Promise<DebtorWithBalances> {
  await saveChanges(transaction, { newDebtors: [buildDebtor({ ...fields, id }, transaction)] });
  return getDebtorWithBalances(transaction, id);
}

export async function editDebtor(
  transaction: LenderTransaction,
  id: string,
  request: UpdateDebtorRequest,
): Promise<DebtorWithBalances> {
  const records = await loadDebtorRecords(transaction, id);
  await saveChanges(transaction, applyDebtorEdit(records, request, transaction));
  return getDebtorWithBalances(transaction, id);
}

export async function deleteDebtor(
  transaction: LenderTransaction,
  id: string,
  request: DebtorActionRequest,
): Promise<void> {
  const records = await loadDebtorRecords(transaction, id);
  await saveChanges(transaction, applyDebtorDeletion(records, request));
}

export async function mergeDebtors(
  transaction: LenderTransaction,
  id: string,
  request: MergeDebtorsRequest,
): Promise<DebtorWithBalances> {
  const debtor = await getDebtor(transaction, id);
  const source = await loadDebtorRecords(transaction, request.sourceDebtorId);

  await saveChanges(transaction, applyDebtorMerge({ debtor, source }, request, transaction));
  await moveAuditEvents(transaction, request.sourceDebtorId, id);
  return getDebtorWithBalances(transaction, id);
}
