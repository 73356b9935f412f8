import {
  type CalendarDate,
  type DebtFields,
  type Debtor,
  findAddedProFeature,
  findDebtViolations,
  type Instant,
} from '@dueleaf/domain';

import { ApiError, createFieldError } from '../../http/ApiError';
import { DAY_MS, isWithinDuration } from '../../time/instants';
import { getLocalDate } from '../../time/timeZones';
import type { LenderTransaction } from '../accounts/lenderTransaction';
import { requireProPlan } from '../plans/planChecks';

interface ValidationOptions {
  debtor: Debtor;
  submittedAt?: Instant;
  /** The stored fields of an edited debt. What they already use stays allowed. */
  previous?: DebtFields & { paidMinor?: number };
}

/** Bounds how many past cycles a device with a wrong clock can create. */
const MAX_SUBMISSION_AGE_MS = 90 * DAY_MS;

function getSubmittedDate(
  { now, today, lender }: LenderTransaction,
  submittedAt = now,
): CalendarDate {
  return isWithinDuration(submittedAt, MAX_SUBMISSION_AGE_MS, now)
    ? getLocalDate(submittedAt, lender.timeZone)
    : today;
}

/** Throws unless the lender may save a debt with `fields`. */
export function validateDebt(
  transaction: LenderTransaction,
  fields: DebtFields,
  { debtor, submittedAt, previous }: ValidationOptions,
): void {
  const { lender, isSmsAvailable } = transaction;
  const violations = findDebtViolations(fields, {
    debtor,
    submittedDate: getSubmittedDate(transaction, submittedAt),
    previousStartDate: previous?.startDate,
    paid: previous && { amountMinor: previous.paidMinor ?? 0, currency: previous.currency },
  });
  if (violations[0]) {
    const fieldErrors = Object.fromEntries(
      violations.map(({ field, message }) => [field, message]),
    );
    throw new ApiError(violations[0].code, violations[0].message, { fieldErrors });
  }

  const addsSms = fields.channels.includes('sms') && !previous?.channels.includes('sms');
  if (addsSms && !isSmsAvailable) {
    const message = 'channels includes sms, but this server has no SMS gateway';
    throw createFieldError('sms_unavailable', 'channels', message);
  }

  const proFeature = findAddedProFeature(fields, previous);
  if (proFeature) {
    requireProPlan(lender, proFeature);
  }
}
