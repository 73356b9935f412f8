import {
  applyDisputeDismissal,
  applyFailureDismissal,
  applyManualReminder,
  applyReminderRelease,
  applyReminderStart,
  applyShare,
  applyStatusAction,
  type Debt,
  type DebtActionRequest,
  type DismissDisputeRequest,
  type LenderStatusAction,
  type ReleaseRemindersRequest,
  type StartRemindersRequest,
  type StatusActionRequest,
} from '@dueleaf/domain';

import { getDebtor, listDebtorsById } from './repositories/debtorRepository';
import { getDebt, listClaimedDebts, listDebtsById } from './repositories/debtRepository';
import { listPaymentsOfDebtor } from './repositories/paymentRepository';
import { findSeries } from './repositories/seriesRepository';
import { saveChanges, saveDebtChanges } from './saveChanges';
import type { LenderTransaction } from '../../database/lenderTransaction';

export async function changeDebtStatus(
  transaction: LenderTransaction,
  id: string,
  request: StatusActionRequest & { action: LenderStatusAction },
): Promise<Debt> {
  const debt = await getDebt(transaction, id);
  const claimedDebts = debt.claimedAt ? await listClaimedDebts(transaction, debt.debtorId) : [];
  const debtorPayments = debt.claimedAt
    ? await listPaymentsOfDebtor(transaction, debt.debtorId)
    : [];
  const series = await findSeries(transaction, debt.parentSeriesId);

  const changes = applyStatusAction(
    { debt, claimedDebts, debtorPayments, series },
    request,
    transaction,
  );
  return saveDebtChanges(transaction, debt, changes);
}

export async function dismissDispute(
  transaction: LenderTransaction,
  id: string,
  request: DismissDisputeRequest,
): Promise<Debt> {
  const debt = await getDebt(transaction, id);
  return saveDebtChanges(transaction, debt, applyDisputeDismissal(debt, request, transaction));
}

export async function dismissFailure(
  transaction: LenderTransaction,
  id: string,
  request: DebtActionRequest,
): Promise<Debt> {
  const debt = await getDebt(transaction, id);
  return saveDebtChanges(transaction, debt, applyFailureDismissal(debt, request, transaction));
}

export async function recordShare(
  transaction: LenderTransaction,
  id: string,
  request: DebtActionRequest,
): Promise<Debt> {
  const debt = await getDebt(transaction, id);
  return saveDebtChanges(transaction, debt, applyShare(debt, request, transaction));
}

export async function requestManualReminder(
  transaction: LenderTransaction,
  id: string,
  request: DebtActionRequest,
): Promise<Debt> {
  const debt = await getDebt(transaction, id);
  const debtor = await getDebtor(transaction, debt.debtorId);
  return saveDebtChanges(
    transaction,
    debt,
    applyManualReminder({ debt, debtor }, request, transaction),
  );
}

export async function releaseReminders(
  transaction: LenderTransaction,
  request: ReleaseRemindersRequest,
): Promise<void> {
  const debts = await listDebtsById(transaction, request.debtIds);
  await saveChanges(transaction, applyReminderRelease(debts, request, transaction));
}

export async function startReminders(
  transaction: LenderTransaction,
  request: StartRemindersRequest,
): Promise<void> {
  const debts = await listDebtsById(
    transaction,
    request.debts.map(({ id }) => id),
  );
  const debtors = await listDebtorsById(
    transaction,
    request.debts.map(({ debtorId }) => debtorId),
  );
  await saveChanges(transaction, applyReminderStart({ debts, debtors }, request, transaction));
}
