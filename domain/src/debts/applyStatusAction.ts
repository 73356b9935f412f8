import type { StatusActionRequest } from './debtRequestSchemas';
import { setDebtStatus } from './debtState';
import { getNextStatus, type LenderStatusAction } from './debtStatus';
import { throwInvalidStatus } from '../api/ApiError';
import { sumAmounts } from '../money/balances';
import { applyPayment, type PaymentRecords } from '../payments/applyPayment';
import type { Payment } from '../payments/paymentSchemas';
import { recordShares } from '../payments/recordShares';
import { deactivateSeries } from '../recurrence/cycles';
import type { Series } from '../recurrence/seriesSchemas';
import { applyClaimRejection } from '../replies/applyClaimRejection';
import { listConfirmedShares, listDebtsOfClaim, throwClaimAnswered } from '../replies/claims';
import type { Changes } from '../rules/changes';
import { checkExpectedValues } from '../rules/expectedValues';
import type { RuleContext } from '../rules/ruleContext';

export interface StatusActionRecords extends PaymentRecords {
  /** The debtor's payments on any debt. */
  debtorPayments: Payment[];
  series?: Series;
}

function markPaid(
  records: PaymentRecords,
  { paidDate, notifyDebtor }: StatusActionRequest,
  context: RuleContext,
): Changes {
  const amountMinor = records.debt.outstandingMinor;
  return applyPayment(records, { amountMinor, paidDate, notifyDebtor }, context);
}

function confirmClaim(
  { debt, claimedDebts }: PaymentRecords,
  { paidDate, notifyDebtor, expectedTotalMinor }: StatusActionRequest,
  context: RuleContext,
): Changes {
  const answeredDebts = listDebtsOfClaim(debt, claimedDebts);
  const shares = listConfirmedShares(answeredDebts);
  if (expectedTotalMinor !== undefined) {
    checkExpectedValues({ totalMinor: sumAmounts(shares) }, { totalMinor: expectedTotalMinor });
  }
  return recordShares({ shares, answeredDebts }, { paidDate, notifyDebtor }, context);
}

function cancelDebt(
  { debt, series }: StatusActionRecords,
  { applyToSeries }: StatusActionRequest,
  context: RuleContext,
): Changes {
  return {
    updatedDebts: [setDebtStatus(debt, 'cancelled', context)],
    updatedSeries: series && applyToSeries ? [deactivateSeries(series)] : [],
    events: [{ type: 'cancelled', actor: 'lender', debt }],
  };
}

export function applyStatusAction(
  records: StatusActionRecords,
  request: StatusActionRequest & { action: LenderStatusAction },
  context: RuleContext,
): Changes {
  const { debt } = records;
  const { action, claimedAt, expected } = request;

  checkExpectedValues(debt, expected);
  if (!getNextStatus(debt.status, action)) {
    throwInvalidStatus(action, debt.status);
  }
  if (claimedAt && claimedAt !== debt.claimedAt) {
    throwClaimAnswered(claimedAt);
  }

  switch (action) {
    case 'mark-paid':
      return markPaid(records, request, context);
    case 'confirm':
      return confirmClaim(records, request, context);
    case 'reject':
      return applyClaimRejection(records, request, context);
    case 'cancel':
      return cancelDebt(records, request, context);
  }
}
