import {
  type CalendarDate,
  type Debt,
  type DebtShare,
  findPaymentMatchingClaim,
  getClaimedMinor,
  listConfirmedShares,
  listDebtsOfClaim,
  listRecentPayments,
  type LumpSum,
  type StatusActionRecords,
  sumAmounts,
} from '@dueleaf/domain';

import { isDisputed } from './attention';

export interface ClaimSummary {
  /** The amount as the debtor gave it. */
  claimedMinor: number;
  /** What Confirm records on each debt of the claim. */
  shares: DebtShare[];
  confirmedMinor: number;
  /** The part of `claimedMinor` that is no longer owed. */
  excessMinor: number;
  disputedDebts: Debt[];
  recentPayments: LumpSum[];
  /** A recent payment that may be the claimed one. */
  matchingPayment: LumpSum | undefined;
}

export function summarizeClaim(
  { debt, claimedDebts, debtorPayments }: StatusActionRecords,
  today: CalendarDate,
): ClaimSummary {
  const debts = listDebtsOfClaim(debt, claimedDebts);
  const shares = listConfirmedShares(debts);
  const claimedMinor = getClaimedMinor(debt);
  const confirmedMinor = sumAmounts(shares);

  return {
    claimedMinor,
    shares,
    confirmedMinor,
    excessMinor: claimedMinor - confirmedMinor,
    disputedDebts: debts.filter(isDisputed),
    recentPayments: listRecentPayments(debtorPayments, today),
    matchingPayment: findPaymentMatchingClaim(debt, debtorPayments, today),
  };
}

/** The debts that one claim covers have the same key. */
function getClaimKey({ id, debtorId, currency, claimedAt, claimTotalMinor }: Debt): string {
  return claimTotalMinor === null ? id : `${debtorId} ${claimedAt} ${claimTotalMinor} ${currency}`;
}

/** Returns one debt per waiting claim, because a claim that covers several is answered once. */
export function listWaitingClaims(debts: readonly Debt[]): Debt[] {
  const debtsByClaimKey = new Map<string, Debt>();

  for (const debt of debts.filter(({ status }) => status === 'claimed')) {
    const claimKey = getClaimKey(debt);
    if (!debtsByClaimKey.has(claimKey)) {
      debtsByClaimKey.set(claimKey, debt);
    }
  }
  return [...debtsByClaimKey.values()];
}
