import { type Debt, pickFields } from '@dueleaf/domain';

import { getPreviousValues } from '../../../shared/forms/getChangedFields';

/** An edit that changes one of these fields has all of them in `expected`. */
const OBLIGATION_FIELDS = ['debtorId', 'amountMinor', 'currency'] as const;

type Obligation = Pick<Debt, (typeof OBLIGATION_FIELDS)[number]>;

/** The `expected` values of an action on the whole outstanding amount of `debt`. */
export function getShownBalance(debt: Debt): Partial<Debt> {
  return pickFields(debt, ['debtorId', 'outstandingMinor', 'currency']);
}

/** The `expected` values of an action that ends the claim and the dispute of `debt`. */
export function getShownReplies(debt: Debt): Partial<Debt> {
  return pickFields(debt, ['claimedAmountMinor', 'disputeMessage']);
}

/**
 * The `expected` values of a payment. They omit `outstandingMinor` for a partial payment, so that
 * concurrent partial payments do not conflict.
 */
export function getExpectedPaymentValues(debt: Debt, amountMinor: number): Partial<Debt> {
  const closesDebt = amountMinor === debt.outstandingMinor;
  return closesDebt ? getShownBalance(debt) : pickFields(debt, ['debtorId', 'currency']);
}

/** The `expected` values of the deletion of `debt`. */
export function getExpectedDeletionValues(debt: Debt): Partial<Debt> {
  return {
    ...getShownBalance(debt),
    ...getShownReplies(debt),
    ...pickFields(debt, ['title', 'amountMinor', 'notes']),
  };
}

/** The `expected` values of an edit of a debt or series: those that `changedFields` replace. */
export function getExpectedEditValues<Item extends Obligation>(
  changedFields: Partial<NoInfer<Item>>,
  record: Item,
): Partial<Item> {
  const changesObligation = OBLIGATION_FIELDS.some((field) => field in changedFields);
  return {
    ...(changesObligation ? pickFields(record, OBLIGATION_FIELDS) : {}),
    ...getPreviousValues(changedFields, record),
  };
}
