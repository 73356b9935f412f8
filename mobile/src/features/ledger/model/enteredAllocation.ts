import {
  allocateAmount,
  type Debt,
  type DebtShare,
  parseAmount,
  sumAmounts,
  sumUnpaidDebts,
} from '@dueleaf/domain';

import { isZeroOrBlank } from '../../../shared/forms/isZeroOrBlank';

/** The text of each debt's share, by debt id. A missing, empty or zero text means no share. */
export type ShareTexts = Record<string, string>;

interface AllocationProblem {
  type: 'excess' | 'unallocated' | 'overallocated' | 'invalidShare';
  /** The difference or, for `invalidShare`, the largest valid share. */
  amountMinor: number;
  /** The title of the debt that has an `invalidShare`. */
  title?: string;
}

export interface EnteredAllocation {
  shares: DebtShare[];
  problem: AllocationProblem | null;
}

function readCustomShares(
  debts: readonly Debt[],
  amountMinor: number,
  shareTexts: ShareTexts,
  locale: string,
): EnteredAllocation {
  const shares: DebtShare[] = [];
  for (const debt of debts) {
    const text = shareTexts[debt.id] ?? '';
    if (isZeroOrBlank(text)) {
      continue;
    }

    const share = parseAmount(text, debt.currency, locale);
    if (!share.ok || share.amountMinor > debt.outstandingMinor) {
      return {
        shares: [],
        problem: { type: 'invalidShare', amountMinor: debt.outstandingMinor, title: debt.title },
      };
    }
    shares.push({ debt, amountMinor: share.amountMinor });
  }

  const differenceMinor = amountMinor - sumAmounts(shares);
  const type = differenceMinor > 0 ? 'unallocated' : 'overallocated';
  return {
    shares,
    problem: differenceMinor === 0 ? null : { type, amountMinor: Math.abs(differenceMinor) },
  };
}

/** Allocates `amountMinor` over `debts` as `shareTexts` say, or by due date if that is null. */
export function readAllocation(
  debts: readonly Debt[],
  amountMinor: number,
  shareTexts: ShareTexts | null,
  locale: string,
): EnteredAllocation {
  const excessMinor = amountMinor - sumAmounts(sumUnpaidDebts(debts));
  if (excessMinor > 0) {
    return { shares: [], problem: { type: 'excess', amountMinor: excessMinor } };
  }

  return shareTexts
    ? readCustomShares(debts, amountMinor, shareTexts, locale)
    : { shares: allocateAmount(debts, amountMinor), problem: null };
}
