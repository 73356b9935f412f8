import { findDebtViolations } from './debtRules';
import type { DebtFields } from './debtSchemas';
import { ApiError, createFieldError } from '../api/ApiError';
import type { CalendarDate, Instant } from '../dates/calendarDate';
import { DAY_MS, isWithinDuration } from '../dates/instants';
import { getLocalDate } from '../dates/localTime';
import type { Debtor } from '../debtors/debtorSchemas';
import { requireProPlan } from '../plans/planChecks';
import { findAddedProFeature } from '../plans/planLimits';
import type { RuleContext } from '../rules/ruleContext';

interface ValidationOptions {
  debtor: Debtor;
  submittedAt?: Instant;
  /** The stored fields of an edited debt. A start date or PRO feature that they have stays valid. */
  previous?: DebtFields;
  paidMinor?: number;
}

/** Bounds how many past cycles a device with a wrong clock can create. */
const MAX_SUBMISSION_AGE_MS = 90 * DAY_MS;

function getSubmittedDate(
  submittedAt: Instant | undefined,
  { now, today, timeZone }: RuleContext,
): CalendarDate {
  return submittedAt && isWithinDuration(submittedAt, MAX_SUBMISSION_AGE_MS, now)
    ? getLocalDate(submittedAt, timeZone)
    : today;
}

/** Throws unless the lender may save a debt with `fields`. */
export function validateDebt(
  fields: DebtFields,
  { debtor, submittedAt, previous, paidMinor = 0 }: ValidationOptions,
  context: RuleContext,
): void {
  const violations = findDebtViolations(fields, {
    debtor,
    submittedDate: getSubmittedDate(submittedAt, context),
    previousStartDate: previous?.startDate,
    paid: previous && { amountMinor: paidMinor, currency: previous.currency },
  });
  if (violations[0]) {
    const fieldErrors = Object.fromEntries(
      violations.map(({ field, message }) => [field, message]),
    );
    throw new ApiError(violations[0].code, violations[0].message, { fieldErrors });
  }

  const addsSms = fields.channels.includes('sms') && !previous?.channels.includes('sms');
  if (addsSms && !context.isSmsAvailable) {
    const message = 'channels includes sms, but this server has no SMS gateway';
    throw createFieldError('sms_unavailable', 'channels', message);
  }

  const proFeature = findAddedProFeature(fields, previous);
  if (proFeature) {
    requireProPlan(context.plan, proFeature);
  }
}
