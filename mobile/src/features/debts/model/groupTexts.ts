import { type Debt, getPaidMinor } from '@dueleaf/domain';
import type { TFunction } from 'i18next';

import { type DebtGroup, getGroupProgress } from './debtGroups';
import type { Formatters } from '../../../shared/i18n/useFormatters';

export function formatGroupProgress(group: DebtGroup, t: TFunction): string {
  const { paidCount, debtCount } = getGroupProgress(group);
  return debtCount > 0
    ? t('splits.group.progress', { paidCount, debtCount })
    : t('debts.statuses.cancelled');
}

/** Composes the text for all of a group's debtors, so it must contain no debtor's link. */
export function composeGroupSummary(
  group: DebtGroup,
  t: TFunction,
  { formatMoney, formatBalances }: Formatters,
): string {
  function formatDebtLine(debt: Debt): string {
    const name = debt.debtorName;
    const amount = formatMoney(debt.amountMinor, debt.currency);
    const outstanding = formatMoney(debt.outstandingMinor, debt.currency);

    if (debt.status === 'paid') {
      return t('splits.group.lines.paid', { name, amount });
    }
    return getPaidMinor(debt) > 0
      ? t('splits.group.lines.partlyPaid', { name, amount, outstanding })
      : t('splits.group.lines.unpaid', { name, amount });
  }

  const debtLines = group.debts.filter(({ status }) => status !== 'cancelled').map(formatDebtLine);
  const amount = formatBalances(getGroupProgress(group).outstanding);
  const sumLine = amount ? t('splits.group.lines.sum', { amount }) : t('splits.group.settled');

  return [group.title, '', ...debtLines, '', sumLine].join('\n');
}
