import { type Debt, pickFields } from '@dueleaf/domain';

import { getPreviousValues } from '../../../shared/forms/getChangedFields';

/** Who owes how much. Each of these fields has its meaning only together with the others. */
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

/** The `expected` values of a payment. Part payments from two devices still add up. */
export function getPaymentValues(debt: Debt, amountMinor: number): Partial<Debt> {
  const closesDebt = amountMinor === debt.outstandingMinor;
  return closesDebt ? getShownBalance(debt) : pickFields(debt, ['debtorId', 'currency']);
}

/** The `expected` values of the deletion of `debt`. */
export function getErasedValues(debt: Debt): Partial<Debt> {
  return {
    ...getShownBalance(debt),
    ...getShownReplies(debt),
    ...pickFields(debt, ['title', 'amountMinor', 'notes']),
  };
}

/** The `expected` values of an edit of a debt or series. Edits of unrelated fields still merge. */
export function getEditedValues<Item extends Obligation>(
  changedFields: Partial<NoInfer<Item>>,
  record: Item,
): Partial<Item> {
  const changesObligation = OBLIGATION_FIELDS.some((field) => field in changedFields);
  return {
    ...(changesObligation ? pickFields(record, OBLIGATION_FIELDS) : {}),
    ...getPreviousValues(changedFields, record),
  };
}
