import type { Answer } from './replySchemas';
import { ApiError } from '../api/ApiError';
import { addDays, type CalendarDate, type Instant } from '../dates/calendarDate';
import type { Debt } from '../debts/debtSchemas';
import { allocateAmount, type DebtShare } from '../payments/allocateAmount';
import { groupPayments } from '../payments/groupPayments';
import type { LumpSum, Payment } from '../payments/paymentSchemas';

/** Payments of this many past days are compared with a claim. */
const RECENT_PAYMENT_DAYS = 30;

/** The amount as the debtor gave it. A claim from the statement covers several debts. */
export function getClaimedMinor(debt: Debt): number {
  return debt.claimTotalMinor ?? debt.claimedAmountMinor ?? 0;
}

/** Lists `debt` and the other debts of `debtorDebts` that its claim covers. */
export function listDebtsOfClaim(debt: Debt, debtorDebts: readonly Debt[]): Debt[] {
  const otherDebts = debtorDebts.filter(
    (other) =>
      other.id !== debt.id &&
      other.claimTotalMinor !== null &&
      other.claimTotalMinor === debt.claimTotalMinor &&
      other.currency === debt.currency &&
      other.claimedAt === debt.claimedAt,
  );
  return [debt, ...otherDebts];
}

export function throwClaimAnswered(claimedAt: Instant): never {
  throw new ApiError('invalid_status', `The claim with claimedAt ${claimedAt} is already answered`);
}

/** Lists the debts of the claim made at `claimedAt`. Throws if none of `debts` has that claim. */
export function getDebtsClaimedAt(debts: readonly Debt[], claimedAt: Instant): Debt[] {
  const debt = debts.find((candidate) => candidate.claimedAt === claimedAt);
  return listDebtsOfClaim(debt ?? throwClaimAnswered(claimedAt), debts);
}

/**
 * What `confirm` records for the `debts` of one claim: its whole amount, even if one of its debts
 * was closed since, but no more than is outstanding.
 */
export function getConfirmedTotalMinor(debts: readonly Debt[]): number {
  const outstandingMinor = debts.reduce((sum, debt) => sum + debt.outstandingMinor, 0);
  const [debt] = debts;
  const claimedMinor = debt?.claimTotalMinor ?? debt?.claimedAmountMinor ?? outstandingMinor;

  return Math.min(claimedMinor, outstandingMinor);
}

/**
 * What `confirm` records on the `debts` of one claim. The claim is allocated again, because a
 * payment or an edit may have left one of them with less than its share.
 */
export function listConfirmedShares(debts: readonly Debt[]): DebtShare[] {
  return allocateAmount(debts, getConfirmedTotalMinor(debts));
}

/** Lists the debtor's payments that a claim is compared with, newest first and lump sums whole. */
export function listRecentPayments(
  debtorPayments: readonly Payment[],
  today: CalendarDate,
): LumpSum[] {
  const startDate = addDays(today, -RECENT_PAYMENT_DAYS);
  return groupPayments(debtorPayments.filter(({ paidDate }) => paidDate >= startDate)).reverse();
}

/** Returns a recent payment that has the claimed amount and has answered no other claim. */
export function findPaymentMatchingClaim(
  debt: Debt,
  debtorPayments: readonly Payment[],
  today: CalendarDate,
): LumpSum | undefined {
  return listRecentPayments(debtorPayments, today).find(
    ({ amountMinor, currency, kind, payments }) =>
      amountMinor === getClaimedMinor(debt) &&
      currency === debt.currency &&
      kind !== 'write_off' &&
      payments.every(({ claimedAt }) => claimedAt === null),
  );
}

/** Removes the unsent answer to a claim, which a later claim or payment has outdated. */
export function removeClaimAnswer(answers: Answer[]): Answer[] {
  return answers.filter(({ type }) => type === 'dispute');
}
