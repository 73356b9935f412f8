import { allocateAmount, type DebtShare } from './allocateAmount';
import type { CreateLumpSumRequest } from './paymentSchemas';
import { recordShares } from './recordShares';
import { createFieldError, throwNotFound } from '../api/ApiError';
import type { Debtor } from '../debtors/debtorSchemas';
import type { Debt } from '../debts/debtSchemas';
import { isUnpaidStatus } from '../debts/debtStatus';
import { sumAmounts } from '../money/balances';
import type { Currency } from '../money/currencies';
import { getDebtsClaimedAt } from '../replies/claims';
import type { Changes } from '../rules/changes';
import { checkExpectedValues } from '../rules/expectedValues';
import type { RuleContext } from '../rules/ruleContext';

interface LumpSumRecords {
  debtor: Debtor;
  /** The debtor's open debts, and those that the request's `allocations` refer to. */
  debts: Debt[];
}

/** The debts over which a lump sum in `currency` can be allocated. */
export function listPayableDebts(debts: readonly Debt[], currency: Currency): Debt[] {
  return debts.filter((debt) => isUnpaidStatus(debt.status) && debt.currency === currency);
}

function throwInvalidAllocations(message: string): never {
  throw createFieldError('invalid_input', 'allocations', message);
}

function getShares(
  { debtor, debts }: LumpSumRecords,
  { amountMinor, currency, allocations }: CreateLumpSumRequest,
): DebtShare[] {
  if (!allocations) {
    return allocateAmount(listPayableDebts(debts, currency), amountMinor);
  }

  const debtsById = new Map(debts.map((debt) => [debt.id, debt]));
  const shares = allocations.map((allocation) => {
    const debt = debtsById.get(allocation.debtId) ?? throwNotFound('debt', allocation.debtId);
    checkExpectedValues(debt, allocation.expected);
    if (debt.debtorId !== debtor.id || debt.currency !== currency) {
      throwInvalidAllocations(
        `debt ${debt.id} is not a debt of debtor ${debtor.id} in ${currency}`,
      );
    }
    return { debt, amountMinor: allocation.amountMinor };
  });

  if (new Set(shares.map(({ debt }) => debt.id)).size < shares.length) {
    throwInvalidAllocations('allocations has the same debtId twice');
  }
  if (sumAmounts(shares) !== amountMinor) {
    throwInvalidAllocations(
      `allocations sum to ${sumAmounts(shares)}, expected amountMinor ${amountMinor}`,
    );
  }
  return shares;
}

/** Two claims can have the same `claimedAt`, so an allocation's own debt is searched first. */
function listAnsweredDebts(debts: Debt[], request: CreateLumpSumRequest): Debt[] {
  const requestDebts = request.claimedAt ? getDebtsClaimedAt(debts, request.claimedAt) : [];
  const answeredDebtsById = new Map(requestDebts.map((debt) => [debt.id, debt]));

  for (const { debtId, claimedAt } of request.allocations ?? []) {
    // A claim that covers many debts is searched for only once.
    if (claimedAt && answeredDebtsById.get(debtId)?.claimedAt !== claimedAt) {
      const candidates = [...debts.filter(({ id }) => id === debtId), ...debts];
      for (const debt of getDebtsClaimedAt(candidates, claimedAt)) {
        answeredDebtsById.set(debt.id, debt);
      }
    }
  }
  return [...answeredDebtsById.values()];
}

/** Records one amount from a debtor on several of their debts. */
export function applyLumpSum(
  records: LumpSumRecords,
  request: CreateLumpSumRequest,
  context: RuleContext,
): Changes {
  checkExpectedValues(records.debtor, request.expected);

  const shares = getShares(records, request);
  const answeredDebts = listAnsweredDebts(records.debts, request);
  return recordShares({ shares, answeredDebts }, request, context);
}
