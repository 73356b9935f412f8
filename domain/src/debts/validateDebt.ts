import {
  type CheckedFields,
  type DebtRuleContext,
  type DebtViolation,
  findDebtViolations,
} from './debtRules';
import type { DebtFields } from './debtSchemas';
import { ApiError, createFieldError } from '../api/ApiError';
import type { CalendarDate, Instant } from '../dates/calendarDate';
import { DAY_MS, isWithinDuration } from '../dates/instants';
import { getLocalDate } from '../dates/localTime';
import { requireProPlan } from '../plans/planChecks';
import { findAddedProFeature } from '../plans/planLimits';
import type { RuleContext } from '../rules/ruleContext';

interface ValidationOptions extends Omit<DebtRuleContext, 'submittedDate'> {
  submittedAt?: Instant;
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

/** Throws an error with the code of the first of `violations`, and a field error for each. */
export function throwViolations(violations: DebtViolation[]): void {
  if (violations[0]) {
    const fieldErrors = Object.fromEntries(
      violations.map(({ field, message }) => [field, message]),
    );
    throw new ApiError(violations[0].code, violations[0].message, { fieldErrors });
  }
}

/** Throws unless the lender may save a debt with `fields`. A PRO feature of `previous` stays valid. */
export function validateDebt(
  fields: CheckedFields & Pick<DebtFields, 'recurrence'>,
  { debtor, submittedAt, previous, payments }: ValidationOptions,
  context: RuleContext,
): void {
  const submittedDate = getSubmittedDate(submittedAt, context);
  throwViolations(findDebtViolations(fields, { debtor, submittedDate, previous, payments }));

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
