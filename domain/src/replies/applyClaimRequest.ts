import { applyClaim } from './applyClaim';
import { getClaimedMinor } from './claims';
import { ApiError } from '../api/ApiError';
import type { CalendarDate } from '../dates/calendarDate';
import type { Debt } from '../debts/debtSchemas';
import { getAmountDueMinor } from '../installments/installments';
import type { Currency } from '../money/currencies';
import type { Changes } from '../rules/changes';
import { checkExpectedValues } from '../rules/expectedValues';
import type { RuleContext } from '../rules/ruleContext';

/** What a claim form shows. The sums cover active debts only. */
export interface ClaimableAmounts {
  currency: Currency | undefined;
  outstandingMinor: number;
  amountDueMinor: number;
}

interface ClaimRequest {
  /** Null claims the amount due. */
  amountMinor: number | null;
  message: string | null;
  expected: Partial<ClaimableAmounts>;
}

function sumAmountsDue(debts: Debt[], today: CalendarDate): number {
  return debts.reduce((sumMinor, debt) => sumMinor + getAmountDueMinor(debt, today), 0);
}

/** `debts` share a currency. */
export function getClaimableAmounts(debts: Debt[], today: CalendarDate): ClaimableAmounts {
  const activeDebts = debts.filter(({ status }) => status === 'active');
  return {
    currency: debts[0]?.currency,
    outstandingMinor: activeDebts.reduce((sumMinor, debt) => sumMinor + debt.outstandingMinor, 0),
    amountDueMinor: sumAmountsDue(activeDebts, today),
  };
}

/** Whether `request` equals a waiting claim that its form did not show yet. */
function isDuplicateClaim(
  debts: Debt[],
  { amountMinor, message, expected }: ClaimRequest,
  today: CalendarDate,
): boolean {
  const current = getClaimableAmounts(debts, today);
  if (expected.outstandingMinor === current.outstandingMinor) {
    return false;
  }

  const claimedDebts = debts.filter(({ status }) => status === 'claimed');
  const defaultMinor = current.amountDueMinor || sumAmountsDue(claimedDebts, today);
  const requestedMinor = amountMinor ?? expected.amountDueMinor ?? defaultMinor;
  return claimedDebts.some(
    (debt) =>
      getClaimedMinor(debt) === requestedMinor &&
      debt.currency === (expected.currency ?? current.currency) &&
      debt.claimMessage === message,
  );
}

/** A submitted claim form. `debts` are those of its page in one currency, in any status. */
export function applyClaimRequest(
  debts: Debt[],
  request: ClaimRequest,
  context: RuleContext,
): Changes {
  if (isDuplicateClaim(debts, request, context.today)) {
    return {};
  }

  const activeDebts = debts.filter(({ status }) => status === 'active');
  if (activeDebts.length === 0) {
    throw new ApiError('invalid_status', 'claim requires a debt in status active');
  }

  const claimableAmounts = getClaimableAmounts(debts, context.today);
  checkExpectedValues(claimableAmounts, request.expected);

  const amountMinor = request.amountMinor ?? claimableAmounts.amountDueMinor;
  return applyClaim(activeDebts, { amountMinor, message: request.message }, context);
}
