import { createFieldError } from '../api/ApiError';
import type { Debt } from '../debts/debtSchemas';
import { iterateUnpaidInstallments } from '../installments/installments';
import { sortByKey } from '../text/sortByKey';

export interface DebtShare {
  debt: Debt;
  amountMinor: number;
}

/**
 * Allocates `amountMinor` over `debts`, which share a currency. Each uncovered installment is paid in
 * order of its date, and then of `createdAt`. Throws `payment_too_large` if there is a remainder.
 */
export function allocateAmount(debts: readonly Debt[], amountMinor: number): DebtShare[] {
  const items = debts.flatMap((debt) =>
    Array.from(iterateUnpaidInstallments(debt), (installment) => ({ debt, ...installment })),
  );
  const sortedItems = sortByKey(
    items,
    ({ dueDate, debt }) => `${dueDate} ${debt.createdAt} ${debt.id}`,
  );

  const amountsByDebt = new Map<Debt, number>();
  let remainingMinor = amountMinor;
  for (const { debt, unpaidMinor } of sortedItems) {
    const shareMinor = Math.min(unpaidMinor, remainingMinor);
    if (shareMinor > 0) {
      amountsByDebt.set(debt, (amountsByDebt.get(debt) ?? 0) + shareMinor);
      remainingMinor -= shareMinor;
    }
  }

  if (remainingMinor > 0) {
    const message = `amountMinor ${amountMinor} exceeds the outstanding sum by ${remainingMinor}`;
    throw createFieldError('payment_too_large', 'amountMinor', message);
  }
  return Array.from(amountsByDebt, ([debt, shareMinor]) => ({ debt, amountMinor: shareMinor }));
}

export function closesDebt({ debt, amountMinor }: DebtShare): boolean {
  return amountMinor === debt.outstandingMinor;
}
