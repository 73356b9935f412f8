import type { CreatePaymentRequest } from './paymentSchemas';
import { recordShares } from './recordShares';
import type { Debt } from '../debts/debtSchemas';
import { getDebtsClaimedAt } from '../replies/claims';
import type { Changes } from '../rules/changes';
import { checkExpectedValues } from '../rules/expectedValues';
import type { RuleContext } from '../rules/ruleContext';

export interface PaymentRecords {
  debt: Debt;
  /** The debtor's claimed debts. */
  claimedDebts: Debt[];
}

/** Keeps the debt's claim unless `claimedAt` matches it or `outstandingMinor` becomes 0. */
export function applyPayment(
  { debt, claimedDebts }: PaymentRecords,
  { expected, claimedAt, ...fields }: CreatePaymentRequest,
  context: RuleContext,
): Changes {
  checkExpectedValues(debt, expected);

  const shares = [{ debt, amountMinor: fields.amountMinor }];
  const answeredDebts = claimedAt ? getDebtsClaimedAt([debt, ...claimedDebts], claimedAt) : [];
  return recordShares({ shares, answeredDebts }, fields, context);
}
