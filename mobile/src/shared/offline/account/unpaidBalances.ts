import { type Balance, type Debt, isUnpaidStatus, sumByCurrency } from '@dueleaf/domain';

export function sumUnpaidDebts(debts: readonly Debt[]): Balance[] {
  return sumByCurrency(
    debts
      .filter((debt) => isUnpaidStatus(debt.status))
      .map((debt) => ({ currency: debt.currency, amountMinor: debt.outstandingMinor })),
  );
}

export function groupDebtsByDebtor(debts: readonly Debt[]): Record<string, Debt[]> {
  const debtsByDebtorId: Record<string, Debt[]> = {};
  for (const debt of debts) {
    (debtsByDebtorId[debt.debtorId] ??= []).push(debt);
  }
  return debtsByDebtorId;
}
