import { ApiError, formatAmount, isOpenStatus } from '@dueleaf/domain';

import type { PageLink } from './linkRepository';
import {
  FormError,
  type FormErrorReason,
  parseShownValues,
  type ReplyAction,
  type ReplyForm,
  type ShownValues,
} from './replyForm';

type ConflictReason =
  | 'amount_changed'
  | 'dispute_changed'
  | 'page_changed'
  | 'claim_waiting'
  | 'claim_answered'
  | 'not_started'
  | 'closed'
  | 'limit_reached';

interface Submission {
  action: ReplyAction;
  form: ReplyForm;
}

interface RefusalCause {
  statusCode: number;
  reason: FormErrorReason | ConflictReason;
  /** The invalid field. Without one, the reason is shown at the top of the page. */
  field?: keyof ReplyForm;
  typedCurrency?: string;
  /** The formatted amount that the outdated page showed. */
  shownAmount?: string;
}

/** A reply that was not stored. The page shows its reason and its typed text. */
export type Refusal = Submission & RefusalCause;

function getStatusReason({ action, form }: Submission, { debts }: PageLink): ConflictReason {
  const statuses = debts
    .filter((debt) => !form.currency || debt.currency === form.currency)
    .map((debt) => debt.status);

  if (!statuses.some(isOpenStatus)) {
    return 'closed';
  }
  if (action === 'withdraw-claim') {
    return 'claim_answered';
  }
  if (action === 'stop-reminders') {
    return 'page_changed';
  }
  return statuses.includes('claimed') ? 'claim_waiting' : 'not_started';
}

function getChangeReason(
  { fieldErrors = {} }: ApiError,
  shownValues: ShownValues,
  locale: string,
): Pick<RefusalCause, 'reason' | 'shownAmount'> {
  const { currency } = shownValues;
  const changedMinor = (['amountDueMinor', 'outstandingMinor', 'amountMinor'] as const)
    .filter((field) => fieldErrors[field] ?? fieldErrors.currency)
    .map((field) => shownValues[field])
    .find((amountMinor) => amountMinor !== undefined);

  if (currency && changedMinor) {
    return { reason: 'amount_changed', shownAmount: formatAmount(changedMinor, currency, locale) };
  }
  return { reason: fieldErrors.disputedAt ? 'dispute_changed' : 'page_changed' };
}

/** Rethrows an `error` that is not a refusal. `link` holds the current state of the debts. */
export function getRefusalCause(
  error: unknown,
  submission: Submission,
  link: PageLink,
): RefusalCause {
  if (error instanceof FormError) {
    const { field, reason, typedCurrency } = error;
    return { statusCode: 400, field, reason, typedCurrency };
  }
  if (!(error instanceof ApiError)) {
    throw error;
  }

  switch (error.code) {
    case 'payment_too_large':
      return { statusCode: 400, field: 'amount', reason: 'too_large' };
    case 'invalid_input':
      return error.fieldErrors?.promisedDate
        ? { statusCode: 400, field: 'promisedDate', reason: 'date_out_of_range' }
        : { statusCode: 400, reason: 'page_changed' };
    case 'invalid_status':
      return { statusCode: 409, reason: getStatusReason(submission, link) };
    case 'record_changed':
      return {
        statusCode: 409,
        ...getChangeReason(error, parseShownValues(submission.form), link.locale),
      };
    case 'rate_limited':
      return { statusCode: 429, reason: 'limit_reached' };
    default:
      throw error;
  }
}
