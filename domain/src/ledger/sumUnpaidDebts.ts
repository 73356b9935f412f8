import type { Debt } from '../debts/debtSchemas';
import { isUnpaidStatus } from '../debts/debtStatus';
import { type Balance, sumByCurrency } from '../money/balances';

export function sumUnpaidDebts(debts: readonly Debt[]): Balance[] {
  return sumByCurrency(
    debts
      .filter((debt) => isUnpaidStatus(debt.status))
      .map((debt) => ({ currency: debt.currency, amountMinor: debt.outstandingMinor })),
  );
}
